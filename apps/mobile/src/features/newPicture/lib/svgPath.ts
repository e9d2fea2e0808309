import { getMidpoint, type Point } from '@/engine/geometry';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatMidpoint(first: Point, second: Point): string {
  return formatPoint(getMidpoint(first, second));
}

/** Returns an SVG path of quadratic curves between the midpoints of `points`, which hides the corners of touch input. */
export function createSmoothPath(points: readonly Point[], isClosed: boolean): string {
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (firstPoint === undefined || lastPoint === undefined) return '';
  const [pointBeforeFirst, pointAfterLast] = isClosed ? [lastPoint, firstPoint] : [firstPoint, lastPoint];
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${formatMidpoint(point, points[index + 1] ?? pointAfterLast)}`,
  );
  return `M${formatMidpoint(pointBeforeFirst, firstPoint)}${curves.join('')}${isClosed ? 'Z' : ''}`;
}
