import { BlendMode, Skia, VertexMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';

import type { CenterlinePoint, Segment } from '../types';

type Vertex = { position: Point; textureCoordinate: Point };

/** `along` and `across` are offsets from `point` in units of `radius`, relative to the direction of travel. */
function createVertex(point: CenterlinePoint, radius: number, along: number, across: number): Vertex {
  const [cosine, sine] = [Math.cos(point.angle), Math.sin(point.angle)];
  return {
    position: {
      x: point.x + radius * (along * cosine - across * sine),
      y: point.y + radius * (along * sine + across * cosine),
    },
    textureCoordinate: { x: point.distance + radius * along, y: across },
  };
}

function drawMesh(canvas: SkCanvas, mode: VertexMode, vertices: Vertex[], paint: SkPaint): void {
  const positions = vertices.map(vertex => vertex.position);
  const textureCoordinates = vertices.map(vertex => vertex.textureCoordinate);
  withDisposables(track =>
    canvas.drawVertices(track(Skia.MakeVertices(mode, positions, textureCoordinates)), BlendMode.Src, paint),
  );
}

/**
 * Bends the shader of `paint` along `segment`. The shader receives the arc length as x, and the position across the
 * line, from -1 to 1, as y. Edges are not antialiased, so the shader must fade out toward them.
 */
export function drawRibbon(
  canvas: SkCanvas,
  { points }: Segment,
  paint: SkPaint,
  getRadius: (point: CenterlinePoint) => number,
): void {
  const vertices = points.flatMap(point => [-1, 1].map(across => createVertex(point, getRadius(point), 0, across)));
  if (points.length > 1) drawMesh(canvas, VertexMode.TriangleStrip, vertices, paint);
}
