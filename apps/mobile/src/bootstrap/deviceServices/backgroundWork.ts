import { type SkImage, Skia, type SkPicture } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { BackgroundWork } from '@/shared/services';

function encodeImage(image: SkImage): Uint8Array {
  'worklet';
  return image.encodeToBytes();
}

function rasterizePicture(picture: SkPicture, width: number, height: number): SkImage | null {
  'worklet';
  // A CPU surface, because only its snapshots are valid on other threads.
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    return null;
  }
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export function createDeviceBackgroundWork(): BackgroundWork {
  // Two runtimes, so that a preview the user waits for never queues behind a checkpoint that is being encoded.
  const encodingRuntime = createWorkletRuntime({ name: 'encoding' });
  const renderingRuntime = createWorkletRuntime({ name: 'rendering' });

  return {
    encodePng: image => runOnRuntimeAsync(encodingRuntime, encodeImage, image),
    async renderPicture(picture, { width, height }) {
      const image = await runOnRuntimeAsync(renderingRuntime, rasterizePicture, picture, width, height);
      if (image === null) {
        throw new Error(`cannot allocate a surface of ${width}x${height} px`);
      }
      return image;
    },
  };
}
