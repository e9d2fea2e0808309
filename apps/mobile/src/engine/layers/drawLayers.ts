import { FilterMode, MipmapMode, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import { createPaint, drawPaper, getReductionMipmapMode, recordPicture, withDisposables } from '@/engine/raster';
import { drawTextItem } from '@/engine/text';

import { LAYER_KINDS, type LayerKind, type Layers } from './layers';

type FlattenOptions = {
  hasPaper: boolean;
  /** The size of the output. Defaults to the page size. */
  size?: Size;
};

/** Draws one layer in page coordinates, unless it is hidden. */
export function drawLayer(canvas: SkCanvas, layers: Layers, kind: LayerKind, mipmapMode = MipmapMode.None): void {
  if (!layers.visibility[kind]) return;
  if (kind === 'text') {
    layers.textItems.forEach(item => drawTextItem(canvas, item));
    return;
  }
  const image = layers.images[kind];
  if (image === null) return;
  const opacity = kind === 'background' ? layers.backgroundOpacity : 1;
  withDisposables(track =>
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode, track(createPaint({ opacity }))),
  );
}

/** Draws the visible layers in page coordinates, without paper. */
export function drawLayers(canvas: SkCanvas, layers: Layers, mipmapMode = MipmapMode.None): void {
  LAYER_KINDS.forEach(kind => drawLayer(canvas, layers, kind, mipmapMode));
}

function drawPage(canvas: SkCanvas, layers: Layers, { hasPaper, size = layers.size }: FlattenOptions): void {
  if (hasPaper) drawPaper(canvas);
  canvas.scale(size.width / layers.size.width, size.height / layers.size.height);
  drawLayers(canvas, layers, getReductionMipmapMode(layers.size.width, size.width));
}

/** Records the visible layers into a picture, which the caller disposes. */
export function recordLayers(layers: Layers, options: FlattenOptions): SkPicture {
  return recordPicture(options.size ?? layers.size, canvas => drawPage(canvas, layers, options));
}
