import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { createPaint, withDisposables } from '@/engine/raster';

import { RULER_THICKNESS, type Ruler } from './ruler';

const BODY_COLOR = '#332C47D9';
const TICK_COLOR = '#F6F1FF';
/** Lengths in screen points. */
const TICK_SPACING = 8;
const TICK_WIDTH = 1;

function getTickLength(tickIndex: number): number {
  if (tickIndex % 10 === 0) return 14;
  return tickIndex % 5 === 0 ? 10 : 6;
}

/** Draws the ruler across `stage`, on a canvas in window coordinates. */
export function drawRuler(canvas: SkCanvas, ruler: Ruler, stage: Rect): void {
  const halfLength = Math.hypot(stage.width, stage.height);
  const halfThickness = RULER_THICKNESS / 2;
  const maxTickIndex = Math.ceil(halfLength / TICK_SPACING);
  canvas.save();
  canvas.clipRect(stage, ClipOp.Intersect, false);
  canvas.translate(stage.x + ruler.center.x, stage.y + ruler.center.y);
  canvas.rotate((ruler.angle * 180) / Math.PI, 0, 0);
  withDisposables(track => {
    const body = { x: -halfLength, y: -halfThickness, width: 2 * halfLength, height: RULER_THICKNESS };
    canvas.drawRect(body, track(createPaint({ color: BODY_COLOR })));
    const tickPaint = track(createPaint({ color: TICK_COLOR }));
    for (let tickIndex = -maxTickIndex; tickIndex <= maxTickIndex; tickIndex += 1) {
      const tick = {
        x: tickIndex * TICK_SPACING - TICK_WIDTH / 2,
        width: TICK_WIDTH,
        height: getTickLength(tickIndex),
      };
      canvas.drawRect({ ...tick, y: -halfThickness }, tickPaint);
      canvas.drawRect({ ...tick, y: halfThickness - tick.height }, tickPaint);
    }
  });
  canvas.restore();
}
