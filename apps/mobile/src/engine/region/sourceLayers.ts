import type { SkCanvas } from '@shopify/react-native-skia';

import { changeLayers, drawLayers, recordLayers, type Layers } from '@/engine/layers';
import { drawPaper, withDisposables } from '@/engine/raster';

import { getUploadSize } from './uploadSpace';

/** Returns null also for a hidden or faded background, which is a tracing aid and not a part of the picture. */
export function getBackgroundKind(layers: Layers): Layers['backgroundKind'] {
  const isShown = layers.images.background !== null && layers.visibility.background && layers.backgroundOpacity === 1;
  return isShown ? layers.backgroundKind : null;
}

/** Returns the picture that AI edits and clips work on. Text stays out of it, and so stays editable. */
function getSourceLayers(layers: Layers): Layers {
  const visibility = { background: getBackgroundKind(layers) !== null, fill: true, strokes: true, text: false };
  return changeLayers(layers, { visibility });
}

/** Draws the source layers on paper, in page pixels. */
export function drawSource(canvas: SkCanvas, layers: Layers): void {
  drawPaper(canvas);
  drawLayers(canvas, getSourceLayers(layers));
}

/** Draws the source layers on paper, in upload pixels. */
export function drawUpload(canvas: SkCanvas, layers: Layers): void {
  const options = { hasPaper: true, size: getUploadSize(layers.size) };
  withDisposables(track => canvas.drawPicture(track(recordLayers(getSourceLayers(layers), options))));
}
