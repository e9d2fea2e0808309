import type { SkImage, SkPicture } from '@shopify/react-native-skia';

/**
 * Skia work that is too slow for the JavaScript thread. The caller keeps ownership of each argument and must not
 * dispose it before the promise settles.
 */
export type BackgroundWork = {
  encodePng(image: SkImage): Promise<Uint8Array>;
  /** Rasterizes `picture` onto a transparent image of the given size, which the caller disposes. */
  renderPicture(picture: SkPicture, size: { width: number; height: number }): Promise<SkImage>;
};
