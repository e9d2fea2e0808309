import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { clampValue } from '@/engine/geometry';
import { createAlphaImage } from '@/engine/raster';

import type { CenterlinePoint, MarkOptions, Segment } from '../types';

/** Large enough for nearest sampling, which is much cheaper than linear sampling on a CPU surface. */
const SPRITE_RADIUS = 64;
const SPRITE_RECT = { x: 0, y: 0, width: 2 * SPRITE_RADIUS, height: 2 * SPRITE_RADIUS };
/** The outer fraction of the radius over which a dab fades out. */
const SOFTNESS = 0.65;
/** A tap stands for this many dabs, about as many as overlap at a point of a line. */
const TAP_DAB_COUNT = 5;

let sprite: SkImage | undefined;

function createSprite(): SkImage {
  const { width, height } = SPRITE_RECT;
  const alphas = Uint8Array.from({ length: width * height }, (_, index) => {
    const distance = Math.hypot((index % width) + 0.5 - SPRITE_RADIUS, Math.floor(index / width) + 0.5 - SPRITE_RADIUS);
    const depth = clampValue((1 - distance / SPRITE_RADIUS) / SOFTNESS, 0, 1);
    return Math.round(255 * depth * depth * (3 - 2 * depth));
  });
  return createAlphaImage(alphas, SPRITE_RECT);
}

/**
 * Returns the points of `segment` that take a dab. It leaves out the point shared with the previous segment, and
 * repeats the points of a very short stroke so that it is as dense as a line.
 */
export function listDabPoints({ points, isLast }: Segment): readonly CenterlinePoint[] {
  const isFirst = points[0]?.distance === 0;
  if (!isFirst) return points.slice(1);

  const repeatCount = isLast ? Math.ceil(TAP_DAB_COUNT / points.length) : 1;
  return points.flatMap(point => Array<CenterlinePoint>(repeatCount).fill(point));
}

/**
 * Draws a soft round dab at each point. `getFlow` returns the alpha at a dab's center. Overlapping dabs accumulate,
 * most of all on the centerline.
 */
export function drawDabs(
  canvas: SkCanvas,
  segment: Segment,
  { paint, getRadius }: MarkOptions,
  getFlow: (pressure: number) => number,
): void {
  sprite ??= createSprite();
  paint.setAntiAlias(false);
  for (const { x, y, pressure } of listDabPoints(segment)) {
    const radius = getRadius(pressure);
    const destination = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    paint.setAlphaf(getFlow(pressure));
    canvas.drawImageRectOptions(sprite, SPRITE_RECT, destination, FilterMode.Nearest, MipmapMode.None, paint);
  }
}
