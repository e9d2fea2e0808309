import { BlendMode } from '@shopify/react-native-skia';

import { drawRoundLine } from '../marks/roundLine';
import type { Brush } from '../types';

/** A solid round line of constant width. */
export const monoline: Brush = {
  label: 'Monoline',
  spriteName: 'monoline',
  groupName: 'pens',
  defaultSize: 8,
  minSize: 1,
  maxSize: 120,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.1,
  radiusRatios: [0.5, 0.5],
  drawMarks: drawRoundLine,
};
