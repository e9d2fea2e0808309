import {
  clampValue,
  createRectPolygon,
  fitSizeInRect,
  getBounds,
  getRectCenter,
  type Point,
  type Rect,
} from '@/engine/geometry';

import { rotateVector } from './vector';

/** Maps page pixels to screen points: scale, rotate by `rotation` radians, then move the page origin to (x, y). */
export type Viewport = { x: number; y: number; scale: number; rotation: number };

export function toScreenPoint(viewport: Viewport, pagePoint: Point): Point {
  const rotated = rotateVector(pagePoint, viewport.rotation);
  return { x: viewport.x + rotated.x * viewport.scale, y: viewport.y + rotated.y * viewport.scale };
}

/** Converts a displacement, which the viewport's translation does not affect. */
export function toPageVector(viewport: Viewport, screenVector: Point): Point {
  return rotateVector({ x: screenVector.x / viewport.scale, y: screenVector.y / viewport.scale }, -viewport.rotation);
}

export function toPagePoint(viewport: Viewport, screenPoint: Point): Point {
  return toPageVector(viewport, { x: screenPoint.x - viewport.x, y: screenPoint.y - viewport.y });
}

/** Returns the viewport with the given scale and rotation that shows `pagePoint` at `screenPoint`. */
export function anchorViewport(
  { scale, rotation }: Pick<Viewport, 'scale' | 'rotation'>,
  pagePoint: Point,
  screenPoint: Point,
): Viewport {
  const offset = toScreenPoint({ x: 0, y: 0, scale, rotation }, pagePoint);
  return { x: screenPoint.x - offset.x, y: screenPoint.y - offset.y, scale, rotation };
}

/** Returns the upright viewport that centers `pageRect` in `area` at the largest scale that fits. */
export function fitViewport(pageRect: Rect, area: Rect): Viewport {
  const scale = fitSizeInRect(pageRect, area).width / pageRect.width;
  return anchorViewport({ scale, rotation: 0 }, getRectCenter(pageRect), getRectCenter(area));
}

function getScreenBounds(viewport: Viewport, pageRect: Rect): Rect {
  return getBounds(createRectPolygon(pageRect).map(corner => toScreenPoint(viewport, corner)));
}

/** Pans, and zooms out if necessary, by the smallest amount that brings all of `pageRect` into `area`. */
export function revealRect(viewport: Viewport, pageRect: Rect, area: Rect): Viewport {
  const bounds = getScreenBounds(viewport, pageRect);
  const zoomFactor = Math.min(1, area.width / bounds.width, area.height / bounds.height);
  const halfWidth = (bounds.width * zoomFactor) / 2;
  const halfHeight = (bounds.height * zoomFactor) / 2;
  const center = getRectCenter(bounds);
  return anchorViewport({ scale: viewport.scale * zoomFactor, rotation: viewport.rotation }, getRectCenter(pageRect), {
    x: clampValue(center.x, area.x + halfWidth, area.x + area.width - halfWidth),
    y: clampValue(center.y, area.y + halfHeight, area.y + area.height - halfHeight),
  });
}
