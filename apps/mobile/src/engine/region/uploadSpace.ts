import { limitSize, type Rect, type Size } from '@/engine/geometry';

import { MAX_UPLOAD_SIDE } from './sizeLimits';

/** Returns the size of the images that go to the model and come back. */
export function getUploadSize(pageSize: Size): Size {
  return limitSize(pageSize, MAX_UPLOAD_SIDE);
}

/** Returns upload pixels per page pixel, which is at most 1. */
export function getUploadScale({ width, height }: Size): number {
  return Math.min(1, MAX_UPLOAD_SIDE / Math.max(width, height));
}

/** Converts `rect` from the pixels of an image of `sourceSize` to those of the same image at `targetSize`. */
export function convertRect(rect: Rect, sourceSize: Size, targetSize: Size): Rect {
  const [scaleX, scaleY] = [targetSize.width / sourceSize.width, targetSize.height / sourceSize.height];
  return { x: rect.x * scaleX, y: rect.y * scaleY, width: rect.width * scaleX, height: rect.height * scaleY };
}
