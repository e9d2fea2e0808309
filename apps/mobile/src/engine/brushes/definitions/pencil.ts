import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/** Graphite on the paper's fine grain. Pressure mostly darkens the line, and widens it a little. */
export const pencil: Brush = {
  label: 'Pencil',
  spriteName: 'pencil',
  defaultSize: 7,
  minSize: 3,
  maxSize: 60,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.22,
  radiusRatios: [0.5, 0.85],
  drawMarks(canvas, segment, options) {
    drawDabs(canvas, segment, options, pressure => interpolateValue(0.11, 0.55, pressure ** 1.5));
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float paperHeight = dot(paper.eval(position).rg, float2(0.8, 0.2));
      // A light deposit reaches only the peaks of the grain; a heavy one also fills the valleys.
      float grain = smoothstep(-0.28, 0.34, paperHeight - mix(0.82, 0.26, mark.a));
      return float4(color, 1) * mix(0.3 * mark.a, 0.96 * sqrt(mark.a), grain);
    }
  `,
};
