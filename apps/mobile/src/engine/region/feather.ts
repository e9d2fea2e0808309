import { BlendMode, ClipOp, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import type { Polygon } from '@/engine/geometry';
import { createPaint, createPolygonPath, withDisposables } from '@/engine/raster';

/** Keeps a pixel that is centered on the lasso outside it. */
const MIN_INSET = 0.25;
/** The distances from the lasso at which the mask steps up. */
const FEATHER_INSETS = [MIN_INSET, 1, 2, 3, 4];
const DIRECTION_COUNT = 8;

/** Clips to the points that stay inside `path` when it moves by `inset` in any direction. */
function clipToInsetPath(canvas: SkCanvas, path: SkPath, inset: number): void {
  for (let directionIndex = 0; directionIndex < DIRECTION_COUNT; directionIndex++) {
    const angle = (2 * Math.PI * directionIndex) / DIRECTION_COUNT;
    const [offsetX, offsetY] = [inset * Math.cos(angle), inset * Math.sin(angle)];
    canvas.translate(offsetX, offsetY);
    canvas.clipPath(path, ClipOp.Intersect, false);
    canvas.translate(-offsetX, -offsetY);
  }
}

/** Clips to the pixels whose centers lie strictly inside `lasso`. */
export function clipToLasso(canvas: SkCanvas, lasso: Polygon): void {
  withDisposables(track => clipToInsetPath(canvas, track(createPolygonPath(lasso)), MIN_INSET));
}

/** Draws a mask whose alpha is exactly 0 on and outside `lasso` and rises to 1 over the first 4 px inside it. */
export function drawFeatheredMask(canvas: SkCanvas, lasso: Polygon): void {
  withDisposables(track => {
    const path = track(createPolygonPath(lasso));
    canvas.save();
    FEATHER_INSETS.forEach((inset, index) => {
      clipToInsetPath(canvas, path, inset);
      const opacity = (index + 1) / FEATHER_INSETS.length;
      canvas.drawPaint(track(createPaint({ opacity, blendMode: BlendMode.Src })));
    });
    canvas.restore();
  });
}
