import type { Point, Rect, Size } from './types';

/** Returns the rect of `size` at the origin. */
export function createRect(size: Size): Rect {
  return { x: 0, y: 0, width: size.width, height: size.height };
}

function createRectFromEdges(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the smallest rect that contains `points`, or an empty rect at the origin when there are none. */
export function getBounds(points: readonly Point[]): Rect {
  const first = points[0] ?? { x: 0, y: 0 };
  let [left, top, right, bottom] = [first.x, first.y, first.x, first.y];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return createRectFromEdges(left, top, right, bottom);
}

export function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** The left and top edges are inside; the right and bottom edges are not. */
export function isPointInRect(point: Point, rect: Rect): boolean {
  return point.x >= rect.x && point.x < rect.x + rect.width && point.y >= rect.y && point.y < rect.y + rect.height;
}

/** Moves every edge outward by `margin`. */
export function inflateRect(rect: Rect, margin: number): Rect {
  return { x: rect.x - margin, y: rect.y - margin, width: rect.width + 2 * margin, height: rect.height + 2 * margin };
}

/** Returns the smallest rect with integer edges that contains `rect`. */
export function roundRectOutward(rect: Rect): Rect {
  return createRectFromEdges(
    Math.floor(rect.x),
    Math.floor(rect.y),
    Math.ceil(rect.x + rect.width),
    Math.ceil(rect.y + rect.height),
  );
}

/** Returns null when the rects share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const intersection = createRectFromEdges(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
  return intersection.width > 0 && intersection.height > 0 ? intersection : null;
}

export function uniteRects(first: Rect, second: Rect): Rect {
  return createRectFromEdges(
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x + first.width, second.x + second.width),
    Math.max(first.y + first.height, second.y + second.height),
  );
}

/** Returns the whole pixels of the page that `rect` touches, or null when it touches none. */
export function getPixelBounds(rect: Rect, pageSize: Size): Rect | null {
  return intersectRects(roundRectOutward(rect), createRect(pageSize));
}

/** Returns the largest rect with the aspect ratio of `size` that is centered in `container`. */
export function fitSizeInRect(size: Size, container: Rect): Rect {
  const scale = Math.min(container.width / size.width, container.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  const center = getRectCenter(container);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Multiplies both sides by `scale` and rounds them to whole pixels, at least 1. */
export function scaleSize(size: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

/** Scales `size` down, never up, until its long side is at most `maxSideLength`. */
export function limitSize(size: Size, maxSideLength: number): Size {
  return scaleSize(size, Math.min(1, maxSideLength / Math.max(size.width, size.height)));
}
