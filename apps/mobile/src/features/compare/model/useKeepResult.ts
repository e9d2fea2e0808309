import { useEffect, useRef } from 'react';

import type { Size } from '@/engine/geometry';
import { disposeImages, type LayerChanges } from '@/engine/layers';
import { triggerHaptic } from '@/shared/lib';
import { runWithBusyOverlay, showToast } from '@/shared/model';

/** Line separation waits this long, so that it does not delay the previews of a user who steps through versions. */
const PRECOMPUTE_DELAY_MS = 500;
/**
 * On a larger page the computation takes hundreds of megabytes for each selected version. Compare reopens at launch,
 * so running out of memory before the user has tapped anything would end every launch.
 */
const MAX_PRECOMPUTE_PIXEL_COUNT = 2048 * 2048;

type CommitChanges = (changes: LayerChanges) => Promise<unknown>;
type Precomputation = { changes: Promise<LayerChanges | null>; abortController: AbortController };

/**
 * Runs the slow, memoized `createChanges` while Compare is open, and returns the function that keeps its outcome and
 * resolves to whether it succeeded. `commitChanges` takes ownership of the images when it resolves.
 * The signal of `createChanges` aborts when its outcome can no longer be kept.
 */
export function useKeepResult(
  createChanges: (signal?: AbortSignal) => Promise<LayerChanges>,
  pageSize: Size,
): (commitChanges: CommitChanges) => Promise<boolean> {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const precomputationRef = useRef<Precomputation>(null);
  const isKeepingRef = useRef(false);
  const isPrecomputed = pageSize.width * pageSize.height <= MAX_PRECOMPUTE_PIXEL_COUNT;

  function consumePrecomputation(): Precomputation | null {
    const precomputation = precomputationRef.current;
    clearTimeout(timerRef.current);
    precomputationRef.current = null;
    return precomputation;
  }

  useEffect(() => {
    if (!isPrecomputed) return undefined;
    timerRef.current = setTimeout(() => {
      if (isKeepingRef.current) return;
      const abortController = new AbortController();
      // Keep repeats a failed computation and reports its error.
      precomputationRef.current = { changes: createChanges(abortController.signal).catch(() => null), abortController };
    }, PRECOMPUTE_DELAY_MS);
    return () => {
      const precomputation = consumePrecomputation();
      precomputation?.abortController.abort();
      void precomputation?.changes.then(changes => changes && disposeImages(changes));
    };
  }, [createChanges, isPrecomputed]);

  return commitChanges =>
    runWithBusyOverlay('Making it yours', async () => {
      isKeepingRef.current = true;
      let changes = (await consumePrecomputation()?.changes) ?? null;
      try {
        changes ??= await createChanges();
        await commitChanges(changes);
      } catch {
        if (changes !== null) disposeImages(changes);
        showToast("Couldn't save it. Free up some space, then tap Keep again.", { tone: 'error' });
        return false;
      } finally {
        isKeepingRef.current = false;
      }
      triggerHaptic('success');
      return true;
    });
}
