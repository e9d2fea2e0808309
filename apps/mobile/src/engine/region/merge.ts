import { Skia, type SkImage } from '@shopify/react-native-skia';

import { createRect, getBounds, type Size } from '@/engine/geometry';
import type { LayerChanges, Layers, RasterLayerKind } from '@/engine/layers';
import { drawProceduralImage, separateLines, type ProceduralImage } from '@/engine/lines';
import {
  copyPixels,
  drawImageScaled,
  drawPaper,
  openEncodedImage,
  type DrawCallback,
  type Pipeline,
} from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { drawComposite, type Composite } from './composite';
import { runExclusivePipeline, runLayerPipeline } from './exclusivePipeline';
import { clipToLasso } from './feather';
import { separateIntoLayers, type LayerOutputs } from './layerContents';
import { SEPARATION_MARGIN } from './sizeLimits';
import { getBackgroundKind } from './sourceLayers';
import { getUploadScale } from './uploadSpace';
import { getWorkBounds } from './workBounds';

type RenderedLayers = LayerOutputs<SkImage>;

function detachImages(pipeline: Pipeline, images: RenderedLayers): RenderedLayers {
  Object.values(images).forEach(image => pipeline.detachImage(image));
  return images;
}

async function renderMergedLayers(pipeline: Pipeline, layers: Layers, composite: Composite): Promise<RenderedLayers> {
  const renderLayer = (kind: RasterLayerKind, drawContent?: DrawCallback): Promise<SkImage> =>
    pipeline.renderImage(layers.size, canvas => {
      const previousImage = layers.images[kind];
      if (previousImage !== null) copyPixels(canvas, previousImage);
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
  const picture = { image: await pipeline.renderRect(bounds, drawPicture), bounds };
  return separateIntoLayers(pipeline, layers, picture, {
    renderedRect: createRect(layers.size),
    renderLayer: (kind, content) =>
      renderLayer(kind, canvas => {
        canvas.translate(bounds.x, bounds.y);
        drawProceduralImage(canvas, bounds, content);
      }),
    createOutput: async image => image,
  });
}

/**
 * Writes `composite` into the layers as lines and colors, so that every tool works on it. No byte outside its lasso
 * changes. The caller owns the returned images, and keeps that of `composite` until the promise settles or `signal`
 * aborts.
 */
export function mergeResult(
  layers: Layers,
  composite: Composite,
  backgroundWork: BackgroundWork,
  signal?: AbortSignal,
): Promise<LayerChanges> {
  const createChanges = async (pipeline: Pipeline): Promise<LayerChanges> => ({
    images: detachImages(pipeline, await renderMergedLayers(pipeline, layers, composite)),
    visibility: { fill: true, strokes: true },
  });
  return runLayerPipeline(layers, backgroundWork, createChanges, signal);
}

async function renderPictureLayers(pipeline: Pipeline, resultPng: Uint8Array, pageSize: Size): Promise<RenderedLayers> {
  const encodedResult = pipeline.trackImage(openEncodedImage(resultPng));
  const picture = await pipeline.renderImage(pageSize, canvas => {
    drawPaper(canvas);
    drawImageScaled(canvas, encodedResult, createRect(pageSize));
  });
  pipeline.disposeImage(encodedResult);
  const renderPage = (part: ProceduralImage): Promise<SkImage> =>
    pipeline.renderImage(pageSize, canvas => drawProceduralImage(canvas, pageSize, part));
  const { lines, colors } = await separateLines(pipeline, picture, getUploadScale(pageSize), {
    renderLines: renderPage,
    renderColors: renderPage,
  });
  return { background: colors, strokes: lines };
}

/** Turns a whole picture from the model into the layers of a new drawing. The caller owns the returned images. */
export function separatePicture(
  resultPng: Uint8Array,
  pageSize: Size,
  backgroundWork: BackgroundWork,
  signal?: AbortSignal,
): Promise<LayerChanges> {
  const createChanges = async (pipeline: Pipeline): Promise<LayerChanges> => ({
    images: detachImages(pipeline, await renderPictureLayers(pipeline, resultPng, pageSize)),
    backgroundKind: 'generated',
  });
  return runExclusivePipeline(backgroundWork, createChanges, signal);
}
