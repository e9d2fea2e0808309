import { useCallback } from 'react';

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
  createChanges(signal?: AbortSignal): Promise<LayerChanges>;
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
    async (signal?: AbortSignal) => compositeResult(layers, lasso, fileStore.readBytes(path), backgroundWork, signal),
    [backgroundWork, fileStore, lasso, layers, path],
  );
  const { value, status } = useAsyncResource(loadComposite, disposeComposite);

  const readyComposite = status === 'ready' ? value : null;
  const createChanges = useCallback(
    (signal?: AbortSignal) =>
      withRetainedLayers(layers, async () => {
        if (readyComposite !== null) return mergeResult(layers, readyComposite, backgroundWork, signal);
        const composite = await loadComposite(signal);
        return mergeResult(layers, composite, backgroundWork, signal).finally(() => disposeComposite(composite));
      }),
    [backgroundWork, layers, loadComposite, readyComposite],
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
