import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkColorFilter,
  type SkImage,
  type SkImageFilter,
  type SkPaint,
  type SkPath,
  type SkShader,
} from '@shopify/react-native-skia';

import type { Point, Polygon, Rect } from '@/engine/geometry';

import { withDisposables } from './disposalScope';

export type PaintOptions = {
  color?: string;
  /** 0..1; replaces the alpha of `color`. */
  opacity?: number;
  blendMode?: BlendMode;
  shader?: SkShader;
  colorFilter?: SkColorFilter;
  imageFilter?: SkImageFilter;
};

/** The color of the page under all layers. */
export const PAPER_COLOR = '#FFFFFF';

/** Just under one half, down to which linear sampling alone skips no pixel. */
const MAX_MIPMAPPED_SCALE = 0.48;

/** Creates an antialiased fill paint, which the caller disposes. */
export function createPaint(options: PaintOptions = {}): SkPaint {
  const paint = Skia.Paint();
  if (options.color !== undefined) paint.setColor(Skia.Color(options.color));
  if (options.opacity !== undefined) paint.setAlphaf(options.opacity);
  if (options.blendMode !== undefined) paint.setBlendMode(options.blendMode);
  if (options.shader !== undefined) paint.setShader(options.shader);
  if (options.colorFilter !== undefined) paint.setColorFilter(options.colorFilter);
  if (options.imageFilter !== undefined) paint.setImageFilter(options.imageFilter);
  return paint;
}

/** Creates a closed path with the nonzero winding rule, which the caller disposes. */
export function createPolygonPath(polygon: Polygon): SkPath {
  return withDisposables(track => {
    const builder = track(Skia.PathBuilder.Make());
    builder.addPoly([...polygon], true);
    return builder.build();
  });
}

export function drawPaper(canvas: SkCanvas): void {
  canvas.drawColor(Skia.Color(PAPER_COLOR));
}

/** Draws `image` unscaled with its top left corner at `origin`. */
export function drawImageAt(canvas: SkCanvas, image: SkImage, origin: Point, options?: PaintOptions): void {
  withDisposables(track => canvas.drawImage(image, origin.x, origin.y, track(createPaint(options))));
}

/** Like `drawImageAt`, but replaces the pixels under `image` instead of blending with them. */
export function copyPixels(canvas: SkCanvas, image: SkImage, origin: Point = { x: 0, y: 0 }): void {
  drawImageAt(canvas, image, origin, { blendMode: BlendMode.Src });
}

/** Below half size, linear sampling alone skips pixels and breaks up thin lines. */
export function getReductionMipmapMode(sourceWidth: number, targetWidth: number): MipmapMode {
  return targetWidth < sourceWidth / 2 ? MipmapMode.Nearest : MipmapMode.None;
}

/** Stretches `image` over `destination`. Below half size it samples mipmaps, so that thin lines do not break up. */
export function drawImageScaled(canvas: SkCanvas, image: SkImage, destination: Rect, options?: PaintOptions): void {
  const [scaleX, scaleY] = [destination.width / image.width(), destination.height / image.height()];
  const mipmapMode = scaleX < MAX_MIPMAPPED_SCALE ? MipmapMode.Linear : MipmapMode.None;
  withDisposables(track => {
    const paint = track(createPaint(options));
    // Rounding in the scale must not leave the last row or column translucent.
    paint.setAntiAlias(false);
    // The `drawImageRect` methods constrain sampling to their source rect, for which Skia turns mipmaps off.
    canvas.save();
    canvas.translate(destination.x, destination.y);
    canvas.scale(scaleX, scaleY);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode, paint);
    canvas.restore();
  });
}
