import { TextDecoder } from 'node:util';

import initializeCanvasKit from 'canvaskit-wasm/full';

import { installCanvasKit } from './installCanvasKit';

/** Loads Skia's WebAssembly build for tests and benchmarks. It must finish before Skia is first imported. */
export async function loadNodeCanvasKit(): Promise<void> {
  // CanvasKit creates a UTF-16 decoder while it loads, and Expo's TextDecoder supports only UTF-8.
  const previousTextDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  installCanvasKit(await initializeCanvasKit());
  Object.assign(globalThis, { TextDecoder: previousTextDecoder });
}
