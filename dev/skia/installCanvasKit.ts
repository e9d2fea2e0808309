import type { CanvasKit } from 'canvaskit-wasm';

/**
 * Publishes `canvasKit` as the global that React Native Skia reads outside a phone.
 *
 * CanvasKit's raster surfaces are unpremultiplied and copy their pixels on each snapshot. A phone's are premultiplied
 * and copy on write, so `MakeSurface` is replaced with one that gives the same pixels and costs.
 */
export function installCanvasKit(canvasKit: CanvasKit): void {
  const parentSurface = canvasKit.MakeSurface(1, 1);
  if (parentSurface === null) {
    throw new Error('CanvasKit.MakeSurface(1, 1) returned null');
  }
  canvasKit.MakeSurface = (width: number, height: number) =>
    parentSurface.makeSurface({
      width,
      height,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
      colorType: canvasKit.ColorType.RGBA_8888,
    });
  Object.assign(globalThis, { CanvasKit: canvasKit });
}
