import type { CanvasKit } from 'canvaskit-wasm';
import { BackHandler, TextInput } from 'react-native';

import { installCanvasKit } from '../skia/installCanvasKit';
import { disposeReplacedPictures } from './disposeReplacedPictures';

/** Defined by the script tag in public/index.html. */
declare const CanvasKitInit: () => Promise<CanvasKit>;

/** Supplies what a phone has and a browser lacks. It must finish before the app is imported. */
export async function prepareBrowser(): Promise<void> {
  installCanvasKit(await CanvasKitInit());
  // The bottom sheet's text input calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => {} });
  // A browser scrolls to a field that takes the focus while its sheet is still sliding in.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { preventScroll: true, ...options });
  };
  // Skia's web view declares its sRGB pixels as Display P3, which oversaturates them.
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { set: () => {} });
  await import('@shopify/react-native-skia');
  disposeReplacedPictures();
}
