import { createInlineBackgroundWork } from '@scribloop/dev/standIns/inlineBackgroundWork';
import { PaintStyle, StrokeCap, StrokeJoin, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Point, Polygon } from '@/engine/geometry';

import { withDisposables } from '../disposalScope';
import { copyPixels, createPaint, createPolygonPath } from '../draw';
import { BYTES_PER_PIXEL, getImageSize, openEncodedImage, readPixels } from '../image';
import { renderImage } from '../render';

type ShapeStyle = { color?: string; strokeWidth?: number };

export const inlineBackgroundWork = createInlineBackgroundWork();

/** Decodes an image file now, so that drawing it later never decodes again. */
export function decodeImage(bytes: Uint8Array): SkImage {
  return withDisposables(track => {
    const encoded = track(openEncodedImage(bytes));
    return renderImage(getImageSize(encoded), canvas => copyPixels(canvas, encoded));
  });
}

/** Returns the premultiplied `[red, green, blue, alpha]` at `point`. */
export function getPixel(image: SkImage, point: Point): number[] {
  return [...readPixels(image, { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 })];
}

export function getAlpha(image: SkImage, point: Point): number {
  return getPixel(image, point)[3]!;
}

/** Returns the position of each pixel whose premultiplied RGBA satisfies `predicate`. */
export function findPixels(image: SkImage, predicate: (pixel: Uint8Array, point: Point) => boolean): Point[] {
  const pixels = readPixels(image);
  const width = image.width();
  const points: Point[] = [];
  for (let index = 0; index < pixels.length / BYTES_PER_PIXEL; index++) {
    const point = { x: index % width, y: Math.floor(index / width) };
    if (predicate(pixels.subarray(index * BYTES_PER_PIXEL, (index + 1) * BYTES_PER_PIXEL), point)) {
      points.push(point);
    }
  }
  return points;
}

/** Returns the position of each pixel where a channel of the two images differs by more than `tolerance` levels. */
export function findChangedPixels(first: SkImage, second: SkImage, tolerance = 0): Point[] {
  const [firstPixels, secondPixels] = [readPixels(first), readPixels(second)];
  const width = first.width();
  if (width !== second.width() || firstPixels.length !== secondPixels.length) {
    throw new Error(`Image sizes differ: ${width}x${first.height()} and ${second.width()}x${second.height()}`);
  }
  const changedIndices = new Set<number>();
  for (let offset = 0; offset < firstPixels.length; offset++) {
    if (Math.abs(firstPixels[offset]! - secondPixels[offset]!) > tolerance) {
      changedIndices.add(Math.floor(offset / BYTES_PER_PIXEL));
    }
  }
  return [...changedIndices].map(index => ({ x: index % width, y: Math.floor(index / width) }));
}

/** Fills `polygon`, or outlines it when `strokeWidth` is set. Two points with a `strokeWidth` make a line. */
export function drawPolygon(canvas: SkCanvas, polygon: Polygon, { color = 'black', strokeWidth }: ShapeStyle = {}) {
  withDisposables(track => {
    const paint = track(createPaint({ color }));
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    canvas.drawPath(track(createPolygonPath(polygon)), paint);
  });
}
