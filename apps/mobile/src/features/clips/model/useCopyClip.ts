import { setStringAsync } from 'expo-clipboard';

import { getBounds, limitSize, type Polygon } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import { getImageSize, Pipeline } from '@/engine/raster';
import { copyClip } from '@/engine/region';
import type { DrawingSession } from '@/entities/drawing';
import { runWithBusyOverlay, showToast } from '@/shared/model';
import { useServices, type Services } from '@/shared/services';

import { addClip, type Clip } from '../lib/clipFiles';

const MAX_THUMBNAIL_SIDE = 192;

function storeClip({ backgroundWork, fileStore }: Services, layers: Layers, lasso: Polygon): Promise<Clip> {
  return Pipeline.run(backgroundWork, async pipeline => {
    const image = pipeline.trackImage(await copyClip(layers, lasso, backgroundWork));
    const thumbnail = await pipeline.resizeImage(image, limitSize(getImageSize(image), MAX_THUMBNAIL_SIDE));
    return addClip(fileStore, await backgroundWork.encodePng(image), await backgroundWork.encodePng(thumbnail));
  });
}

/** Returns a function that copies the inside of `lasso` to the tray. It resolves to false after showing a failure. */
export function useCopyClip(session: DrawingSession): (lasso: Polygon) => Promise<boolean> {
  const services = useServices();

  return async lasso => {
    const { layers } = session.store.getState();
    session.freeUndoCacheForArea(getBounds(lasso));
    try {
      const clip = await runWithBusyOverlay('Copying', () => storeClip(services, layers, lasso));
      // Without the id, Paste starts from the newest clip, which is this one.
      setStringAsync(clip.id).catch(() => undefined);
      return true;
    } catch {
      showToast("Couldn't copy it. Free up some space and try again.", { tone: 'error' });
      return false;
    }
  };
}
