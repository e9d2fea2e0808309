import { PaintStyle, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';

import { createPaint } from '@/engine/raster';

/** Creates a paint that strokes shapes, which the caller disposes. */
export function createOutlinePaint(color: string, width: number): SkPaint {
  const paint = createPaint({ color });
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}
