import type { Size } from '@/engine/geometry';

/** An interpreter handles this many pixels in a few frames. */
const PIXELS_PER_BATCH = 200_000;

/** Lets pending touches and frames run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Calls `processRow` for every row of an image of `size`, without blocking the JavaScript thread for long. */
export async function forEachRowInBatches({ width, height }: Size, processRow: (y: number) => void): Promise<void> {
  const rowsPerBatch = Math.ceil(PIXELS_PER_BATCH / width);
  for (let y = 0; y < height; y++) {
    processRow(y);
    if ((y + 1) % rowsPerBatch === 0) await yieldToEventLoop();
  }
}
