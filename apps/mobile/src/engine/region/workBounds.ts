import { getPixelBounds, inflateRect, type Rect, type Size } from '@/engine/geometry';

import { getUploadScale } from './uploadSpace';

/** How far around an area line separation must see to tell its lines from its colors, in upload pixels. */
export const SEPARATION_MARGIN = 32;

/** Returns the page pixels within `uploadMargin` upload pixels of `rect`. */
export function getWorkBounds(rect: Rect, pageSize: Size, uploadMargin: number): Rect {
  const bounds = getPixelBounds(inflateRect(rect, uploadMargin / getUploadScale(pageSize)), pageSize);
  if (bounds === null) {
    throw new RangeError(`rect ${JSON.stringify(rect)} lies outside the ${pageSize.width}x${pageSize.height} page`);
  }
  return bounds;
}
