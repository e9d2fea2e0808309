import type { SkImage } from '@shopify/react-native-skia';

import type { Layers } from './layers';

const referenceCounts = new WeakMap<SkImage, number>();

function listImages(layers: Layers): SkImage[] {
  return Object.values(layers.images).filter(image => image !== null);
}

/** Keeps the images of `layers` alive until the matching `releaseLayers` call. Returns `layers`. */
export function retainLayers(layers: Layers): Layers {
  for (const image of listImages(layers)) {
    referenceCounts.set(image, (referenceCounts.get(image) ?? 0) + 1);
  }
  return layers;
}

/** Disposes each image of `layers` that no other retained value shares. */
export function releaseLayers(layers: Layers): void {
  for (const image of listImages(layers)) {
    const referenceCount = (referenceCounts.get(image) ?? 0) - 1;
    referenceCounts.set(image, referenceCount);
    if (referenceCount === 0) {
      image.dispose();
    }
  }
}

/** Retains `layers` until the promise of `action` settles. */
export async function withRetainedLayers<Result>(
  layers: Layers,
  action: (layers: Layers) => Promise<Result>,
): Promise<Result> {
  retainLayers(layers);
  try {
    return await action(layers);
  } finally {
    releaseLayers(layers);
  }
}
