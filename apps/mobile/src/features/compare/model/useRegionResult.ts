import { useCallback } from 'react';

import { type LayerChanges, type Layers, withRetainedLayers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';
import { compositeResult, mergeResult } from '@/engine/region';
import type { AiResult, RegionEditRequest } from '@/entities/aiRequest';
import { useAsyncResource } from '@/shared/lib';
import { useServices } from '@/shared/services';

import { renderThumbnail } from '../lib/renderThumbnail';

type RegionResult = {
  /** What Compare shows inside the lasso. Only the selected result is in memory. */
  composite: ImagePatch | null;
  /** While it is true, `composite` is still null or that of the previous selection. */
  isLoading: boolean;
  isUnreadable: boolean;
  createChanges(): Promise<LayerChanges>;
  loadThumbnailUri(path: string): Promise<string>;
};

function disposeComposite({ image }: ImagePatch): void {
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
  const createChanges = useCallback(
    () =>
      withRetainedLayers(layers, async () => {
        // The displayed composite can still be that of the previous selection.
        const composite = await loadComposite();
        return mergeResult(layers, lasso, composite, backgroundWork).finally(() => disposeComposite(composite));
      }),
    [backgroundWork, lasso, layers, loadComposite],
  );
  const loadThumbnailUri = useCallback(
    async (resultPath: string) => renderThumbnail(layers, lasso, fileStore.readBytes(resultPath), backgroundWork),
    [backgroundWork, fileStore, lasso, layers],
  );
  const { value, status } = useAsyncResource(loadComposite, disposeComposite);

  return {
    composite: value,
    isLoading: status === 'loading',
    isUnreadable: status === 'failed',
    createChanges,
    loadThumbnailUri,
  };
}
