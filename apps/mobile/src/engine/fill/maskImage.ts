import type { Rect } from '@/engine/geometry';
import { createAlphaImage, type ImagePatch } from '@/engine/raster';
import type { TimeSlicer } from '@/engine/scheduling';

import type { BitMask } from './BitMask';
import { forEachRowBatch } from './forEachRowBatch';

/** Returns the smallest rect that contains every pixel of `mask`, or null when it is empty. */
async function findMaskBounds(mask: BitMask, slicer: TimeSlicer): Promise<Rect | null> {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  await forEachRowBatch(mask.getRowsWithin(0), mask.width, slicer, rows => {
    for (let y = rows.top; y < rows.bottom; y++) {
      const extent = mask.getRowExtent(y);
      if (extent === null) continue;
      left = Math.min(left, extent.left);
      right = Math.max(right, extent.right);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  });
  return top < bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}

/** Returns an alpha-only image that is opaque on `mask` and cropped to it, or null when it is empty. */
export async function createMaskImage(mask: BitMask, slicer: TimeSlicer): Promise<ImagePatch | null> {
  const bounds = await findMaskBounds(mask, slicer);
  if (bounds === null) return null;
  const alphas = new Uint8Array(bounds.width * bounds.height);
  await forEachRowBatch(mask.getRowsWithin(0), mask.width, slicer, rows =>
    mask.forEachRun(rows, (y, left, right) => {
      const rowOffset = (y - bounds.y) * bounds.width - bounds.x;
      alphas.fill(255, rowOffset + left, rowOffset + right);
    }),
  );
  return { image: createAlphaImage(alphas, bounds), bounds };
}
