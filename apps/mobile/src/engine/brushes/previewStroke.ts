import { interpolateValue, type Size } from '@/engine/geometry';

import type { Stroke, StrokeStyle } from './stroke';
import { getMarkRadius } from './strokeGeometry';
import type { StrokePoint } from './types';

const POINT_COUNT = 49;
const SEED = 7;
const MIN_PRESSURE = 0.1;
const MAX_PRESSURE = 0.85;

/** Creates an S-curve that fills `area` and is pressed hardest in the middle, as a sample of `style`. */
export function createPreviewStroke(style: StrokeStyle, area: Size): Stroke {
  const margin = Math.min(area.height / 2, getMarkRadius(style, 0.5) + area.height / 10);
  const amplitude = area.height / 2 - margin;
  const points = Array.from({ length: POINT_COUNT }, (_, index): StrokePoint => {
    const fraction = index / (POINT_COUNT - 1);
    return [
      interpolateValue(margin, area.width - margin, fraction),
      area.height / 2 - amplitude * Math.sin(2 * Math.PI * fraction),
      interpolateValue(MIN_PRESSURE, MAX_PRESSURE, Math.sin(Math.PI * fraction)),
    ];
  });
  return { ...style, seed: SEED, points };
}
