import { BYTES_PER_PIXEL } from '@/engine/raster';

const ALPHA_OFFSET = 3;
const PIXELS_PER_GROUP = 4;
const BYTES_PER_PAIR = 2 * BYTES_PER_PIXEL;

/** Cleared rows of `stride` pixels, a multiple of 32, with one bit per pixel in `words` and one byte in `alphas`. */
type ThresholdOutput = { words: Int32Array; alphas: Uint8Array; stride: number };

/** Copies the alphas of RGBA rows of `width` pixels, and sets the bit of each that is at least `minAlpha` (1..255). */
export function thresholdAlphas(
  rgba: Uint8Array,
  width: number,
  minAlpha: number,
  { words, alphas, stride }: ThresholdOutput,
): void {
  // Most of a page is empty, and a 64-bit float tests a pair of pixels for zero in one step. Each row is copied from its
  // first alpha on, so that the sign bit, which `-0 === 0` ignores, belongs to a color and not to an alpha.
  const row = new Uint8Array(stride * BYTES_PER_PIXEL);
  const pairs = new Float64Array(row.buffer);
  const nextPairs = pairs.subarray(1);
  const pairCount = pairs.length;
  const alphaGroups = new Int32Array(alphas.buffer, alphas.byteOffset, alphas.length / PIXELS_PER_GROUP);
  const bytesPerRow = width * BYTES_PER_PIXEL;
  for (let y = 0, rowStart = 0; rowStart < rgba.length; y++, rowStart += bytesPerRow) {
    row.set(rgba.subarray(rowStart + ALPHA_OFFSET, rowStart + bytesPerRow));
    const firstGroup = (y * stride) / PIXELS_PER_GROUP;
    for (let pair = 0; pair < pairCount; pair += 2) {
      while (pairs[pair] === 0 && nextPairs[pair] === 0) pair += 2;
      if (pair === pairCount) break;
      const offset = pair * BYTES_PER_PAIR;
      const first = row[offset]!;
      const second = row[offset + 4]!;
      const third = row[offset + 8]!;
      const fourth = row[offset + 12]!;
      const bits =
        (first < minAlpha ? 0 : 1) |
        (second < minAlpha ? 0 : 2) |
        (third < minAlpha ? 0 : 4) |
        (fourth < minAlpha ? 0 : 8);
      const group = firstGroup + (pair >> 1);
      words[group >> 3]! |= bits << ((group & 7) * PIXELS_PER_GROUP);
      alphaGroups[group] = first | (second << 8) | (third << 16) | (fourth << 24);
    }
  }
}
