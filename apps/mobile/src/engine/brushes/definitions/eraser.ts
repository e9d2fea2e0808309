import { BlendMode } from '@shopify/react-native-skia';

import { drawRoundLine } from '../marks/roundLine';
import type { Brush } from '../types';

/** Clears the layer. Its width ignores pressure and speed, so that what it removes is predictable. */
export const eraser: Brush = {
  label: 'Eraser',
  spriteName: 'eraser',
  defaultSize: 48,
  minSize: 4,
  maxSize: 300,
  defaultOpacity: 1,
  blendMode: BlendMode.DstOut,
  spacingRatio: 0.05,
  radiusRatios: [0.5, 0.5],
  drawMarks: drawRoundLine,
};
