import {
  createRect,
  getBounds,
  intersectRects,
  isPointInPolygon,
  type Polygon,
  type Rect,
  type Size,
} from '@/engine/geometry';

const MIN_LASSO_SIDE = 16;
/** Rejects a diagonal swipe, whose bounding box is large although it encloses nothing. */
const MIN_LASSO_AREA = MIN_LASSO_SIDE ** 2 / 2;
const AREA_SAMPLE_COUNT = 128;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Samples a Fibonacci lattice. Unlike the shoelace formula, this counts both lobes of a figure eight. */
function estimateEnclosedArea(lasso: Polygon, bounds: Rect): number {
  const samples = Array.from({ length: AREA_SAMPLE_COUNT }, (_, index) => ({
    x: bounds.x + (bounds.width * (index + 0.5)) / AREA_SAMPLE_COUNT,
    y: bounds.y + bounds.height * (((index + 0.5) * GOLDEN_RATIO) % 1),
  }));
  const enclosedCount = samples.filter(sample => isPointInPolygon(sample, lasso)).length;
  return (bounds.width * bounds.height * enclosedCount) / AREA_SAMPLE_COUNT;
}

/** Only the part of `lasso` that lies on the page counts. */
export function isLassoLargeEnough(lasso: Polygon, pageSize: Size): boolean {
  const bounds = intersectRects(getBounds(lasso), createRect(pageSize));
  return (
    bounds !== null &&
    Math.min(bounds.width, bounds.height) >= MIN_LASSO_SIDE &&
    estimateEnclosedArea(lasso, bounds) >= MIN_LASSO_AREA
  );
}
