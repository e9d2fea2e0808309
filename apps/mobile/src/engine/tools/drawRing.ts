import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';

import { createOutlinePaint } from './outlinePaint';

const BORDER_COLOR = '#17141F';
const BORDER_WIDTH = 1;

/** `radius` is in page pixels and `width` in screen points. */
type Ring = { center: Point; radius: number; width: number; color: string };

/** Draws a cursor ring with a dark border, so that it shows on any picture. */
export function drawRing(canvas: SkCanvas, { center, radius, width, color }: Ring, viewScale: number): void {
  withDisposables(track => {
    const borderPaint = track(createOutlinePaint(BORDER_COLOR, (width + 2 * BORDER_WIDTH) / viewScale));
    canvas.drawCircle(center.x, center.y, radius, borderPaint);
    canvas.drawCircle(center.x, center.y, radius, track(createOutlinePaint(color, width / viewScale)));
  });
}
