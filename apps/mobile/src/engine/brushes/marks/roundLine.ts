import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';

import { withDisposables } from '@/engine/raster';

import type { MarkOptions, Segment } from '../types';

/** Draws `segment` as a line of constant width with round ends. */
export function drawRoundLine(canvas: SkCanvas, { points }: Segment, { size, paint }: MarkOptions): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(size);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  withDisposables(track => {
    const pathBuilder = track(Skia.PathBuilder.Make());
    // Skia draws the caps of a zero-length line, but nothing for a single point.
    pathBuilder.addPoly(points.length === 1 ? [...points, ...points] : [...points], false);
    canvas.drawPath(track(pathBuilder.build()), paint);
  });
}
