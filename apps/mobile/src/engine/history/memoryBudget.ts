import type { Edit } from '@/engine/edits';
import type { Size } from '@/engine/geometry';
import { listImages, type Layers } from '@/engine/layers';
import { BYTES_PER_PIXEL } from '@/engine/raster';

import { getMemoryLimit, PREVIEW_BYTES } from './memoryLimit';

const MIN_UNDO_CACHE_BYTES = 32 * 1024 * 1024;
/** The page-sized images that an operation needs beside the layers, such as the marks and two previews of an eraser. */
const OPERATION_IMAGE_COUNT = 3;
/** A filter pipeline on more of the page than this needs more than `OPERATION_IMAGE_COUNT` images and a preview. */
const MAX_SMALL_AREA_FRACTION = 1 / 4;

export function getImageByteCount({ width, height }: Size): number {
  return width * height * BYTES_PER_PIXEL;
}

/** Returns the most temporary memory that decoding a checkpoint and rendering `edits` on it takes. */
export function getReplayByteCount(pageSize: Size, edits: Edit[]): number {
  const layerByteCount = getImageByteCount(pageSize);
  const editByteCounts = edits.map(edit =>
    edit.type === 'paste'
      ? Object.keys(edit.imagePaths).length * layerByteCount + getImageByteCount(edit.bounds)
      : 2 * layerByteCount,
  );
  return Math.max(layerByteCount, ...editByteCounts);
}

export function isLargeArea(area: Size, pageSize: Size): boolean {
  return getImageByteCount(area) > MAX_SMALL_AREA_FRACTION * getImageByteCount(pageSize);
}

/** Returns the memory that the limit leaves beside `layers`. */
export function getFreeByteCount(layers: Layers): number {
  return getMemoryLimit(layers.size) - listImages(layers).length * getImageByteCount(layers.size);
}

/** Holds at least one page-sized edit, unless the next operation or a running replay needs that memory. */
export function getUndoCacheCapacity(layers: Layers, replayByteCount: number): number {
  const layerByteCount = getImageByteCount(layers.size);
  const reservedByteCount = Math.max(OPERATION_IMAGE_COUNT * layerByteCount + PREVIEW_BYTES, replayByteCount);
  return Math.min(Math.max(MIN_UNDO_CACHE_BYTES, layerByteCount), getFreeByteCount(layers) - reservedByteCount);
}
