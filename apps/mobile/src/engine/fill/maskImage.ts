import type { Rect } from '@/engine/geometry';
import { BYTES_PER_PIXEL, createAlphaImage, type ImagePatch } from '@/engine/raster';

import type { Run } from './BitMask';

/** Returns the runs of pixels whose alpha is at least `minAlpha`, from RGBA rows of `width` pixels. */
export function findOpaqueRuns(rgba: Uint8Array, width: number, minAlpha: number): Run[] {
  // Alpha is the high byte of a little-endian pixel.
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / BYTES_PER_PIXEL);
  const runs: Run[] = [];
  for (let y = 0, rowStart = 0; rowStart < pixels.length; y++, rowStart += width) {
    const row = pixels.subarray(rowStart, rowStart + width);
    let x = 0;
    while (x < width) {
      // Most of a page is empty, so test 4 pixels at once. An index past the row reads as undefined, which is 0 here.
      while (x < width && (row[x]! | row[x + 1]! | row[x + 2]! | row[x + 3]!) === 0) x += 4;
      const left = x;
      while (row[x]! >>> 24 >= minAlpha) x++;
      if (x > left) runs.push({ y, left, right: x });
      x++;
    }
  }
  return runs;
}

function getRunBounds(runs: readonly Run[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const run of runs) {
    if (run.left < left) left = run.left;
    if (run.right > right) right = run.right;
    if (run.y < top) top = run.y;
    if (run.y >= bottom) bottom = run.y + 1;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns an alpha-only image that is opaque on `runs` and cropped to them, or null when there are none. */
export function createMaskImage(runs: readonly Run[]): ImagePatch | null {
  if (runs.length === 0) return null;
  const bounds = getRunBounds(runs);
  const alphas = new Uint8Array(bounds.width * bounds.height);
  for (const { y, left, right } of runs) {
    const rowOffset = (y - bounds.y) * bounds.width - bounds.x;
    alphas.fill(255, rowOffset + left, rowOffset + right);
  }
  return { image: createAlphaImage(alphas, bounds), bounds };
}
