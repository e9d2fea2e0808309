import { getBounds, getRectCenter, isPointInPolygon, type Point } from '@/engine/geometry';

import type { Loop } from './loops';

/** Returns the center of `loop`, or a point above the smaller loops that it contains, whose labels it would cover. */
export function getLabelCenter(loop: Loop, loops: Loop[]): Point {
  const bounds = getBounds(loop.points);
  const center = getRectCenter(bounds);
  const innerTops = loops
    .filter(other => other.id !== loop.id && isPointInPolygon(center, other.points))
    .map(({ points }) => getBounds(points))
    .filter(({ y, height }) => y > bounds.y && height < bounds.height)
    .map(({ y }) => y);
  return innerTops.length === 0 ? center : { x: center.x, y: (bounds.y + Math.min(...innerTops)) / 2 };
}
