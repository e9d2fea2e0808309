import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawNibSweep } from '../marks/nib';
import type { Brush } from '../types';

/** The italic hand's 40 degrees: strokes toward the upper right are hairlines, and downstrokes are broad. */
const NIB_ANGLE = (-40 * Math.PI) / 180;
const THICKNESS_RATIO = 0.13;
const MIN_THICKNESS = 1.2;

/** A solid line from a thin angled nib. */
export const fountainPen: Brush = {
  label: 'Fountain pen',
  defaultSize: 18,
  minSize: 4,
  maxSize: 80,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.1,
  maxRadiusRatio: 0.8,
  drawMarks(canvas, segment, { size, paint }) {
    drawNibSweep(canvas, segment, paint, {
      angle: NIB_ANGLE,
      thickness: Math.max(MIN_THICKNESS, size * THICKNESS_RATIO),
      getLength: pressure => size * interpolateValue(0.45, 1.55, pressure),
    });
  },
};
