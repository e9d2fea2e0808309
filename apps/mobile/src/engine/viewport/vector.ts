import { getDistance, getMidpoint, type Point } from '@/engine/geometry';

/** The positions of the two fingers of a pinch. */
export type PointPair = readonly [Point, Point];

/** How a pair of points moved. `rotation` is in radians, -π..π. */
export type PinchChange = { startCenter: Point; center: Point; scale: number; rotation: number };

export function rotateVector({ x, y }: Point, radians: number): Point {
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the direction from `start` to `end` in radians, clockwise from the x axis. */
export function getDirection(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** Returns the equivalent angle in -π..π. */
export function normalizeAngle(radians: number): number {
  return radians - 2 * Math.PI * Math.round(radians / (2 * Math.PI));
}

/** Returns the nearest multiple of `step` if it is within `tolerance` of `radians`, and otherwise `radians`. */
export function snapAngle(radians: number, step: number, tolerance: number): number {
  const nearest = Math.round(radians / step) * step;
  return Math.abs(radians - nearest) <= tolerance ? nearest : radians;
}

export function measurePinch(startPair: PointPair, pair: PointPair): PinchChange {
  return {
    startCenter: getMidpoint(...startPair),
    center: getMidpoint(...pair),
    scale: getDistance(...pair) / Math.max(1, getDistance(...startPair)),
    rotation: normalizeAngle(getDirection(...pair) - getDirection(...startPair)),
  };
}
