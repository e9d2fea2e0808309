import { getBounds, inflateRect, interpolateValue, roundRectOutward, type Rect } from '@/engine/geometry';

import { BRUSHES } from './brushTable';
import { Centerline } from './centerline';
import type { Stroke, StrokeStyle } from './stroke';
import type { CurvePoint, StrokePoint } from './types';

const MIN_SPACING = 0.75;
/** Keeps the lightest touch of the smallest brush visible. */
const MIN_RADIUS = 0.6;
const ANTIALIASING_MARGIN = 2;

/** Pressure takes this many sizes to fall from 1 to 0, so a stylus that lifts abruptly leaves a taper, not a step. */
const TAPER_LENGTH_RATIO = 4;
const MAX_TAPER_LENGTH = 120;

export function createCenterline(firstPoint: StrokePoint, { brush, size }: StrokeStyle): Centerline {
  const spacing = Math.max(MIN_SPACING, size * BRUSHES[brush].spacingRatio);
  const taperLength = Math.min(size * TAPER_LENGTH_RATIO, MAX_TAPER_LENGTH);
  return new Centerline(firstPoint, spacing, spacing / taperLength);
}

export function getMarkRadius({ brush, size }: StrokeStyle, pressure: number): number {
  return Math.max(MIN_RADIUS, size * interpolateValue(...BRUSHES[brush].radiusRatios, pressure));
}

/** Returns an integer rect that contains every pixel that the brush can mark along `points`. */
export function getMarkBounds(points: readonly CurvePoint[], style: StrokeStyle): Rect {
  const maxPressure = points.reduce((max, point) => Math.max(max, point.pressure), 0);
  return roundRectOutward(inflateRect(getBounds(points), getMarkRadius(style, maxPressure) + ANTIALIASING_MARGIN));
}

/** Returns an integer rect that contains every pixel that `stroke` changes. It can extend past the page. */
export function getStrokeBounds(stroke: Stroke): Rect {
  const points = stroke.points.map(([x, y, pressure]) => ({ x, y, pressure }));
  return getMarkBounds(points, stroke);
}
