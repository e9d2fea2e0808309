import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { clampValue, fitSizeInRect, getRectCenter, type Rect, type Size } from '@/engine/geometry';
import { changeLayers, drawLayer, drawLayers, type Layers } from '@/engine/layers';
import { drawImageScaled } from '@/engine/raster';

/** Fractions of `visibleRect`. The handles would cover a smaller clip, and lie offscreen on a larger one. */
const MIN_VIEW_FRACTION = 0.2;
const MAX_VIEW_FRACTION = 0.8;

/** Centers a clip in `visibleRect`, at the size at which it was copied where that is practical. */
export function getInitialClipRect(clipSize: Size, visibleRect: Rect): Rect {
  const fittedWidth = fitSizeInRect(clipSize, visibleRect).width;
  const width = clampValue(clipSize.width, MIN_VIEW_FRACTION * fittedWidth, MAX_VIEW_FRACTION * fittedWidth);
  const height = (clipSize.height * width) / clipSize.width;
  const center = getRectCenter(visibleRect);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Keeps the center of `rect` on the page, and its corner on a whole pixel so that an unscaled clip stays sharp. */
export function constrainClipRect(rect: Rect, pageSize: Size): Rect {
  return {
    ...rect,
    x: Math.round(clampValue(rect.x, -rect.width / 2, pageSize.width - rect.width / 2)),
    y: Math.round(clampValue(rect.y, -rect.height / 2, pageSize.height - rect.height / 2)),
  };
}

/** Draws the page as it will be after the paste, which shows the layers that it changes and stays under the text. */
export function drawPastePreview(canvas: SkCanvas, layers: Layers, clipImage: SkImage, rect: Rect): void {
  drawLayers(canvas, changeLayers(layers, { visibility: { fill: true, strokes: true, text: false } }));
  drawImageScaled(canvas, clipImage, rect);
  drawLayer(canvas, layers, 'text');
}
