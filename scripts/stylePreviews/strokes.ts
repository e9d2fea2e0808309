import { ClipOp, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { drawStroke, type Stroke } from '@/engine/brushes';
import { createPaint } from '@/engine/raster';

import { SCENE_SIZE } from './scene';

const SAMPLE_SPACING = 2;
const DEFAULT_PRESSURE = 0.7;

type Pen = Pick<Stroke, 'brush' | 'color' | 'size'> & { opacity?: number; pressure?: number };
type Hatching = { spacing: number; angleDegrees: number };

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) throw new Error(`svgPath is invalid: ${svgPath}`);
  return path;
}

/** The pressure varies sinusoidally along `positions`. */
function drawLine(canvas: SkCanvas, positions: { x: number; y: number }[], pen: Pen): void {
  const { pressure = DEFAULT_PRESSURE, opacity = 1, ...style } = pen;
  const seed = Math.round(positions.reduce((sum, { x, y }) => sum + x + y, 0));
  const points: Stroke['points'] = positions.map(({ x, y }, index) => [
    x,
    y,
    pressure * (0.72 + 0.28 * Math.sin(seed + index / 9)),
  ]);
  drawStroke(canvas, { ...style, opacity, seed, points });
}

export function tracePaths(canvas: SkCanvas, svgPaths: string[], pen: Pen): void {
  for (const svgPath of svgPaths) {
    const contour = Skia.ContourMeasureIter(parsePath(svgPath), false, 1).next();
    if (contour === null) continue;
    const length = Math.ceil(contour.length() / SAMPLE_SPACING) + 1;
    const positions = Array.from({ length }, (_, index) => contour.getPosTan(index * SAMPLE_SPACING)[0]);
    drawLine(canvas, positions, pen);
  }
}

/** Returns the parallel lines that cross `path`, each as its runs of samples inside the path. */
function listHatchLines(path: SkPath, { spacing, angleDegrees }: Hatching): { x: number; y: number }[][] {
  const [cosine, sine] = [Math.cos((angleDegrees * Math.PI) / 180), Math.sin((angleDegrees * Math.PI) / 180)];
  const extent = SCENE_SIZE.width + SCENE_SIZE.height;
  const lines = [];
  for (let offset = -extent; offset < extent; offset += spacing) {
    let line = [];
    for (let distance = -extent; distance < extent; distance += SAMPLE_SPACING) {
      const position = { x: distance * cosine - offset * sine, y: distance * sine + offset * cosine };
      if (path.contains(position.x, position.y)) {
        line.push(position);
      } else if (line.length > 0) {
        lines.push(line);
        line = [];
      }
    }
  }
  return lines;
}

export function hatchPaths(canvas: SkCanvas, svgPaths: string[], pen: Pen, hatching: Hatching): void {
  const lines = svgPaths.flatMap(svgPath => listHatchLines(parsePath(svgPath), hatching));
  lines.forEach(line => drawLine(canvas, line, pen));
}

/** Covers `svgPath` with one back-and-forth watercolor stroke. */
export function washPath(canvas: SkCanvas, svgPath: string, color: string, size: number): void {
  const lines = listHatchLines(parsePath(svgPath), { spacing: 0.4 * size, angleDegrees: -3 });
  const positions = lines.flatMap((line, index) => (index % 2 === 0 ? line : line.reverse()));
  drawLine(canvas, positions, { brush: 'watercolor', color, size, pressure: 0.5 });
}

export function fillPaths(canvas: SkCanvas, svgPaths: string[], color: string): void {
  svgPaths.forEach(svgPath => canvas.drawPath(parsePath(svgPath), createPaint({ color })));
}

export function drawOutsidePaths(canvas: SkCanvas, svgPaths: string[], draw: () => void): void {
  canvas.save();
  svgPaths.forEach(svgPath => canvas.clipPath(parsePath(svgPath), ClipOp.Difference, true));
  draw();
  canvas.restore();
}

/** Fills `svgPath` with halftone dots whose radius depends on their y coordinate. */
export function drawScreentone(canvas: SkCanvas, svgPath: string, getRadius: (y: number) => number): void {
  const spacing = 10;
  const paint = createPaint({ color: 'black' });
  canvas.save();
  canvas.clipPath(parsePath(svgPath), ClipOp.Intersect, true);
  for (let y = 0; y <= SCENE_SIZE.height; y += spacing / 2) {
    for (let x = y % spacing; x <= SCENE_SIZE.width; x += spacing) {
      canvas.drawCircle(x, y, Math.max(0, getRadius(y)), paint);
    }
  }
  canvas.restore();
}
