import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { createRect, type Rect, type Size } from '@/engine/geometry';

import { withDisposables } from './disposalScope';

/** An image and the page rect of the same size that it covers. */
export type ImagePatch = { image: SkImage; bounds: Rect };

export const BYTES_PER_PIXEL = 4;

const RGBA_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
const ALPHA_FORMAT = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns premultiplied RGBA bytes. `bounds` must have integer edges and lie inside the image. */
export function readPixels(image: SkImage, bounds: Rect = createRect(getImageSize(image))): Uint8Array {
  const { x, y, width, height } = bounds;
  const pixels = image.readPixels(x, y, { width, height, ...RGBA_FORMAT });
  if (pixels === null) {
    throw new Error(`Failed to read ${width}x${height} pixels at (${x}, ${y})`);
  }
  return pixels as Uint8Array;
}

function createImageFromBytes(bytes: Uint8Array, { width, height }: Size, format: typeof RGBA_FORMAT): SkImage {
  return withDisposables(track => {
    const data = track(Skia.Data.fromBytes(bytes));
    const image = Skia.Image.MakeImage({ width, height, ...format }, data, bytes.length / height);
    if (image === null) {
      throw new Error(`Failed to create a ${width}x${height} image from ${bytes.length} bytes`);
    }
    return image;
  });
}

/** `pixels` holds premultiplied RGBA bytes and must span its whole buffer: native Skia ignores `subarray` offsets. */
export function createImageFromPixels(pixels: Uint8Array, size: Size): SkImage {
  return createImageFromBytes(pixels, size, RGBA_FORMAT);
}

/** Creates an alpha-only image from one byte per pixel. Skia draws it in the paint's color. */
export function createAlphaImage(alphas: Uint8Array, size: Size): SkImage {
  return createImageFromBytes(alphas, size, ALPHA_FORMAT);
}

/**
 * Reads only the header of an image file; Skia decodes the pixels when the image is first drawn, on that thread.
 * Throws when `bytes` is not an image. `bytes` must span its whole buffer.
 */
export function openEncodedImage(bytes: Uint8Array): SkImage {
  const image = withDisposables(track => Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes))));
  if (image === null) {
    throw new Error(`Failed to decode an image from ${bytes.length} bytes`);
  }
  return image;
}
