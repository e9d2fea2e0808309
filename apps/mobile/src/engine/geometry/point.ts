import type { Point, Polygon } from './types';

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Uses the nonzero winding rule, as Skia does, so an area that is circled twice is inside. */
export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  let windingNumber = 0;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const crossProduct = (end.x - start.x) * (point.y - start.y) - (point.x - start.x) * (end.y - start.y);
    if (start.y <= point.y && end.y > point.y && crossProduct > 0) {
      windingNumber += 1;
    } else if (start.y > point.y && end.y <= point.y && crossProduct < 0) {
      windingNumber -= 1;
    }
  });
  return windingNumber !== 0;
}

/** Returns the enclosed area by the shoelace formula. The lobes of a figure eight cancel each other. */
export function getPolygonArea(polygon: Polygon): number {
  const doubledArea = polygon.reduce((sum, start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    return sum + start.x * end.y - end.x * start.y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}
