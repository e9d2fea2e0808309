import { sampleColor } from '@/engine/color';
import { clampValue, type Point } from '@/engine/geometry';
import { drawLayers, type Layers } from '@/engine/layers';
import { drawPaper, PAPER_COLOR } from '@/engine/raster';

import { drawRing } from './drawRing';
import type { BeginGesture } from './types';

/** In screen points. The color ring is wide enough to show around a fingertip. */
const COLOR_RING = { radius: 48, width: 16 };
const TARGET_RING = { radius: 4, width: 1 };

/** Shows the color under the pointer and picks it when the pointer lifts. */
export const beginEyedropper: BeginGesture = ({ document, viewScale, emitEvent }, start) => {
  let center: Point = start;
  return {
    move: sample => {
      center = sample;
    },
    end: () => emitEvent({ type: 'colorPicked', color: readPageColor(document.getLayers(), center) }),
    drawOverlay: canvas => {
      const color = readPageColor(document.getLayers(), center);
      drawRing(canvas, { center, radius: COLOR_RING.radius / viewScale, width: COLOR_RING.width, color }, viewScale);
      drawRing(
        canvas,
        { center, radius: TARGET_RING.radius / viewScale, width: TARGET_RING.width, color: PAPER_COLOR },
        viewScale,
      );
    },
  };
};

/** Returns the visible color of the page pixel nearest to `point` as #RRGGBB. */
function readPageColor(layers: Layers, point: Point): string {
  const x = clampValue(Math.floor(point.x), 0, layers.size.width - 1);
  const y = clampValue(Math.floor(point.y), 0, layers.size.height - 1);
  return sampleColor({ x, y }, canvas => {
    drawPaper(canvas);
    drawLayers(canvas, layers);
  });
}
