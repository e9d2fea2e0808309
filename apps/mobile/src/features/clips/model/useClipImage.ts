import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import { removePaper } from '@/engine/lines';
import { openEncodedImage, Pipeline } from '@/engine/raster';
import { useAsyncResource, type Resource } from '@/shared/lib';
import { useServices } from '@/shared/services';

import type { Clip } from '../lib/clipFiles';

type ClipImage = { clipId: string; image: SkImage };

function disposeClipImage({ image }: ClipImage): void {
  image.dispose();
}

/** Loads the pixels of `clip`, without their paper when `paperRemoved` is set. */
export function useClipImage({ id, imagePath, paperRemoved }: Clip): Resource<ClipImage> {
  const { backgroundWork, fileStore } = useServices();
  const loadImage = useCallback(
    () =>
      Pipeline.run(backgroundWork, async pipeline => {
        const encoded = pipeline.trackImage(openEncodedImage(fileStore.readBytes(imagePath)));
        const decoded = await pipeline.copyImage(encoded);
        const image = paperRemoved ? await removePaper(pipeline, decoded) : decoded;
        return { clipId: id, image: pipeline.detachImage(image) };
      }),
    [backgroundWork, fileStore, id, imagePath, paperRemoved],
  );
  return useAsyncResource(loadImage, disposeClipImage);
}
