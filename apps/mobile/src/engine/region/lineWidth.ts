import type { SkImage } from '@shopify/react-native-skia';

import { findOpaqueRuns, MIN_BOUNDARY_ALPHA } from '@/engine/fill';
import type { Point, Rect, Size } from '@/engine/geometry';
import { BYTES_PER_PIXEL, readPixels } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

type Bitmap = Size & { rgba: Uint8Array };

/** Above the invisible borders that line separation leaves around shapes without an outline. */
const MIN_LINE_ALPHA = MIN_BOUNDARY_ALPHA + 1;
/** Anything wider is a painted area. */
const MAX_LINE_WIDTH = 64;
const SCANNED_ROW_COUNT = 128;
const MAX_SAMPLE_COUNT = 200;
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];

/** Returns the centers of the lines that evenly spaced rows cross. */
async function sampleLinePixels({ rgba, width, height }: Bitmap, slicer: TimeSlicer): Promise<Point[]> {
  const points: Point[] = [];
  const bytesPerRow = width * BYTES_PER_PIXEL;
  for (let y = 0; y < height; y += Math.ceil(height / SCANNED_ROW_COUNT)) {
    const runs = findOpaqueRuns(rgba.subarray(y * bytesPerRow, (y + 1) * bytesPerRow), width, MIN_LINE_ALPHA);
    runs.forEach(({ left, right }) => points.push({ x: Math.floor((left + right) / 2), y }));
    await slicer.yieldIfExpired();
  }
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  return points.filter((_, index) => index % stride === 0);
}

/** Returns the length of ink through `center` along `direction`. A partly covered pixel counts in part. */
function measureChord({ rgba, width, height }: Bitmap, center: Point, direction: Point): number {
  const alphas: number[] = [];
  for (const sign of [1, -1]) {
    for (let step = sign === 1 ? 0 : 1; step <= MAX_LINE_WIDTH; step++) {
      const x = center.x + sign * step * direction.x;
      const y = center.y + sign * step * direction.y;
      const alpha = x >= 0 && x < width && y >= 0 && y < height ? rgba[(y * width + x) * BYTES_PER_PIXEL + 3]! : 0;
      if (alpha < MIN_LINE_ALPHA / 4) break;
      alphas.push(alpha);
    }
  }
  const coverage = alphas.reduce((sum, alpha) => sum + alpha, 0) / Math.max(...alphas);
  return coverage * Math.hypot(direction.x, direction.y);
}

/** Returns the median width of the lines in `area` of `strokes`, in whole pixels, or null when it has none. */
export async function measureLineWidth(strokes: SkImage, area: Rect): Promise<number | null> {
  const slicer = new TimeSlicer();
  const bitmap = { width: area.width, height: area.height, rgba: readPixels(strokes, area) };
  const widths: number[] = [];
  for (const center of await sampleLinePixels(bitmap, slicer)) {
    const width = Math.min(...DIRECTIONS.map(direction => measureChord(bitmap, center, direction)));
    if (width <= MAX_LINE_WIDTH) widths.push(width);
    await slicer.yieldIfExpired();
  }
  widths.sort((first, second) => first - second);
  const medianWidth = widths[Math.floor(widths.length / 2)];
  return medianWidth === undefined ? null : Math.round(medianWidth);
}
