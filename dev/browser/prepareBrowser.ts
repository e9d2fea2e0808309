import type { CanvasKit } from 'canvaskit-wasm';
import { BackHandler, TextInput } from 'react-native';

import { installCanvasKit } from '../skia/installCanvasKit';

/** Defined by the script tag in public/index.html. */
declare const CanvasKitInit: () => Promise<CanvasKit>;

/** Supplies what a phone has and a browser lacks. It must finish before the app is imported. */
export async function prepareBrowser(): Promise<void> {
  installCanvasKit(await CanvasKitInit());
  // The bottom sheet's text input calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => {} });
}
