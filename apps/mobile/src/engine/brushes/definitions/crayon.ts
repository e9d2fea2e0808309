import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/** Opaque wax that skips the valleys of the paper's coarse grain. Pressure closes the gaps. */
export const crayon: Brush = {
  label: 'Crayon',
  spriteName: 'crayon',
  defaultSize: 24,
  minSize: 8,
  maxSize: 120,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.18,
  radiusRatios: [0.45, 0.8],
  drawMarks(canvas, segment, options) {
    drawDabs(canvas, segment, options, pressure => interpolateValue(0.15, 0.6, pressure ** 1.2));
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float3 grain = paper.eval(position).rgb;
      float paperHeight = dot(grain, float3(0.42, 0.48, 0.1));
      float waxDepth = paperHeight - mix(0.7, 0.24, mark.a);
      float coverage = smoothstep(-0.1, 0.05, waxDepth) * smoothstep(0.1, 0.22, mark.a);
      // Thin wax lets the paper through, and thick wax is a shade darker than the crayon.
      float opacity = mix(0.72, 1, smoothstep(0, 0.2, waxDepth));
      float brightness = mix(1, 0.88, smoothstep(0.15, 0.5, waxDepth));
      return float4(color * brightness, 1) * coverage * opacity;
    }
  `,
};
