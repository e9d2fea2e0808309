import { Skia, type SkCanvas, type SkImage, type SkPicture, type SkSurface } from '@shopify/react-native-skia';

import { createRect, type Size } from '@/engine/geometry';
import type { BackgroundWork } from '@/shared/services';

import { withDisposables, withDisposablesAsync } from './disposalScope';

export type DrawCallback = (canvas: SkCanvas) => void;

/** Creates a transparent CPU surface. Unlike those of a GPU surface, its snapshots can be used on any thread. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Failed to allocate a ${width}x${height} surface`);
  }
  return surface;
}

/** Runs `draw` on a transparent surface and returns the result, which the caller disposes. */
export function renderImage(size: Size, draw: DrawCallback): SkImage {
  return withDisposables(track => {
    const surface = track(createSurface(size));
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

/** Records the calls of `draw`. The picture holds its own reference to each image, shader and path that it uses. */
export function recordPicture(size: Size, draw: DrawCallback): SkPicture {
  return withDisposables(track => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording(createRect(size)));
    return recorder.finishRecordingAsPicture();
  });
}

/** Like `renderImage`, but rasterizes off the JavaScript thread. `draw` itself runs before this function returns. */
export function renderImageAsync(backgroundWork: BackgroundWork, size: Size, draw: DrawCallback): Promise<SkImage> {
  return withDisposablesAsync(track =>
    backgroundWork.renderPicture(track(recordPicture(size, draw)), { width: size.width, height: size.height }),
  );
}
