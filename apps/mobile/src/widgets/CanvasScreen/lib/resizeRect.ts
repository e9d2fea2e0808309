import { getRectCenter, uniteRects, type Point, type Rect, type Size } from '@/engine/geometry';

export type ResizeMode = 'proportional' | 'width';
export type ResizeRule = { resizeMode: ResizeMode; minWidth: number };

/** Returns the point of `rect` in `direction` from its center: (-1, -1) is the top left and (1, 0) the right edge. */
export function getHandlePoint(rect: Rect, direction: Point): Point {
  const center = getRectCenter(rect);
  return { x: center.x + (direction.x * rect.width) / 2, y: center.y + (direction.y * rect.height) / 2 };
}

/** Scales `rect` by `factor` while the point opposite to `direction` stays where it is. */
export function scaleRect(rect: Rect, factor: number, direction: Point, { resizeMode, minWidth }: ResizeRule): Rect {
  const width = Math.max(Math.min(minWidth, rect.width), rect.width * factor);
  const height = resizeMode === 'width' ? rect.height : (rect.height * width) / rect.width;
  return {
    x: rect.x - ((1 - direction.x) * (width - rect.width)) / 2,
    y: rect.y - ((1 - direction.y) * (height - rect.height)) / 2,
    width,
    height,
  };
}

/** Moves the handle in `direction` by the part of `offset` that points away from the opposite handle. */
export function resizeRect(rect: Rect, direction: Point, offset: Point, rule: ResizeRule): Rect {
  const axis = { x: direction.x * rect.width, y: direction.y * rect.height };
  const factor = 1 + (offset.x * axis.x + offset.y * axis.y) / (axis.x ** 2 + axis.y ** 2);
  return scaleRect(rect, factor, direction, rule);
}

/** Enlarges `rect` about its center until it is at least `minSize`. */
export function growRect(rect: Rect, minSize: Size): Rect {
  const center = getRectCenter(rect);
  return uniteRects(rect, { x: center.x - minSize.width / 2, y: center.y - minSize.height / 2, ...minSize });
}

export function translateByOffset<Shape extends Point>(shape: Shape, offset: Point): Shape {
  return { ...shape, x: shape.x + offset.x, y: shape.y + offset.y };
}
