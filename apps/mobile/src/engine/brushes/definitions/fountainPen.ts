import { BlendMode } from '@shopify/react-native-skia';

import { drawNibSweep } from '../marks/nib';
import type { Brush } from '../types';

/** The italic hand's 40 degrees: strokes toward the upper right are hairlines, and downstrokes are broad. */
const NIB_ANGLE = (-40 * Math.PI) / 180;
const THICKNESS_RATIO = 0.13;
const MIN_THICKNESS = 1.2;

/** A solid line from a thin angled nib. */
export const fountainPen: Brush = {
  label: 'Fountain pen',
  spriteName: 'fountainPen',
  groupName: 'pens',
  defaultSize: 18,
  minSize: 4,
  maxSize: 80,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.1,
  radiusRatios: [0.24, 0.78],
  drawMarks(canvas, segment, options) {
    drawNibSweep(canvas, segment, options, {
      angle: NIB_ANGLE,
      thickness: Math.max(MIN_THICKNESS, options.size * THICKNESS_RATIO),
    });
  },
};
