/** The values of some pixels of a row, from left to right. Its arrays are overwritten for each row of an image. */
export type SparseRow = { pixelCount: number; columns: Uint16Array; values: Uint8ClampedArray };

export function createSparseRow(width: number): SparseRow {
  return { pixelCount: 0, columns: new Uint16Array(width), values: new Uint8ClampedArray(width) };
}
