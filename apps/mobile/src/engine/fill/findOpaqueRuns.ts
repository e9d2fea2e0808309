import { BYTES_PER_PIXEL } from '@/engine/raster';

import type { Run } from './BitMask';

/** Returns the runs of pixels whose alpha is at least `minAlpha`, from RGBA rows of `width` pixels. */
export function findOpaqueRuns(rgba: Uint8Array, width: number, minAlpha: number): Run[] {
  // Alpha is the high byte of a little-endian pixel.
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / BYTES_PER_PIXEL);
  // Most of a page is empty. Views that are shifted by one pixel each let one index test 4 pixels at once.
  const [second, third, fourth] = [pixels.subarray(1), pixels.subarray(2), pixels.subarray(3)];
  const runs: Run[] = [];
  for (let y = 0, rowStart = 0; rowStart < pixels.length; y++, rowStart += width) {
    const rowEnd = rowStart + width;
    const lastSkipIndex = rowEnd - 4;
    for (let index = rowStart; index < rowEnd; index++) {
      while (
        index < lastSkipIndex &&
        (pixels[index]! | second[index]! | third[index]! | fourth[index]!) >>> 24 < minAlpha
      ) {
        index += 4;
      }
      const groupEnd = index < lastSkipIndex ? index + 4 : rowEnd;
      while (index < groupEnd && pixels[index]! >>> 24 < minAlpha) index++;
      const runStart = index;
      while (index < rowEnd && pixels[index]! >>> 24 >= minAlpha) index++;
      if (index > runStart) runs.push({ y, left: runStart - rowStart, right: index - rowStart });
    }
  }
  return runs;
}
