import type { Size } from '@/engine/geometry';

/** In the IHDR chunk, which directly follows the signature. */
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** Returns the size in the header of `png`, without creating an image. */
export function readPngSize(png: Uint8Array): Size {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  return { width: view.getUint32(WIDTH_OFFSET), height: view.getUint32(HEIGHT_OFFSET) };
}
