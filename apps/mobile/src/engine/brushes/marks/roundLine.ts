import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { withDisposables } from '@/engine/raster';

import type { Segment } from '../types';

/** Draws `segment` as a line of constant `width` with round ends. */
export function drawRoundLine(canvas: SkCanvas, { points }: Segment, paint: SkPaint, width: number): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  withDisposables(track => {
    const pathBuilder = track(Skia.PathBuilder.Make());
    // Skia draws the caps of a zero-length line, but nothing for a single point.
    pathBuilder.addPoly(points.length === 1 ? [...points, ...points] : [...points], false);
    canvas.drawPath(track(pathBuilder.build()), paint);
  });
}
