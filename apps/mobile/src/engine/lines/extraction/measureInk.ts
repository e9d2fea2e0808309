import { MIN_DRAWN_RESPONSE } from './detection';
import type { SparseRow } from './sparseRow';

/** Contrast is relative to the brightness plus this many levels, which keeps the noise of a dark area faint. */
export const BRIGHTNESS_BIAS = 25;
/** The bits that red, green and blue borrow from when one little-endian RGBA pixel is subtracted from another. */
const BORROW_BITS = 0x01010100;

function getResponse(color: number, limit: number): number {
  const colorToLimit = Math.min(
    ((color & 255) + BRIGHTNESS_BIAS) / ((limit & 255) + BRIGHTNESS_BIAS),
    (((color >> 8) & 255) + BRIGHTNESS_BIAS) / (((limit >> 8) & 255) + BRIGHTNESS_BIAS),
    (((color >> 16) & 255) + BRIGHTNESS_BIAS) / (((limit >> 16) & 255) + BRIGHTNESS_BIAS),
  );
  const limitToPaper = (limit >>> 24) / 255;
  return (MIN_DRAWN_RESPONSE * (1 - colorToLimit * limitToPaper)) / (1 - limitToPaper);
}

/**
 * Overwrites `output` with the responses of those pixels of the RGBA row `colors` that are darker, in any channel, than
 * their limit. `limits` has one RGBA pixel for every two of `colors`: the color whose response is `MIN_DRAWN_RESPONSE`,
 * and as its alpha the ratio of that color to the paper.
 */
export function measureInk(colors: Int32Array, limits: Int32Array, output: SparseRow): void {
  const { columns, values } = output;
  const width = colors.length;
  let pixelCount = 0;
  for (let x = 0; x < width; x++) {
    const color = colors[x]!;
    const limit = limits[x >> 1]!;
    // Most pixels are paper. One subtraction compares all three channels, since only a darker channel borrows.
    if (((color - limit) ^ color ^ limit) & BORROW_BITS) {
      columns[pixelCount] = x;
      values[pixelCount] = getResponse(color, limit);
      pixelCount++;
    }
  }
  output.pixelCount = pixelCount;
}
