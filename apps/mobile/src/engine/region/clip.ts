import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { getBounds, type Polygon, type Rect } from '@/engine/geometry';
import { drawLayers, type EncodedPatch, type Layers } from '@/engine/layers';
import { createPolygonPath, drawImageAt, drawPaper, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { renderPlacedClip, type ClipPreview } from './clipImage';
import { runLayerPipeline } from './exclusivePipeline';
import { separateIntoLayers } from './layerContents';
import { analyzeClip, drawPastedLayer } from './pastedLayer';
import { SEPARATION_MARGIN } from './sizeLimits';
import { drawSource } from './sourceLayers';
import { getWorkBounds } from './workBounds';

/** Returns what is visible inside `lasso`, on paper, and transparent outside it. The caller disposes the image. */
export function copyClip(layers: Layers, lasso: Polygon, backgroundWork: BackgroundWork): Promise<SkImage> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const bounds = getWorkBounds(getBounds(lasso), layers.size, 0);
    // Flattening comes first: an antialiased edge applied to each layer would let the paper show through.
    const flattened = await pipeline.renderRect(bounds, canvas => {
      drawPaper(canvas);
      drawLayers(canvas, layers);
    });
    const clip = await pipeline.renderRect(bounds, canvas => {
      withDisposables(track => canvas.clipPath(track(createPolygonPath(lasso)), ClipOp.Intersect, true));
      drawImageAt(canvas, flattened, bounds);
    });
    return pipeline.detachImage(clip);
  });
}

/**
 * Returns the patch that merges `clip`, stretched over `destination`, into the layers as lines and colors.
 * A photo under it is left as it is. The image of `clip` must stay alive until the promise settles.
 */
export function mergeClip(
  layers: Layers,
  clip: ClipPreview,
  destination: Rect,
  backgroundWork: BackgroundWork,
): Promise<EncodedPatch> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const bounds = getWorkBounds(destination, layers.size, SEPARATION_MARGIN);
    const placedClip = await renderPlacedClip(pipeline, clip, destination, bounds);
    const analyzedClip = await analyzeClip(pipeline, { image: placedClip, bounds });
    const image = await pipeline.renderRect(bounds, canvas => {
      drawSource(canvas, layers);
      drawImageAt(canvas, placedClip, bounds);
    });
    const picture = { image, bounds };
    const pngs = await separateIntoLayers(pipeline, layers, picture, {
      renderedRect: bounds,
      renderLayer: (kind, content) =>
        pipeline.renderImage(bounds, canvas => drawPastedLayer(canvas, layers, kind, analyzedClip, content)),
      createOutput: patchImage => backgroundWork.encodePng(patchImage).finally(() => pipeline.disposeImage(patchImage)),
    });
    return { bounds, pngs };
  });
}
