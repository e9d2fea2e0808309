import { BlendMode } from '@shopify/react-native-skia';
import { getStrokeOutlinePoints, type StrokePoint as OutlineInputPoint } from 'perfect-freehand';

import type { Polygon } from '@/engine/geometry';
import { createPolygonPath, withDisposables } from '@/engine/raster';

import type { Brush, CenterlinePoint, MarkOptions } from '../types';

/** Replaces the library's `getStrokePoints`, which would smooth the centerline again and drop its first points. */
function createOutlineInput(points: readonly CenterlinePoint[]): OutlineInputPoint[] {
  return points.map((point, index) => {
    const [start = point, end = point] = points.slice(Math.max(0, index - 1), Math.max(2, index + 1));
    const backwardAngle = Math.atan2(start.y - end.y, start.x - end.x);
    return {
      point: [point.x, point.y],
      pressure: point.pressure,
      vector: [Math.cos(backwardAngle), Math.sin(backwardAngle)],
      distance: point.distance - start.distance,
      runningLength: point.distance,
    };
  });
}

function getOutline(points: readonly CenterlinePoint[], { getRadius }: MarkOptions): Polygon {
  // With `size` and `thinning` at 1, the library's radius is `easing(pressure)`.
  const options = { size: 1, thinning: 1, easing: getRadius, smoothing: 0, simulatePressure: false };
  return getStrokeOutlinePoints(createOutlineInput(points), options).map(([x, y]) => ({ x, y }));
}

/** A solid round line whose width follows the pressure. */
export const pen: Brush = {
  label: 'Pen',
  spriteName: 'pen',
  groupName: 'pens',
  defaultSize: 10,
  minSize: 2,
  maxSize: 80,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.15,
  radiusRatios: [0.12, 0.88],
  drawMarks(canvas, { points }, options) {
    withDisposables(track => canvas.drawPath(track(createPolygonPath(getOutline(points, options))), options.paint));
  },
};
