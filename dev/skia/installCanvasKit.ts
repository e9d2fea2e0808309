import type { CanvasKit } from 'canvaskit-wasm';

const BYTES_PER_PIXEL = 4;

/** CanvasKit's raster surfaces are unpremultiplied and copy their pixels on each snapshot. A phone's copy on write. */
function premultiplySurfaces(canvasKit: CanvasKit): void {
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
}

/** CanvasKit decodes a file with an alpha channel to unpremultiplied pixels, which every draw then converts again. */
function premultiplyDecodedImages(canvasKit: CanvasKit): void {
  const makeImageFromEncoded = canvasKit.MakeImageFromEncoded;
  canvasKit.MakeImageFromEncoded = bytes => {
    const image = makeImageFromEncoded(bytes);
    if (image === null || image.getImageInfo().alphaType !== canvasKit.AlphaType.Unpremul) return image;
    const imageInfo = {
      width: image.width(),
      height: image.height(),
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: image.getColorSpace(),
      colorType: canvasKit.ColorType.RGBA_8888,
    };
    const pixels = image.readPixels(0, 0, imageInfo) as Uint8Array | null;
    image.delete();
    const premultipliedImage = pixels && canvasKit.MakeImage(imageInfo, pixels, imageInfo.width * BYTES_PER_PIXEL);
    imageInfo.colorSpace.delete();
    return premultipliedImage;
  };
}

/**
 * Publishes `canvasKit` as the global that React Native Skia reads outside a phone. A phone's surfaces and decoded
 * images are premultiplied, so these are too, which gives the same pixels and costs.
 */
export function installCanvasKit(canvasKit: CanvasKit): void {
  premultiplySurfaces(canvasKit);
  premultiplyDecodedImages(canvasKit);
  Object.assign(globalThis, { CanvasKit: canvasKit });
}
