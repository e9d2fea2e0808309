import { BYTES_PER_PIXEL } from '@/engine/raster';

const PIXELS_PER_GROUP = 4;
const BYTES_PER_GROUP = PIXELS_PER_GROUP * BYTES_PER_PIXEL;

/** Cleared rows of `stride` pixels, a multiple of 32, with one bit per pixel in `words` and one byte in `alphas`. */
type ThresholdOutput = { words: Int32Array; alphas: Uint8Array; stride: number };

/**
 * Sets the bit and copies the alpha of each pixel whose alpha is at least `minAlpha`, from RGBA rows of `width` pixels.
 * Lower alphas may be copied too, and the output past `width` is unspecified.
 */
export function thresholdAlphas(
  rgba: Uint8Array,
  width: number,
  minAlpha: number,
  { words, alphas, stride }: ThresholdOutput,
): void {
  // Views that start at consecutive alphas let one offset read a whole group.
  const [first, second, third, fourth] = [rgba.subarray(3), rgba.subarray(7), rgba.subarray(11), rgba.subarray(15)];
  const alphaGroups = new Int32Array(alphas.buffer, alphas.byteOffset, alphas.length / PIXELS_PER_GROUP);
  const bytesPerRow = width * BYTES_PER_PIXEL;
  for (let y = 0, rowStart = 0; rowStart < rgba.length; y++, rowStart += bytesPerRow) {
    const firstGroup = (y * stride) / PIXELS_PER_GROUP;
    for (let offset = rowStart, rowEnd = rowStart + bytesPerRow; offset < rowEnd; offset += BYTES_PER_GROUP) {
      const alpha0 = first[offset]!;
      const alpha1 = second[offset]!;
      const alpha2 = third[offset]!;
      const alpha3 = fourth[offset]!;
      if ((alpha0 | alpha1 | alpha2 | alpha3) < minAlpha) continue;
      const group = firstGroup + (offset - rowStart) / BYTES_PER_GROUP;
      alphaGroups[group] = alpha0 | (alpha1 << 8) | (alpha2 << 16) | (alpha3 << 24);
      const bits =
        (alpha0 < minAlpha ? 0 : 1) |
        (alpha1 < minAlpha ? 0 : 2) |
        (alpha2 < minAlpha ? 0 : 4) |
        (alpha3 < minAlpha ? 0 : 8);
      words[group >> 3]! |= bits << ((group & 7) * PIXELS_PER_GROUP);
    }
  }
}
