import { useCallback, useLayoutEffect, useRef } from 'react';

import { type LayerChanges, type Layers, withRetainedLayers } from '@/engine/layers';
import { type Composite, compositeResult, mergeResult } from '@/engine/region';
import type { AiResult, RegionEditRequest } from '@/entities/aiRequest';
import { useAsyncResource } from '@/shared/lib';
import { useServices } from '@/shared/services';

import { renderThumbnail } from '../lib/renderThumbnail';

type RegionResult = {
  /** What Compare shows inside the lasso. Only the selected result is in memory. */
  composite: Composite | null;
  /** While it is true, `composite` is still null or that of the previous selection. */
  isLoading: boolean;
  isUnreadable: boolean;
  createChanges(): Promise<LayerChanges>;
  loadThumbnailUri(path: string): Promise<string>;
};

function disposeComposite({ image }: Composite): void {
  image.dispose();
}

/** Applies a region edit's result to `layers`, without changing them. */
export function useRegionResult(layers: Layers, { request, path }: AiResult<RegionEditRequest>): RegionResult {
  const { backgroundWork, fileStore } = useServices();
  const { lasso } = request;

  const loadComposite = useCallback(
    async () => compositeResult(layers, lasso, fileStore.readBytes(path), backgroundWork),
    [backgroundWork, fileStore, lasso, layers, path],
  );
  const { value, status } = useAsyncResource(loadComposite, disposeComposite);

  // A ref, since a new `createChanges` would discard what the previous one has computed.
  const readyCompositeRef = useRef<Composite>(null);
  useLayoutEffect(() => {
    readyCompositeRef.current = status === 'ready' ? value : null;
    return () => {
      readyCompositeRef.current = null;
    };
  }, [status, value]);

  const createChanges = useCallback(
    () =>
      withRetainedLayers(layers, async () => {
        if (readyCompositeRef.current !== null) return mergeResult(layers, readyCompositeRef.current, backgroundWork);
        const composite = await loadComposite();
        return mergeResult(layers, composite, backgroundWork).finally(() => disposeComposite(composite));
      }),
    [backgroundWork, layers, loadComposite],
  );
  const loadThumbnailUri = useCallback(
    async (resultPath: string) => renderThumbnail(layers, lasso, fileStore.readBytes(resultPath), backgroundWork),
    [backgroundWork, fileStore, lasso, layers],
  );

  return {
    composite: value,
    isLoading: status === 'loading',
    isUnreadable: status === 'failed',
    createChanges,
    loadThumbnailUri,
  };
}
