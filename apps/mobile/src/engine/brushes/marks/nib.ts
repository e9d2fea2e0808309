import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';

import type { MarkOptions, Segment } from '../types';

/** A rectangular tip that keeps its orientation, so the line's width depends on the direction of travel. */
type Nib = {
  /** Direction of the long side, in radians clockwise from the x axis. */
  angle: number;
  thickness: number;
};

type NibPosition = Point & { halfLength: number };

/** Returns the clockwise hexagon that `nib` covers on its way from `start` to `end`. */
function getSweptPolygon(nib: Nib, start: NibPosition, end: NibPosition): Point[] {
  const [cosine, sine] = [Math.cos(nib.angle), Math.sin(nib.angle)];
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  // With these signs, corner (1, 1) of the nib leads and corner (-1, -1) trails.
  const lengthSign = deltaX * cosine + deltaY * sine < 0 ? -1 : 1;
  const thicknessSign = deltaY * cosine - deltaX * sine < 0 ? -1 : 1;

  function getCorner({ x, y, halfLength }: NibPosition, lengthSide: number, thicknessSide: number): Point {
    const along = lengthSide * lengthSign * halfLength;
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

/** Fills the area that `nib` covers along `segment`. The nib's corners lie on the brush's radius. */
export function drawNibSweep(canvas: SkCanvas, { points }: Segment, { paint, getRadius }: MarkOptions, nib: Nib): void {
  const positions = points.map(({ x, y, pressure }) => ({
    x,
    y,
    halfLength: Math.sqrt(Math.max(0, getRadius(pressure) ** 2 - (nib.thickness / 2) ** 2)),
  }));
  withDisposables(track => {
    const pathBuilder = track(Skia.PathBuilder.Make());
    positions.forEach((position, index) =>
      pathBuilder.addPoly(getSweptPolygon(nib, positions[index - 1] ?? position, position), true),
    );
    canvas.drawPath(track(pathBuilder.build()), paint);
  });
}
