import type { Point, Polygon, Rect } from './types';

const CIRCLE_VERTEX_COUNT = 72;

export function createRectPolygon({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function createCirclePolygon(center: Point, radius: number): Point[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
  });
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
