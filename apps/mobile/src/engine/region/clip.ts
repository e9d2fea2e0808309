import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { getBounds, type Polygon, type Rect } from '@/engine/geometry';
import { drawLayers, type LayerPatch, type Layers } from '@/engine/layers';
import { createPolygonPath, drawImageAt, drawImageScaled, drawPaper, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { detachImages, drawLayerImage, replaceInMask, separateIntoLayers, type RenderedLayers } from './layerContents';
import { drawSource, getBackgroundKind, runLayerPipeline } from './sourceLayers';
import { getWorkBounds, SEPARATION_MARGIN } from './workBounds';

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
 * A photo under it is left as it is. The caller disposes the images of the patch.
 */
export function mergeClip(
  layers: Layers,
  clip: SkImage,
  destination: Rect,
  backgroundWork: BackgroundWork,
): Promise<LayerPatch> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const bounds = getWorkBounds(destination, layers.size, SEPARATION_MARGIN);
    const placedClip = await pipeline.renderRect(bounds, canvas => drawImageScaled(canvas, clip, destination));
    const composite = await pipeline.renderRect(bounds, canvas => {
      drawSource(canvas, layers);
      drawImageAt(canvas, placedClip, bounds);
    });
    // A photo must not be baked into other layers, so over one the translucent pixels of the clip stay as they are.
    const minAlpha = getBackgroundKind(layers) === 'photo' ? 255 : 1;
    const images: RenderedLayers = {};
    for (const [kind, content] of await separateIntoLayers(pipeline, layers, { image: composite, bounds })) {
      if (content === null) continue;
      const kept = await pipeline.renderRect(bounds, canvas => {
        drawLayerImage(canvas, layers.images[kind]);
        if (kind === 'strokes') drawImageAt(canvas, placedClip, bounds);
      });
      images[kind] = await replaceInMask(pipeline, kept, content, { mask: placedClip, minAlpha });
    }
    return { bounds, images: detachImages(pipeline, images) };
  });
}
