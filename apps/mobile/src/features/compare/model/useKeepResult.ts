import { useEffect, useRef } from 'react';

import type { Size } from '@/engine/geometry';
import { disposeImages, type LayerChanges } from '@/engine/layers';
import { triggerHaptic } from '@/shared/lib';
import { runWithBusyOverlay, showToast } from '@/shared/model';

/** Line separation waits this long, so that it does not delay the previews of a user who steps through versions. */
const PRECOMPUTE_DELAY_MS = 800;
/**
 * On a larger page the computation takes hundreds of megabytes for each selected version. Compare reopens at launch,
 * so running out of memory before the user has tapped anything would end every launch.
 */
const MAX_PRECOMPUTE_PIXEL_COUNT = 2048 * 2048;

type CommitChanges = (changes: LayerChanges) => Promise<unknown>;

/**
 * Runs the slow, memoized `createChanges` while Compare is open, and returns the function that keeps its outcome and
 * resolves to whether it succeeded. `commitChanges` takes ownership of the images when it resolves.
 */
export function useKeepResult(
  createChanges: () => Promise<LayerChanges>,
  pageSize: Size,
): (commitChanges: CommitChanges) => Promise<boolean> {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const precomputedRef = useRef<Promise<LayerChanges | null>>(null);
  const isPrecomputed = pageSize.width * pageSize.height <= MAX_PRECOMPUTE_PIXEL_COUNT;

  function consumePrecomputedChanges(): Promise<LayerChanges | null> {
    const precomputed = precomputedRef.current;
    clearTimeout(timerRef.current);
    precomputedRef.current = null;
    return precomputed ?? Promise.resolve(null);
  }

  useEffect(() => {
    if (!isPrecomputed) return undefined;
    timerRef.current = setTimeout(() => {
      // Keep repeats a failed computation and reports its error.
      precomputedRef.current = createChanges().catch(() => null);
    }, PRECOMPUTE_DELAY_MS);
    return () => void consumePrecomputedChanges().then(changes => changes && disposeImages(changes));
  }, [createChanges, isPrecomputed]);

  return commitChanges =>
    runWithBusyOverlay('Making it yours', async () => {
      let changes = await consumePrecomputedChanges();
      try {
        changes ??= await createChanges();
        await commitChanges(changes);
      } catch {
        if (changes !== null) disposeImages(changes);
        showToast("Couldn't save it. Free up some space, then tap Keep again.", { tone: 'error' });
        return false;
      }
      triggerHaptic('success');
      return true;
    });
}
