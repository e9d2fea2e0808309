import {
  FilterMode,
  MipmapMode,
  Skia,
  type BlendMode,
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

/** Stretches `image` over `destination`. Below half size it samples mipmaps, so that thin lines do not break up. */
export function drawImageScaled(canvas: SkCanvas, image: SkImage, destination: Rect, options?: PaintOptions): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const mipmapMode = destination.width < source.width / 2 ? MipmapMode.Linear : MipmapMode.None;
  withDisposables(track =>
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, mipmapMode, track(createPaint(options))),
  );
}
