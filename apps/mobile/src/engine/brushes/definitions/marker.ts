import { BlendMode } from '@shopify/react-native-skia';

import { drawNibSweep } from '../marks/nib';
import type { Brush } from '../types';

/** Nearly upright, as a highlighter is held: horizontal strokes are broad and have slanted ends. */
const NIB_ANGLE = (-68 * Math.PI) / 180;
const THICKNESS_RATIO = 0.3;

/** A translucent chisel tip. Its marks are opaque, so a stroke does not darken where it crosses itself. */
export const marker: Brush = {
  label: 'Marker',
  spriteName: 'marker',
  defaultSize: 40,
  minSize: 8,
  maxSize: 160,
  defaultOpacity: 0.7,
  blendMode: BlendMode.Multiply,
  spacingRatio: 0.07,
  radiusRatios: [0.4, 0.64],
  drawMarks(canvas, segment, options) {
    drawNibSweep(canvas, segment, options, {
      angle: NIB_ANGLE,
      thickness: options.size * THICKNESS_RATIO,
    });
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      // The paper absorbs the dye slightly unevenly.
      float absorption = mix(0.78, 0.92, dot(paper.eval(position).rgb, float3(0.4, 0.3, 0.3)));
      return float4(color, 1) * mark.a * absorption;
    }
  `,
};
