import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { withDisposables, type DrawCallback } from '@/engine/raster';

export type PictureSource = {
  draw: DrawCallback;
  /** Calls `onChange` whenever the picture is out of date, and returns the functions that unsubscribe. */
  subscribe(onChange: () => void): (() => void)[];
};

/** Has no cull rect, because a lasso or a cursor can extend past the page. */
function recordUnboundedPicture(draw: DrawCallback): SkPicture {
  return withDisposables(track => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}

const EMPTY_PICTURE = recordUnboundedPicture(() => {});

/** Keeps a shared picture up to date with `source`, at most once a frame and without a React render. */
export function useRecordedPicture(source: PictureSource): SharedValue<SkPicture> {
  const sharedPicture = useSharedValue(EMPTY_PICTURE);

  useEffect(() => {
    const livePictures: SkPicture[] = [];
    let frameRequestId: number | null = null;

    function disposeOldestPicture(): void {
      livePictures.shift()?.dispose();
    }

    // Drawing a disposed picture throws, so the replaced one is disposed only after the UI thread has released it.
    function showPicture(picture: SkPicture): void {
      const isReplacement = livePictures.length > 0;
      scheduleOnUI(() => {
        'worklet';
        sharedPicture.set(picture);
        if (isReplacement) scheduleOnRN(disposeOldestPicture);
      });
    }

    function recordFrame(): void {
      frameRequestId = null;
      const picture = recordUnboundedPicture(source.draw);
      showPicture(picture);
      livePictures.push(picture);
    }

    recordFrame();
    const subscriptions = source.subscribe(() => {
      frameRequestId ??= requestAnimationFrame(recordFrame);
    });
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
      showPicture(EMPTY_PICTURE);
    };
  }, [sharedPicture, source]);

  return sharedPicture;
}
