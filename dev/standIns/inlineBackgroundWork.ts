import { renderImage } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

/** Runs background work on the calling thread, once `yieldToEventLoop` resolves. Only a phone has worklet runtimes. */
export function createInlineBackgroundWork(
  yieldToEventLoop: () => Promise<void> = () => Promise.resolve(),
): BackgroundWork {
  return {
    async encodePng(image) {
      await yieldToEventLoop();
      return image.encodeToBytes();
    },
    async renderPicture(picture, size) {
      await yieldToEventLoop();
      return renderImage(size, canvas => canvas.drawPicture(picture));
    },
  };
}
