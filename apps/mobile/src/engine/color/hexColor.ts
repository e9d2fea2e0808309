import { z } from 'zod';

import type { Point } from '@/engine/geometry';
import { readPixels, renderImage, withDisposables, type DrawCallback } from '@/engine/raster';

export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** Formats the red, green and blue bytes in `channels` as #RRGGBB. */
export function formatHexColor(channels: ArrayLike<number>): string {
  return `#${Array.from(channels, channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns the color that `draw` leaves at the integer `point`, as #RRGGBB. Only that pixel is rendered. */
export function sampleColor(point: Point, draw: DrawCallback): string {
  const image = renderImage({ width: 1, height: 1 }, canvas => {
    canvas.translate(-point.x, -point.y);
    draw(canvas);
  });
  return withDisposables(track => formatHexColor(readPixels(track(image)).subarray(0, 3)));
}
