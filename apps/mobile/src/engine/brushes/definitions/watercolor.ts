import { BlendMode } from '@shopify/react-native-skia';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/**
 * A translucent wash. The marks hold the amount of water, so a stroke that touches itself merges into one area with
 * one rim. Separate strokes multiply, as glazes do.
 */
export const watercolor: Brush = {
  label: 'Watercolor',
  defaultSize: 60,
  minSize: 12,
  maxSize: 200,
  defaultOpacity: 0.9,
  blendMode: BlendMode.Multiply,
  spacingRatio: 0.14,
  radiusRatios: [0.3, 0.95],
  drawMarks(canvas, segment, options) {
    drawDabs(canvas, segment, options, () => 0.4);
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float3 grain = paper.eval(position).rgb;
      float variation = noise.eval(position * 0.3 + noiseOffset).b;

      // Positive inside the wet area, whose outline the paper makes irregular.
      float depth = mark.a - 0.06 - 0.3 * grain.b - 0.06 * grain.g;
      // The marks rise from 0 to 1 over about a quarter of the size, which converts depth to pixels.
      float edgeDistance = depth * size * 0.25;

      float wash = mix(0.14, 0.68, variation) * mix(1.15, 0.9, mark.a);
      float rim = 0.36 * exp(-max(edgeDistance, 0) / (1 + size * 0.03));
      float granulation = mix(0.82, 1.18, 0.6 * grain.g + 0.4 * grain.r);
      float density = saturate((wash + rim) * granulation);
      // Concentrated pigment is deeper in hue, not only more opaque.
      float3 pigment = color * mix(float3(1), color, 0.45 * density);
      return float4(pigment, 1) * density * smoothstep(0, 1.2, edgeDistance);
    }
  `,
};
