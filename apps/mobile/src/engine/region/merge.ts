import { Skia, type SkImage } from '@shopify/react-native-skia';

import { createRect, getBounds, type Size } from '@/engine/geometry';
import type { LayerChanges, Layers, RasterLayerKind } from '@/engine/layers';
import { separateLines } from '@/engine/lines';
import { drawImageScaled, drawPaper, openEncodedImage, Pipeline, type DrawCallback } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { drawComposite, type Composite } from './composite';
import { clipToLasso } from './feather';
import { detachImages, drawLayerImage, separateIntoLayers, type RenderedLayers } from './layerContents';
import { getBackgroundKind, runLayerPipeline } from './sourceLayers';
import { getUploadScale } from './uploadSpace';
import { getWorkBounds, SEPARATION_MARGIN } from './workBounds';

/** Only the first pass reads the image of `composite`, and it is recorded before this function returns. */
async function renderMergedLayers(pipeline: Pipeline, layers: Layers, composite: Composite): Promise<RenderedLayers> {
  const renderLayer = (kind: RasterLayerKind, drawContent?: DrawCallback): Promise<SkImage> =>
    pipeline.renderImage(layers.size, canvas => {
      drawLayerImage(canvas, layers.images[kind]);
      clipToLasso(canvas, composite.lasso);
      canvas.clear(Skia.Color('transparent'));
      drawContent?.(canvas);
    });
  const drawPicture: DrawCallback = canvas => drawComposite(canvas, layers, composite);

  if (getBackgroundKind(layers) === 'photo') {
    // A photo has no lines to separate, so it takes the whole composite.
    const images: RenderedLayers = { background: await renderLayer('background', drawPicture) };
    for (const kind of ['fill', 'strokes'] as const) {
      if (layers.images[kind] !== null) images[kind] = await renderLayer(kind);
    }
    return images;
  }
  const bounds = getWorkBounds(getBounds(composite.lasso), layers.size, SEPARATION_MARGIN);
  const image = await pipeline.renderRect(bounds, drawPicture);
  return separateIntoLayers(pipeline, layers, { image, bounds }, { renderLayer, origin: { x: 0, y: 0 } });
}

/**
 * Writes `composite` into the layers as lines and colors, so that every tool works on it. No byte outside its lasso
 * changes. The caller owns the returned images, and may dispose that of `composite` at any time.
 */
export function mergeResult(
  layers: Layers,
  composite: Composite,
  backgroundWork: BackgroundWork,
): Promise<LayerChanges> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const images = await renderMergedLayers(pipeline, layers, composite);
    return { images: detachImages(pipeline, images), visibility: { fill: true, strokes: true } };
  });
}

/** Turns a whole picture from the model into the layers of a new drawing. The caller owns the returned images. */
export function separatePicture(
  resultPng: Uint8Array,
  pageSize: Size,
  backgroundWork: BackgroundWork,
): Promise<LayerChanges> {
  return Pipeline.run(backgroundWork, async pipeline => {
    const encodedResult = pipeline.trackImage(openEncodedImage(resultPng));
    const picture = await pipeline.renderImage(pageSize, canvas => {
      drawPaper(canvas);
      drawImageScaled(canvas, encodedResult, createRect(pageSize));
    });
    const renderPage = (draw: DrawCallback): Promise<SkImage> => pipeline.renderImage(pageSize, draw);
    const { lines, colors } = await separateLines(pipeline, picture, getUploadScale(pageSize), {
      renderLines: renderPage,
      renderColors: renderPage,
    });
    return { images: detachImages(pipeline, { background: colors, strokes: lines }), backgroundKind: 'generated' };
  });
}
