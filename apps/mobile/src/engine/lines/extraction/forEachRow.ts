import type { Size } from '@/engine/geometry';
import type { TimeSlicer } from '@/engine/scheduling';

/** An interpreter handles this many pixels in a few milliseconds. An `await` per row would slow narrow images. */
const PIXELS_PER_TIME_CHECK = 8192;

/** Calls `processRow` for every row of an image of the given size, within the slices of `slicer`. */
export async function forEachRow(
  slicer: TimeSlicer,
  { width, height }: Size,
  processRow: (y: number) => void,
): Promise<void> {
  const rowsPerTimeCheck = Math.ceil(PIXELS_PER_TIME_CHECK / width);
  for (let y = 0; y < height; y++) {
    if (y % rowsPerTimeCheck === 0) await slicer.yieldIfExpired();
    processRow(y);
  }
}
