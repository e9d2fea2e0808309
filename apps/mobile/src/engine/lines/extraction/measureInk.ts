import { MIN_DRAWN_RESPONSE } from './detection';
import type { SparseRow } from './sparseRow';

/** Contrast is relative to the brightness plus this many levels, which keeps the noise of a dark area faint. */
export const BRIGHTNESS_BIAS = 25;
/** The bits that red, green and blue borrow from when one little-endian RGBA pixel is subtracted from another. */
const BORROW_BITS = 0x01010100;

/** Makes a difference from a limit relative to that limit, in 1/65536ths. */
const SCALE_BY_LIMIT = Uint16Array.from({ length: 256 }, (_, limit) => Math.ceil(65536 / (limit + BRIGHTNESS_BIAS)));
/** How much the response rises per relative difference from a limit, such that it would be 0 at the paper. */
const SLOPE_BY_ALPHA = Uint16Array.from({ length: 255 }, (_, alpha) => (MIN_DRAWN_RESPONSE * alpha) / (255 - alpha));

function getResponse(color: number, limit: number): number {
  const red = limit & 255;
  const green = (limit >> 8) & 255;
  const blue = (limit >> 16) & 255;
  const relativeDifference = Math.max(
    (red - (color & 255)) * SCALE_BY_LIMIT[red]!,
    (green - ((color >> 8) & 255)) * SCALE_BY_LIMIT[green]!,
    (blue - ((color >> 16) & 255)) * SCALE_BY_LIMIT[blue]!,
  );
  return MIN_DRAWN_RESPONSE + ((relativeDifference * SLOPE_BY_ALPHA[limit >>> 24]!) >> 16);
}

/**
 * Overwrites `output` with the responses of those pixels of the RGBA row `colors` that are darker, in any channel, than
 * their limit. `limits` has one RGBA pixel for every two of `colors`: the color whose response is `MIN_DRAWN_RESPONSE`,
 * and as its alpha the ratio of that color to the paper, which is less than 1.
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
