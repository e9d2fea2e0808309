import type { Size } from '@/engine/geometry';
import { RASTER_LAYER_KINDS } from '@/engine/layers';
import { BYTES_PER_PIXEL } from '@/engine/raster';

import { MAX_DRAWING_BYTES } from './memoryLimit';

const MIN_UNDO_CACHE_BYTES = 32 * 1024 * 1024;
/** The most page-sized images that decoding a layer, a fill or a stroke allocates before it releases any. */
const TEMPORARY_IMAGE_COUNT = 2;

export function getImageByteCount({ width, height }: Size): number {
  return width * height * BYTES_PER_PIXEL;
}

/** Holds at least one page-sized edit, unless Keep's second set of layers needs that memory. */
export function getUndoCacheCapacity(pageSize: Size): number {
  const layerByteCount = getImageByteCount(pageSize);
  const freeByteCount = MAX_DRAWING_BYTES - 2 * RASTER_LAYER_KINDS.length * layerByteCount;
  return Math.min(Math.max(MIN_UNDO_CACHE_BYTES, layerByteCount), freeByteCount);
}

/** Whether a page can be loaded and replayed while `retainedImageCount` layer images of another stay in memory. */
export function canLoadSecondPage(pageSize: Size, retainedImageCount: number): boolean {
  const imageCount = retainedImageCount + RASTER_LAYER_KINDS.length + TEMPORARY_IMAGE_COUNT;
  return imageCount * getImageByteCount(pageSize) + getUndoCacheCapacity(pageSize) <= MAX_DRAWING_BYTES;
}
