import { BlendMode, ClipOp, FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { createRect, getBounds, roundRectOutward, type Polygon, type Rect } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import {
  drawImageAt,
  drawImageScaled,
  drawPaper,
  openEncodedImage,
  SKSL_PRELUDE,
  type ImagePatch,
  type Pipeline,
} from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { drawFeatheredMask } from './feather';
import { drawSource, drawUpload, runLayerPipeline } from './sourceLayers';
import { convertRect, getUploadSize } from './uploadSpace';
import { getWorkBounds, SEPARATION_MARGIN } from './workBounds';

/** Spreads a change over its antialiased edge, so that no faint ghost of an erased line remains. */
const CHANGE_SIGMA = 1.5;

/**
 * Where the model changed nothing but a few levels, the original pixels stay. They keep the detail that the upload
 * lost, and a leftover tint cannot add up over many rounds.
 */
const COMPOSITE_SKSL = `${SKSL_PRELUDE}
  uniform shader original, result, change, featheredMask;

  half4 main(float2 position) {
    half4 color = original.eval(position);
    float weight = featheredMask.eval(position).a;
    if (weight > 0) weight *= smoothstep(3 * LEVEL, 7 * LEVEL, getMaxChannel(unpremul(change.eval(position)).rgb));
    if (weight > 0) color = mix(color, result.eval(position), weight);
    return color;
  }
`;

/** Returns `uploadBounds` of the result, on paper, and how much each of those pixels differs from the upload. */
async function compareWithUpload(
  pipeline: Pipeline,
  layers: Layers,
  resultPng: Uint8Array,
  uploadBounds: Rect,
): Promise<{ result: SkImage; change: SkImage }> {
  const encodedResult = pipeline.trackImage(openEncodedImage(resultPng));
  const result = await pipeline.renderRect(uploadBounds, canvas => {
    drawPaper(canvas);
    drawImageScaled(canvas, encodedResult, createRect(getUploadSize(layers.size)));
  });
  const difference = await pipeline.renderRect(uploadBounds, canvas => {
    drawUpload(canvas, layers);
    drawImageAt(canvas, result, uploadBounds, { blendMode: BlendMode.Difference });
  });
  return { result, change: await pipeline.blurImage(difference, CHANGE_SIGMA) };
}

/**
 * Blends a result of the model into the page inside `lasso`. The returned patch is opaque and equals the page outside
 * the lasso; the caller disposes its image.
 */
export function compositeResult(
  layers: Layers,
  lasso: Polygon,
  resultPng: Uint8Array,
  backgroundWork: BackgroundWork,
): Promise<ImagePatch> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const uploadSize = getUploadSize(layers.size);
    const bounds = getWorkBounds(getBounds(lasso), layers.size, SEPARATION_MARGIN);
    const uploadBounds = roundRectOutward(convertRect(bounds, layers.size, uploadSize));
    const { result, change } = await compareWithUpload(pipeline, layers, resultPng, uploadBounds);
    const original = await pipeline.renderRect(bounds, canvas => drawSource(canvas, layers));
    const featheredMask = await pipeline.renderRect(bounds, canvas => drawFeatheredMask(canvas, lasso));

    const resultRect = convertRect(uploadBounds, uploadSize, layers.size);
    const destination = { ...resultRect, x: resultRect.x - bounds.x, y: resultRect.y - bounds.y };
    const image = await pipeline.renderShader(bounds, {
      source: COMPOSITE_SKSL,
      inputs: [original, [result, destination], [change, destination], featheredMask],
    });
    return { image: pipeline.detachImage(image), bounds };
  });
}

/** Draws the page as the model saw it, with `composite` in place if there is one, in page coordinates. */
export function drawComposite(canvas: SkCanvas, layers: Layers, composite: ImagePatch | null): void {
  canvas.save();
  canvas.clipRect(createRect(layers.size), ClipOp.Intersect, true);
  drawSource(canvas, layers);
  if (composite !== null) {
    // The sampling of `drawLayers`: with any other, the rect of the patch would show on a zoomed-out page.
    canvas.drawImageOptions(
      composite.image,
      composite.bounds.x,
      composite.bounds.y,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }
  canvas.restore();
}
