import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';

import type { CenterlinePoint, Segment } from '../types';

/** A rectangular tip that keeps its orientation, so the line's width depends on the direction of travel. */
type Nib = {
  /** Direction of the long side, in radians clockwise from the x axis. */
  angle: number;
  thickness: number;
  getLength(pressure: number): number;
};

/** Returns the clockwise hexagon that `nib` covers on its way from `start` to `end`. */
function getSweptPolygon(nib: Nib, start: CenterlinePoint, end: CenterlinePoint): Point[] {
  const [cosine, sine] = [Math.cos(nib.angle), Math.sin(nib.angle)];
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  // With these signs, corner (1, 1) of the nib leads and corner (-1, -1) trails.
  const lengthSign = deltaX * cosine + deltaY * sine < 0 ? -1 : 1;
  const thicknessSign = deltaY * cosine - deltaX * sine < 0 ? -1 : 1;

  function getCorner({ x, y, pressure }: CenterlinePoint, lengthSide: number, thicknessSide: number): Point {
    const along = (lengthSide * lengthSign * nib.getLength(pressure)) / 2;
    const across = (thicknessSide * thicknessSign * nib.thickness) / 2;
    return { x: x + along * cosine - across * sine, y: y + along * sine + across * cosine };
  }

  const polygon = [
    getCorner(start, -1, 1),
    getCorner(start, -1, -1),
    getCorner(start, 1, -1),
    getCorner(end, 1, -1),
    getCorner(end, 1, 1),
    getCorner(end, -1, 1),
  ];
  return lengthSign === thicknessSign ? polygon : polygon.reverse();
}

/** Fills the area that `nib` covers along `segment`. */
export function drawNibSweep(canvas: SkCanvas, { points }: Segment, paint: SkPaint, nib: Nib): void {
  withDisposables(track => {
    const pathBuilder = track(Skia.PathBuilder.Make());
    points.forEach((point, index) =>
      pathBuilder.addPoly(getSweptPolygon(nib, points[index - 1] ?? point, point), true),
    );
    canvas.drawPath(track(pathBuilder.build()), paint);
  });
}
