import { BlendMode } from '@shopify/react-native-skia';

import { createRect, type Polygon, type Size } from '@/engine/geometry';
import type { LayerChanges, Layers } from '@/engine/layers';
import { separateLines } from '@/engine/lines';
import { drawImageAt, drawImageScaled, drawPaper, openEncodedImage, Pipeline, type ImagePatch } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { drawFeatheredMask } from './feather';
import {
  detachImages,
  drawLayerImage,
  replaceInMask,
  separateIntoLayers,
  type LayerContents,
  type RenderedLayers,
} from './layerContents';
import { getBackgroundKind, runLayerPipeline } from './sourceLayers';
import { getUploadScale } from './uploadSpace';

/** A photo has no lines to separate, so it takes the whole composite. */
async function splitComposite(pipeline: Pipeline, layers: Layers, composite: ImagePatch): Promise<LayerContents> {
  if (getBackgroundKind(layers) === 'photo') {
    return [
      ['background', composite.image],
      ['fill', null],
      ['strokes', null],
    ];
  }
  return separateIntoLayers(pipeline, layers, composite);
}

/**
 * Writes a composite from `compositeResult` into the layers as lines and colors, so that every tool works on it.
 * No byte outside `lasso` changes. The caller owns the returned images.
 */
export function mergeResult(
  layers: Layers,
  lasso: Polygon,
  composite: ImagePatch,
  backgroundWork: BackgroundWork,
): Promise<LayerChanges> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const { bounds } = composite;
    // A copy, made before the first await, lets the caller dispose the composite at any time.
    const image = await pipeline.copyImage(composite.image);
    const contents = await splitComposite(pipeline, layers, { image, bounds });
    const mask = await pipeline.renderRect(bounds, canvas => drawFeatheredMask(canvas, lasso));
    const images: RenderedLayers = {};
    for (const [kind, content] of contents) {
      const previous = layers.images[kind];
      if (previous === null && content === null) continue;
      images[kind] = await pipeline.runStage(async stage => {
        const kept = await stage.renderRect(bounds, canvas => drawLayerImage(canvas, previous));
        const patch = await replaceInMask(stage, kept, content, { mask, minAlpha: 1 });
        stage.disposeImage(kept);
        if (content !== null) pipeline.disposeImage(content);
        return stage.renderImage(layers.size, canvas => {
          drawLayerImage(canvas, previous);
          drawImageAt(canvas, patch, bounds, { blendMode: BlendMode.Src });
        });
      });
    }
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
    const { lines, colors } = await separateLines(pipeline, picture, getUploadScale(pageSize));
    return { images: detachImages(pipeline, { background: colors, strokes: lines }), backgroundKind: 'generated' };
  });
}
