import type { SkImage } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL, createImageFromPixels, getImageSize, readPixels } from '@/engine/raster';
import { decodeImage } from '@/engine/raster/testing';

const MAX_LINE_LUMA = 0.7 * 255;

/** Returns a strokes layer that is opaque wherever the image file, flattened on white, is darker than 70% luma. */
export function loadLineArt(bytes: Uint8Array): SkImage {
  const image = decodeImage(bytes);
  const pixels = readPixels(image);
  const strokes = new Uint8Array(pixels.length);
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const paperLuma = 255 - pixels[offset + 3]!;
    const luma = paperLuma + 0.299 * pixels[offset]! + 0.587 * pixels[offset + 1]! + 0.114 * pixels[offset + 2]!;
    strokes[offset + 3] = luma < MAX_LINE_LUMA ? 255 : 0;
  }
  return createImageFromPixels(strokes, getImageSize(image));
}
