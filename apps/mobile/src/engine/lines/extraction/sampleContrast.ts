import type { Size } from '@/engine/geometry';
import { BYTES_PER_PIXEL } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

import { forEachRow } from './forEachRow';
import { CELL_SIDE, measureContrast, UNIT_GAIN } from './measureContrast';
import type { GetLumaRow } from './readLuma';
import { createSparseRow } from './sparseRow';

/** The distance between samples, in both directions. */
export const SAMPLE_STRIDE = 3;

export type ContrastSamples = {
  /** The number of cells across and down. */
  gridSize: Size;
  /** One RGBA pixel for each cell, whose alpha is the mean of its samples. */
  means: Uint8Array;
  /** For each row of samples and each cell, the largest sample from the start of that cell to the start of the next. */
  peakRows: Uint8Array[];
};

function divideSize({ width, height }: Size, divisor: number): Size {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** Returns the number of samples along one side of a cell, which the edge of the picture can cut short. */
function countCellSamples(cellIndex: number, pictureLength: number): number {
  return Math.ceil(Math.min(CELL_SIDE, pictureLength - cellIndex * CELL_SIDE) / SAMPLE_STRIDE);
}

/** Summarizes the contrast in the cells of a picture of `size`, from every `SAMPLE_STRIDE`th pixel. */
export async function sampleContrast(
  getLumaRow: GetLumaRow,
  size: Size,
  neighborDistance: number,
): Promise<ContrastSamples> {
  const slicer = new TimeSlicer();
  const { width, height } = size;
  const gridSize = divideSize(size, CELL_SIDE);
  const cellGains = new Uint16Array(gridSize.width).fill(UNIT_GAIN);
  const cellIndexByColumn = new Uint16Array(width).map((_, x) => Math.floor(x / CELL_SIDE));
  const samples = createSparseRow(width);
  const sums = new Uint16Array(gridSize.width * gridSize.height);
  const peakRows: Uint8Array[] = [];
  await forEachRow(slicer, divideSize(size, SAMPLE_STRIDE), sampleY => {
    const y = sampleY * SAMPLE_STRIDE;
    measureContrast(getLumaRow, samples, {
      y,
      width,
      neighborDistance,
      stride: SAMPLE_STRIDE,
      cellGains,
      minOutput: 1,
    });
    const { pixelCount, columns, values } = samples;
    const rowSums = sums.subarray(Math.floor(y / CELL_SIDE) * gridSize.width);
    const peaks = new Uint8Array(gridSize.width);
    for (let index = 0; index < pixelCount; index++) {
      const x = columns[index]!;
      const contrast = values[index]!;
      const cellIndex = cellIndexByColumn[x]!;
      const leftCellIndex = x > 0 ? cellIndexByColumn[x - 1]! : 0;
      rowSums[cellIndex]! += contrast;
      if (contrast > peaks[cellIndex]!) peaks[cellIndex] = contrast;
      if (contrast > peaks[leftCellIndex]!) peaks[leftCellIndex] = contrast;
    }
    peakRows.push(peaks);
  });

  const means = new Uint8ClampedArray(sums.length * BYTES_PER_PIXEL);
  await forEachRow(slicer, gridSize, cellY => {
    const sampleRowCount = countCellSamples(cellY, height);
    for (let cellX = 0; cellX < gridSize.width; cellX++) {
      const index = cellY * gridSize.width + cellX;
      means[index * 4 + 3] = sums[index]! / (sampleRowCount * countCellSamples(cellX, width));
    }
  });
  return { gridSize, means: new Uint8Array(means.buffer), peakRows };
}
