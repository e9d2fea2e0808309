import type { SkPicture } from '@shopify/react-native-skia';

type SkiaViewApi = { setJsiProperty(viewId: number, name: string, value: unknown): void };

/**
 * Disposes a canvas's frame when the next one replaces it. A phone's garbage collector does this; in a browser each
 * frame would keep its layer images in WebAssembly memory for good. Call it after Skia is imported.
 */
export function disposeReplacedPictures(): void {
  const viewApi: SkiaViewApi = Reflect.get(globalThis, 'SkiaViewApi');
  const setProperty = viewApi.setJsiProperty.bind(viewApi);
  const pictureByViewId = new Map<number, SkPicture>();

  viewApi.setJsiProperty = (viewId, name, value) => {
    setProperty(viewId, name, value);
    if (name === 'picture' && pictureByViewId.get(viewId) !== value) {
      pictureByViewId.get(viewId)?.dispose();
      pictureByViewId.set(viewId, value as SkPicture);
    }
  };
}
