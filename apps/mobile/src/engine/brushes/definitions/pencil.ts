import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/** Graphite on the paper's fine grain. Pressure mostly darkens the line, and widens it a little. */
export const pencil: Brush = {
  label: 'Pencil',
  defaultSize: 7,
  minSize: 2,
  maxSize: 60,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.22,
  maxRadiusRatio: 0.85,
  drawMarks(canvas, segment, { size, paint }) {
    drawDabs(canvas, segment, paint, ({ pressure }) => ({
      radius: size * interpolateValue(0.5, 0.85, pressure),
      flow: interpolateValue(0.09, 0.42, pressure ** 1.5),
    }));
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float paperHeight = dot(paper.eval(position).rg, float2(0.8, 0.2));
      // A light deposit reaches only the peaks of the grain; a heavy one also fills the valleys.
      float grain = smoothstep(-0.25, 0.3, paperHeight - mix(0.85, 0.2, mark.a));
      return float4(color, 1) * mix(0.22 * mark.a, 0.96 * sqrt(mark.a), grain);
    }
  `,
};
