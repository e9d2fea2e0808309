import { BYTES_PER_PIXEL } from '@/engine/raster';

import type { GetLumaRow } from './readLuma';
import type { SparseRow } from './sparseRow';

/** Contrast is relative to the luma plus this many levels, which finds edges in a shadow but not its noise. */
const LUMA_BIAS = 90;
/** Spreads the contrasts that matter over one byte. */
const CONTRAST_GAIN = 600;
/** Gains are in 1/256ths, since an interpreter is much faster on integers. */
export const UNIT_GAIN = 256;
const GAIN_BY_LUMA = Uint16Array.from({ length: 256 }, (_, luma) => (UNIT_GAIN * CONTRAST_GAIN) / (luma + LUMA_BIAS));

/** This many adjacent pixels share a gain. */
export const CELL_SIDE = 9;

type RowOptions = {
  y: number;
  width: number;
  neighborDistance: number;
  /** The distance between the measured pixels, a divisor of `CELL_SIDE`. */
  stride: number;
  /** Multiplies the contrasts in each cell of the row. A cell whose gain is 0 is skipped. */
  cellGains: Uint16Array;
  /** Smaller results are omitted. */
  minOutput: number;
};

/**
 * Measures how much darker the pixels of a row are than the mean of two opposite neighbors, in the best of three
 * directions, and overwrites `output` with that. It marks only the dark side of an edge, so a line is not doubled.
 * Unlike in a difference of Gaussians, an edge in one direction does not cancel a line in another, so outlines stay
 * joined where they meet and hold a fill.
 */
export function measureContrast(
  getLumaRow: GetLumaRow,
  output: SparseRow,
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
  const { columns, values } = output;
  const bytesPerStride = stride * BYTES_PER_PIXEL;
  const bytesPerCell = CELL_SIDE * BYTES_PER_PIXEL;
  const bytesPerRow = width * BYTES_PER_PIXEL;
  // Not even black reaches `minOutput` unless its difference times the gain of its cell exceeds this.
  const maxIgnoredProduct = Math.floor((minOutput * UNIT_GAIN * UNIT_GAIN) / GAIN_BY_LUMA[0]!);
  let pixelCount = 0;
  for (let offset = 0, cellIndex = 0; offset < bytesPerRow; cellIndex++) {
    const cellGain = cellGains[cellIndex]!;
    const cellEnd = offset + bytesPerCell;
    if (cellGain === 0) {
      offset = cellEnd;
      continue;
    }
    // A difference of 1 is the rounding of a smooth gradient.
    const maxIgnoredDifference = (maxIgnoredProduct / cellGain) | 0 || 1;
    for (const end = cellEnd < bytesPerRow ? cellEnd : bytesPerRow; offset < end; offset += bytesPerStride) {
      let pairSum = west[offset]! + east[offset]!;
      const fallingSum = northwest[offset]! + southeast[offset]!;
      const risingSum = southwest[offset]! + northeast[offset]!;
      if (fallingSum > pairSum) pairSum = fallingSum;
      if (risingSum > pairSum) pairSum = risingSum;
      const centerLuma = center[offset]!;
      const difference = pairSum - centerLuma * 2;
      if (difference <= maxIgnoredDifference) continue;
      const contrast = (((difference * GAIN_BY_LUMA[centerLuma]!) >> 8) * cellGain) >> 8;
      if (contrast < minOutput) continue;
      columns[pixelCount] = offset >> 2;
      values[pixelCount] = contrast;
      pixelCount++;
    }
  }
  output.pixelCount = pixelCount;
}
