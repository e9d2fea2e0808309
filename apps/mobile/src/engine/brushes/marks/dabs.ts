import { FilterMode, MipmapMode, type SkCanvas, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import { compileShader, createPaint, renderImage, withDisposables } from '@/engine/raster';

import type { CenterlinePoint, Segment } from '../types';

/** A soft round mark. `flow` is its alpha at the center. */
type Dab = { radius: number; flow: number };

const SPRITE_RECT = { x: 0, y: 0, width: 64, height: 64 };
/** A smaller dab could fall between pixel centers. */
const MIN_RADIUS = 1;
/** A tap stands for this many dabs, about as many as overlap at a point of a line. */
const TAP_DAB_COUNT = 4;

const SPRITE_SHADER = `
  uniform float radius;

  half4 main(float2 position) {
    return half4(1 - smoothstep(0.35, 1, length(position - radius) / radius));
  }
`;

let sprite: SkImage | undefined;

function renderSprite(): SkImage {
  return withDisposables(track => {
    const shader = track(compileShader(SPRITE_SHADER).makeShader([SPRITE_RECT.width / 2]));
    return renderImage(SPRITE_RECT, canvas => canvas.drawPaint(track(createPaint({ shader }))));
  });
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

/** Draws one dab per point. Overlapping dabs accumulate, most of all on the centerline. */
export function drawDabs(
  canvas: SkCanvas,
  segment: Segment,
  paint: SkPaint,
  getDab: (point: CenterlinePoint) => Dab,
): void {
  sprite ??= renderSprite();
  paint.setAntiAlias(false);
  for (const point of listDabPoints(segment)) {
    const dab = getDab(point);
    const radius = Math.max(MIN_RADIUS, dab.radius);
    const destination = { x: point.x - radius, y: point.y - radius, width: 2 * radius, height: 2 * radius };
    paint.setAlphaf(dab.flow);
    canvas.drawImageRectOptions(sprite, SPRITE_RECT, destination, FilterMode.Linear, MipmapMode.None, paint);
  }
}
