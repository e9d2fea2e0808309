import type { SkImage } from '@shopify/react-native-skia';

import { createRect, scaleSize, type Rect, type Size } from '@/engine/geometry';
import { createPaperSample, removePaper } from '@/engine/lines';
import { drawImageScaled, getImageSize, openEncodedImage, type Pipeline } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { runExclusivePipeline } from './exclusivePipeline';
import { MAX_PREVIEW_PIXEL_COUNT } from './sizeLimits';
import { getRelativeRect } from './workBounds';

/** `png` has its paper also when `paperRemoved` is set. */
type ClipSource = { png: Uint8Array; paperRemoved: boolean };

/** `image` shows `source`. For a large clip it is smaller than `fullSize`. */
export type ClipPreview = { source: ClipSource; fullSize: Size; image: SkImage };

function getPreviewSize(fullSize: Size): Size {
  return scaleSize(fullSize, Math.min(1, Math.sqrt(MAX_PREVIEW_PIXEL_COUNT / (fullSize.width * fullSize.height))));
}

/** Removes the paper from `image`, which shows `original` over `clipRect`. Disposes `original` first. */
async function renderCutout(pipeline: Pipeline, original: SkImage, image: SkImage, clipRect: Rect): Promise<SkImage> {
  const sample = await createPaperSample(pipeline, original);
  pipeline.disposeImage(original);
  return removePaper(pipeline, image, sample, clipRect);
}

/** The caller disposes the image of the preview. */
export function loadClipPreview(
  source: ClipSource,
  backgroundWork: BackgroundWork,
  signal?: AbortSignal,
): Promise<ClipPreview> {
  const renderPreview = async (pipeline: Pipeline): Promise<ClipPreview> => {
    const original = pipeline.trackImage(openEncodedImage(source.png));
    const fullSize = getImageSize(original);
    const size = getPreviewSize(fullSize);
    const reduced = await pipeline.reduceImage(original, size);
    const image = source.paperRemoved ? await renderCutout(pipeline, original, reduced, createRect(size)) : reduced;
    return { source, fullSize, image: pipeline.detachImage(image) };
  };
  return runExclusivePipeline(backgroundWork, renderPreview, signal);
}

/** Returns the page rect `bounds` with only the clip in it, stretched over `destination`. */
export function renderPlacedClip(
  pipeline: Pipeline,
  { source, fullSize, image }: ClipPreview,
  destination: Rect,
  bounds: Rect,
): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const placeImage = (clip: SkImage): Promise<SkImage> =>
      stage.renderRect(bounds, canvas => drawImageScaled(canvas, clip, destination));
    const isPreviewFullSize = image.width() === fullSize.width && image.height() === fullSize.height;
    // Reducing a cutout gives a smoother edge than cutting out a reduced clip.
    const isCutoutReduced = source.paperRemoved && destination.width <= image.width();
    if (isPreviewFullSize || isCutoutReduced) return placeImage(image);
    const original = stage.trackImage(openEncodedImage(source.png));
    const placed = await placeImage(original);
    return source.paperRemoved ? renderCutout(stage, original, placed, getRelativeRect(destination, bounds)) : placed;
  });
}
