import { BlendMode, ClipOp } from '@shopify/react-native-skia';

import { createRect, type Rect } from '@/engine/geometry';
import { drawImageAt, renderImage, type DrawCallback } from '@/engine/raster';

import { changeLayers, type Layers, type RasterLayerKind } from './layers';

/** Runs `draw` on a copy of the layer. No pixel outside `bounds` changes. */
export function paintLayer(layers: Layers, kind: RasterLayerKind, bounds: Rect, draw: DrawCallback): Layers {
  const previousImage = layers.images[kind];
  const image = renderImage(layers.size, canvas => {
    if (previousImage !== null) {
      drawImageAt(canvas, previousImage, createRect(layers.size), { blendMode: BlendMode.Src });
    }
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    draw(canvas);
  });
  return changeLayers(layers, { images: { [kind]: image } });
}
