export { getDistance, getMidpoint } from './point';
export { createCirclePolygon, createRectPolygon, getPolygonArea, isPointInPolygon } from './polygon';
export {
  createRect,
  fitSizeInRect,
  getBounds,
  getPixelBounds,
  getRectCenter,
  inflateRect,
  intersectRects,
  isPointInRect,
  limitSize,
  roundRectOutward,
  scaleSize,
  uniteRects,
} from './rect';
export { clampValue, interpolateValue } from './scalar';
export type { Point, Polygon, Rect, Size } from './types';
