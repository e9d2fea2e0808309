import { type SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { copyPixels, renderImage } from '@/engine/raster';

import { changeLayers, RASTER_LAYER_KINDS, type LayerImages, type Layers, type RasterLayerKind } from './layers';
import { paintLayer } from './paintLayer';

/**
 * Replacement pixels for `bounds`, which has integer edges. Each image has the size of `bounds`. A null image empties
 * the whole layer, and a missing one leaves it unchanged.
 */
export type LayerPatch = { bounds: Rect; images: Partial<LayerImages> };

/** Like `LayerPatch`, with a PNG file in place of each image. */
export type EncodedPatch = { bounds: Rect; pngs: Partial<Record<RasterLayerKind, Uint8Array>> };

function cropImage(image: SkImage, bounds: Rect): SkImage {
  return renderImage(bounds, canvas => copyPixels(canvas, image, { x: -bounds.x, y: -bounds.y }));
}

/** Returns the patch that restores the images of `previous` from `next`, given that they differ only in `bounds`. */
export function createReversePatch(previous: Layers, next: Layers, bounds: Rect): LayerPatch {
  const images: Partial<LayerImages> = {};
  for (const kind of RASTER_LAYER_KINDS) {
    const image = previous.images[kind];
    if (image !== next.images[kind]) {
      images[kind] = image && cropImage(image, bounds);
    }
  }
  return { bounds, images };
}

export function applyPatch(layers: Layers, { bounds, images }: LayerPatch): Layers {
  let result = layers;
  for (const kind of RASTER_LAYER_KINDS) {
    const image = images[kind];
    if (image === null) {
      result = changeLayers(result, { images: { [kind]: null } });
    } else if (image !== undefined) {
      result = paintLayer(result, kind, bounds, canvas => copyPixels(canvas, image, bounds));
    }
  }
  return result;
}
