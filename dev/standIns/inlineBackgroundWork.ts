import { renderImage } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

/** Runs background work on the calling thread, once `waitForTurn` resolves. Only a phone has worklet runtimes. */
export function createInlineBackgroundWork(waitForTurn: () => Promise<void> = () => Promise.resolve()): BackgroundWork {
  return {
    async encodePng(image) {
      await waitForTurn();
      return image.encodeToBytes();
    },
    async renderPicture(picture, size) {
      await waitForTurn();
      return renderImage(size, canvas => canvas.drawPicture(picture));
    },
  };
}
