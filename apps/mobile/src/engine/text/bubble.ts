import { PaintStyle, Skia, StrokeJoin, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { clampValue, getRectCenter, inflateRect, interpolateValue, type Point } from '@/engine/geometry';
import { createPaint, PAPER_COLOR, withDisposables } from '@/engine/raster';

import { getTextBox, type TextItem } from './textItem';

/** Lengths in font sizes. */
const OUTLINE_WIDTH = 0.075;
const MAX_CORNER_RADIUS = 1.3;
const TAIL_HALF_WIDTH = 0.6;
/** The tail's base lies this far inside the box, where the body hides it at every angle. */
const TAIL_BASE_INSET = 0.85;

/** Text with a higher luma is not readable on white, so its bubble is dark. */
const MAX_LUMA_ON_PAPER = 0.75;
const DARK_FILL_COLOR = '#2A2238';

function getFillColor(textColor: string): string {
  const [red = 0, green = 0, blue = 0] = Skia.Color(textColor);
  return 0.299 * red + 0.587 * green + 0.114 * blue > MAX_LUMA_ON_PAPER ? DARK_FILL_COLOR : PAPER_COLOR;
}

/** The base follows the tip halfway from the center of the box, so that the tail leans toward the speaker. */
function getTailBase(item: TextItem): Point {
  const area = inflateRect(getTextBox(item), -TAIL_BASE_INSET * item.size);
  const center = getRectCenter(area);
  return {
    x: clampValue(interpolateValue(center.x, item.tail.x, 0.5), area.x, area.x + area.width),
    y: clampValue(interpolateValue(center.y, item.tail.y, 0.5), area.y, area.y + area.height),
  };
}

function createTailPath(item: TextItem): SkPath {
  const { tail: tip, size } = item;
  const base = getTailBase(item);
  const angle = Math.atan2(tip.y - base.y, tip.x - base.x);
  const side = { x: -Math.sin(angle) * TAIL_HALF_WIDTH * size, y: Math.cos(angle) * TAIL_HALF_WIDTH * size };
  // A diagonal tail curves like a comma; a horizontal or vertical one is straight.
  const bend = 0.8 * Math.sin(2 * angle);
  const middle = { x: (base.x + tip.x) / 2 + side.x * bend, y: (base.y + tip.y) / 2 + side.y * bend };
  return withDisposables(track =>
    track(Skia.PathBuilder.Make())
      .moveTo(base.x + side.x, base.y + side.y)
      .quadTo(middle.x + side.x / 2, middle.y + side.y / 2, tip.x, tip.y)
      .quadTo(middle.x - side.x / 2, middle.y - side.y / 2, base.x - side.x, base.y - side.y)
      .close()
      .build(),
  );
}

/** Draws the item's speech bubble, outlined in the text's color. */
export function drawBubble(canvas: SkCanvas, item: TextItem): void {
  const radius = Math.min(item.w / 2, item.h / 2, MAX_CORNER_RADIUS * item.size);
  const body = { rect: getTextBox(item), rx: radius, ry: radius };
  withDisposables(track => {
    const tail = track(createTailPath(item));
    const outlinePaint = track(createPaint({ color: item.color }));
    outlinePaint.setStyle(PaintStyle.Stroke);
    outlinePaint.setStrokeJoin(StrokeJoin.Round);
    // The fill covers the inner half of the outline, and with it the lines where the body and the tail overlap.
    outlinePaint.setStrokeWidth(2 * OUTLINE_WIDTH * item.size);
    for (const paint of [outlinePaint, track(createPaint({ color: getFillColor(item.color) }))]) {
      canvas.drawRRect(body, paint);
      canvas.drawPath(tail, paint);
    }
  });
}
