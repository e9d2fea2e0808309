import { getPixelBounds, inflateRect, type Rect, type Size } from '@/engine/geometry';

import { getUploadScale } from './uploadSpace';

/** Returns the page pixels within `uploadMargin` upload pixels of `rect`. */
export function getWorkBounds(rect: Rect, pageSize: Size, uploadMargin: number): Rect {
  const bounds = getPixelBounds(inflateRect(rect, uploadMargin / getUploadScale(pageSize)), pageSize);
  if (bounds === null) {
    throw new RangeError(`rect ${JSON.stringify(rect)} lies outside the ${pageSize.width}x${pageSize.height} page`);
  }
  return bounds;
}

/** Converts the page rect `rect` to the pixels of an image that covers `bounds`. */
export function getRelativeRect(rect: Rect, bounds: Rect): Rect {
  return { ...rect, x: rect.x - bounds.x, y: rect.y - bounds.y };
}
