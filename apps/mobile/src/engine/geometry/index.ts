export { getDistance, getPolygonArea, isPointInPolygon } from './point';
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
