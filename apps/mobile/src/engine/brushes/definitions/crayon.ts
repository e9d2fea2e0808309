import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/** Opaque wax that skips the valleys of the paper's coarse grain. Pressure closes the gaps. */
export const crayon: Brush = {
  label: 'Crayon',
  defaultSize: 26,
  minSize: 8,
  maxSize: 120,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.18,
  maxRadiusRatio: 0.8,
  drawMarks(canvas, segment, { size, paint }) {
    drawDabs(canvas, segment, paint, ({ pressure }) => ({
      radius: size * interpolateValue(0.48, 0.8, pressure),
      flow: interpolateValue(0.15, 0.45, pressure ** 1.5),
    }));
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float3 grain = paper.eval(position).rgb;
      float paperHeight = dot(grain, float3(0.3, 0.58, 0.12));
      float waxDepth = paperHeight - mix(0.84, 0.27, mark.a);
      float coverage = smoothstep(-0.02, 0.04, waxDepth) * smoothstep(0.02, 0.12, mark.a);
      // Thin wax lets the paper through, and thick wax is a shade darker than the crayon.
      float opacity = mix(0.72, 1, smoothstep(0, 0.2, waxDepth));
      float brightness = mix(1, 0.86, smoothstep(0.15, 0.5, waxDepth));
      return float4(color * brightness, 1) * coverage * opacity;
    }
  `,
};
