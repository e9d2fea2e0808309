import type { SkImage } from '@shopify/react-native-skia';

import { listImages, type Layers } from './layers';

const referenceCounts = new WeakMap<SkImage, number>();

function retainImage(image: SkImage): void {
  referenceCounts.set(image, (referenceCounts.get(image) ?? 0) + 1);
}

function releaseImage(image: SkImage): void {
  const referenceCount = (referenceCounts.get(image) ?? 0) - 1;
  referenceCounts.set(image, referenceCount);
  if (referenceCount === 0) image.dispose();
}

/** Keeps the images of `layers` alive until the matching `releaseLayers` call. Returns `layers`. */
export function retainLayers(layers: Layers): Layers {
  listImages(layers).forEach(retainImage);
  return layers;
}

/** Disposes each image of `layers` that no other retained value shares. */
export function releaseLayers(layers: Layers): void {
  listImages(layers).forEach(releaseImage);
}

/** Retains the layer images `images` until the promise of `action` settles. */
export async function withRetainedImages<Result>(images: SkImage[], action: () => Promise<Result>): Promise<Result> {
  images.forEach(retainImage);
  try {
    return await action();
  } finally {
    images.forEach(releaseImage);
  }
}

export function withRetainedLayers<Result>(layers: Layers, action: () => Promise<Result>): Promise<Result> {
  return withRetainedImages(listImages(layers), action);
}
