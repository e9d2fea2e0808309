import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { getBounds, type Polygon, type Rect } from '@/engine/geometry';
import { drawLayers, type LayerPatch, type Layers, type RasterLayerKind } from '@/engine/layers';
import {
  createPolygonPath,
  drawImageAt,
  drawImageScaled,
  drawPaper,
  SKSL_PRELUDE,
  withDisposables,
  type DrawCallback,
} from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { detachImages, drawLayerImage, separateIntoLayers } from './layerContents';
import { drawSource, getBackgroundKind, runLayerPipeline } from './sourceLayers';
import { getWorkBounds, SEPARATION_MARGIN } from './workBounds';

/** Takes `replacement` where the alpha of `mask` is at least `minAlpha` (of 255), and exactly `kept` elsewhere. */
const REPLACE_SKSL = `${SKSL_PRELUDE}
  uniform shader kept, replacement, mask;
  uniform float minAlpha;

  half4 main(float2 position) {
    if (mask.eval(position).a > (minAlpha - 0.5) * LEVEL) return replacement.eval(position);
    return kept.eval(position);
  }
`;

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
    const renderLayer = (kind: RasterLayerKind, drawContent: DrawCallback): Promise<SkImage> =>
      pipeline.runStage(async stage => {
        const kept = await stage.renderRect(bounds, canvas => {
          drawLayerImage(canvas, layers.images[kind]);
          if (kind === 'strokes') drawImageAt(canvas, placedClip, bounds);
        });
        const inputs = [kept, await stage.renderRect(bounds, drawContent), placedClip];
        return stage.renderShader(bounds, { source: REPLACE_SKSL, inputs, uniforms: [minAlpha] });
      });
    const images = await separateIntoLayers(
      pipeline,
      layers,
      { image: composite, bounds },
      { renderLayer, origin: bounds },
    );
    return { bounds, images: detachImages(pipeline, images) };
  });
}
