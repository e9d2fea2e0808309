import { BlendMode } from '@shopify/react-native-skia';

import { drawDabs } from '../marks/dabs';
import type { Brush } from '../types';

/**
 * A translucent wash. The marks hold the amount of water, so a stroke that touches itself merges into one area with
 * one rim. Separate strokes multiply, as glazes do.
 */
export const watercolor: Brush = {
  label: 'Watercolor',
  spriteName: 'watercolor',
  defaultSize: 56,
  minSize: 12,
  maxSize: 160,
  defaultOpacity: 0.9,
  blendMode: BlendMode.Multiply,
  spacingRatio: 0.18,
  radiusRatios: [0.3, 0.95],
  drawMarks(canvas, segment, options) {
    drawDabs(canvas, segment, options, () => 0.48);
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      float3 grain = paper.eval(position).rgb;
      // Positive inside the wet area, whose outline the paper makes irregular.
      float depth = mark.a - dot(grain, float3(0.02, 0.07, 0.3)) - 0.05;
      // The marks rise from 0 to 1 over about a quarter of the size, which converts depth to pixels.
      float edgeDistance = max(depth, 0) * size * 0.25;

      // Displacing the lookup by the grain gives the patches of the wash feathered edges.
      float variation = paper.eval(position * 0.35 + noiseOffset + grain.rg * 3 + grain.b * 14).b;
      float wash = mix(0.12, 0.58, variation);
      float rim = 0.6 / (1 + edgeDistance * 0.5);
      float density = saturate((wash + rim) * mix(0.88, 1.12, grain.g));
      // Concentrated pigment is deeper in hue, not only more opaque.
      float3 pigment = mix(color, color * color, 0.4 * density);
      return float4(pigment, 1) * (density * min(edgeDistance, 1));
    }
  `,
};
