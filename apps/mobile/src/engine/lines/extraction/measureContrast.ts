import type { GetLumaRow } from './readLuma';

/** Contrast is relative to the luma plus this many levels, which finds edges in a shadow but not its noise. */
const LUMA_BIAS = 90;
/** Spreads the contrasts that matter over one byte. */
const CONTRAST_GAIN = 600;
/** Gains are in 1/256ths, since an interpreter is much faster on integers. */
export const UNIT_GAIN = 256;
const GAIN_BY_LUMA = Uint16Array.from({ length: 256 }, (_, luma) => (UNIT_GAIN * CONTRAST_GAIN) / (luma + LUMA_BIAS));

/** This many adjacent pixels share a gain. */
export const CELL_SIDE = 8;

type RowOptions = {
  y: number;
  width: number;
  neighborDistance: number;
  /** The distance between the measured pixels. */
  stride: number;
  /** Multiplies the contrasts in each cell of the row. */
  cellGains: Uint16Array;
  /** Smaller results are not written. */
  minOutput: number;
};

/**
 * Measures how much darker the pixels of a row are than the mean of two opposite neighbors, in the best of three
 * directions, and writes that to the alphas of the RGBA row `output`. It marks only the dark side of an edge, so a line
 * is not doubled. Unlike in a difference of Gaussians, an edge in one direction does not cancel a line in another, so
 * outlines stay joined where they meet and hold a fill.
 */
export function measureContrast(
  getLumaRow: GetLumaRow,
  output: Uint8ClampedArray,
  { y, width, neighborDistance, stride, cellGains, minOutput }: RowOptions,
): void {
  // The neighbors are the corners of a hexagon.
  const farX = Math.round(neighborDistance);
  const nearX = Math.round(neighborDistance / 2);
  const farY = Math.round(neighborDistance * Math.sin(Math.PI / 3));
  const center = getLumaRow(0, y);
  const west = getLumaRow(-farX, y);
  const east = getLumaRow(farX, y);
  const northwest = getLumaRow(-nearX, y - farY);
  const northeast = getLumaRow(nearX, y - farY);
  const southwest = getLumaRow(-nearX, y + farY);
  const southeast = getLumaRow(nearX, y + farY);
  for (let x = 0, column = 0; x < width; column++) {
    const cellGain = cellGains[column]!;
    // A difference of 1 is the rounding of a smooth gradient. Up to the other bound, not even black reaches `minOutput`.
    const maxIgnoredDifference = ((minOutput << 16) / (GAIN_BY_LUMA[0]! * cellGain)) | 0 || 1;
    const cellEnd = (column + 1) * CELL_SIDE;
    for (const end = cellEnd < width ? cellEnd : width; x < end; x += stride) {
      let pairSum = west[x]! + east[x]!;
      const fallingSum = northwest[x]! + southeast[x]!;
      const risingSum = southwest[x]! + northeast[x]!;
      if (fallingSum > pairSum) pairSum = fallingSum;
      if (risingSum > pairSum) pairSum = risingSum;
      const centerLuma = center[x]!;
      const difference = pairSum - centerLuma * 2;
      if (difference <= maxIgnoredDifference) continue;
      const contrast = (((difference * GAIN_BY_LUMA[centerLuma]!) >> 8) * cellGain) >> 8;
      if (contrast >= minOutput) output[(x / stride) * 4 + 3] = contrast;
    }
  }
}
