import { useCallback } from 'react';

import { loadClipPreview, type ClipPreview } from '@/engine/region';
import type { DrawingSession } from '@/entities/drawing';
import { useAsyncResource, type Resource } from '@/shared/lib';
import { useServices } from '@/shared/services';

import type { Clip } from '../lib/clipFiles';
import { readPngSize } from '../lib/readPngSize';

type ClipImage = ClipPreview & { clipId: string };

function disposeClipImage({ image }: ClipImage): void {
  image.dispose();
}

/** Loads the preview of `clip`, without its paper when `paperRemoved` is set. */
export function useClipImage(session: DrawingSession, { id, imagePath, paperRemoved }: Clip): Resource<ClipImage> {
  const { backgroundWork, fileStore } = useServices();
  const loadImage = useCallback(
    async (signal: AbortSignal) => {
      const png = fileStore.readBytes(imagePath);
      session.freeUndoCacheForArea(readPngSize(png));
      return { clipId: id, ...(await loadClipPreview({ png, paperRemoved }, backgroundWork, signal)) };
    },
    [backgroundWork, fileStore, id, imagePath, paperRemoved, session],
  );
  return useAsyncResource(loadImage, disposeClipImage);
}
