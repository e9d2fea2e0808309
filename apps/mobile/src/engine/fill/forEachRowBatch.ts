import type { TimeSlicer } from '@/engine/scheduling';

import { getBandHeight, type RowRange } from './rowRange';

/** Even a visit to every one of these pixels takes less than a time slice. */
const PIXELS_PER_BATCH = 32_768;

/** Passes `rows`, each of `width` pixels, to `processRows` in batches, between which `slicer` may yield. */
export async function forEachRowBatch(
  rows: RowRange,
  width: number,
  slicer: TimeSlicer,
  processRows: (batch: RowRange) => void | Promise<void>,
): Promise<void> {
  const rowsPerBatch = getBandHeight(width, PIXELS_PER_BATCH);
  for (let top = rows.top; top < rows.bottom; top += rowsPerBatch) {
    await processRows({ top, bottom: Math.min(top + rowsPerBatch, rows.bottom) });
    await slicer.yieldIfExpired();
  }
}
