import { BlendMode, Skia, VertexMode, type SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';

import type { CenterlinePoint, MarkOptions, Segment } from '../types';

const SIDES = [-1, 1];

function getEdgePoint({ x, y, angle }: CenterlinePoint, offset: number): Point {
  return { x: x - offset * Math.sin(angle), y: y + offset * Math.cos(angle) };
}

/**
 * Bends the shader of `paint` along `segment`. The shader receives the arc length as x, and the position across the
 * line, from -1 to 1, as y. Edges are not antialiased, so the shader must fade out toward them.
 */
export function drawRibbon(canvas: SkCanvas, { points }: Segment, { paint, getRadius }: MarkOptions): void {
  if (points.length < 2) return;

  const positions = points.flatMap(point => SIDES.map(side => getEdgePoint(point, side * getRadius(point.pressure))));
  const textureCoordinates = points.flatMap(point => SIDES.map(side => ({ x: point.distance, y: side })));
  withDisposables(track => {
    const vertices = track(Skia.MakeVertices(VertexMode.TriangleStrip, positions, textureCoordinates));
    canvas.drawVertices(vertices, BlendMode.Src, paint);
  });
}

/** Draws a disc at `point` with the shader coordinates of `drawRibbon`, as a round cap or join. */
export function drawRibbonCap(canvas: SkCanvas, point: CenterlinePoint, { paint, getRadius }: MarkOptions): void {
  const radius = getRadius(point.pressure);
  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.rotate((point.angle * 180) / Math.PI, 0, 0);
  canvas.scale(1, radius);
  canvas.translate(-point.distance, 0);
  canvas.drawOval({ x: point.distance - radius, y: -1, width: 2 * radius, height: 2 }, paint);
  canvas.restore();
}
