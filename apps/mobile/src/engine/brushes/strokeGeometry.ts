import { getBounds, inflateRect, roundRectOutward, type Point, type Rect } from '@/engine/geometry';

import { BRUSHES } from './brushTable';
import { Centerline } from './centerline';
import type { Stroke, StrokeStyle } from './stroke';
import type { StrokePoint } from './types';

const MIN_SPACING = 0.75;
const ANTIALIASING_MARGIN = 2;

export function createCenterline(firstPoint: StrokePoint, { brush, size }: StrokeStyle): Centerline {
  return new Centerline(firstPoint, Math.max(MIN_SPACING, size * BRUSHES[brush].spacingRatio));
}

/** Returns an integer rect that contains every pixel that the brush can mark along `points`. */
export function getMarkBounds(points: readonly Point[], { brush, size }: StrokeStyle): Rect {
  return roundRectOutward(inflateRect(getBounds(points), size * BRUSHES[brush].maxRadiusRatio + ANTIALIASING_MARGIN));
}

/** Returns an integer rect that contains every pixel that `stroke` changes. It can extend past the page. */
export function getStrokeBounds(stroke: Stroke): Rect {
  const points = stroke.points.map(([x, y]) => ({ x, y }));
  return getMarkBounds(points, stroke);
}
