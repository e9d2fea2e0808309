import { useEffect } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

/** Long enough for Skia to stop drawing the replaced scene. */
const COLLECTION_DELAY_MS = 1000;

let collectionTimer: ReturnType<typeof setTimeout> | undefined;

function collectUiGarbage(): void {
  scheduleOnUI(() => {
    'worklet';
    globalThis.gc?.();
  });
}

/**
 * Frees the scene that a `Canvas` in the calling component replaces on each render and on unmount. The scene holds its
 * last frame, with every layer image, until the UI runtime collects garbage. That runtime does not count the images'
 * memory and has a small heap, so on its own it almost never does.
 */
export function useSceneCleanup(): void {
  useEffect(() => () => {
    clearTimeout(collectionTimer);
    collectionTimer = setTimeout(collectUiGarbage, COLLECTION_DELAY_MS);
  });
}
