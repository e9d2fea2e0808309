import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { getDistance, type Point } from '@/engine/geometry';
import { withDisposables } from '@/engine/raster';
import { isLassoLargeEnough } from '@/engine/region';

import { createOutlinePaint } from './outlinePaint';
import type { BeginGesture } from './types';

/** Lengths in screen points. */
export const LASSO_STYLE = { color: '#FF5C8A', gapColor: '#FFFFFF', width: 4, dashLength: 10, gapLength: 6 } as const;
const MIN_POINT_SPACING = 2;

/** A drag replaces the selection and a tap clears it. A cancelled gesture does not change it. */
export const beginLasso: BeginGesture = ({ document, viewScale, emitEvent }, start) => {
  let lastPoint: Point = { x: start.x, y: start.y };
  const points = [lastPoint];
  return {
    move: ({ x, y }) => {
      if (getDistance(lastPoint, { x, y }) * viewScale < MIN_POINT_SPACING) return;
      lastPoint = { x, y };
      points.push(lastPoint);
    },
    end: ({ isTap }) => {
      const isValid = !isTap && isLassoLargeEnough(points, document.getLayers().size);
      emitEvent({ type: 'selectionChanged', selection: isValid ? points : null });
      // A tiny loop stays within the tap slop, but a real tap has fewer points than a polygon.
      if (!isValid && points.length >= 3) emitEvent({ type: 'selectionTooSmall' });
    },
    drawOverlay: canvas => drawDashedLine(canvas, points, viewScale),
  };
};

function drawDashedLine(canvas: SkCanvas, points: Point[], viewScale: number): void {
  const { color, gapColor, width, dashLength, gapLength } = LASSO_STYLE;
  withDisposables(track => {
    const path = track(track(Skia.PathBuilder.Make()).addPoly(points, false).build());
    canvas.drawPath(path, track(createOutlinePaint(gapColor, width / viewScale)));
    const dashPaint = track(createOutlinePaint(color, width / viewScale));
    dashPaint.setPathEffect(track(Skia.PathEffect.MakeDash([dashLength / viewScale, gapLength / viewScale], 0)));
    canvas.drawPath(path, dashPaint);
  });
}
