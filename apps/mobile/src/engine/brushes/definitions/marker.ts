import { BlendMode } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';

import { drawNibSweep } from '../marks/nib';
import type { Brush } from '../types';

/** Nearly upright, as a highlighter is held: horizontal strokes are broad and have slanted ends. */
const NIB_ANGLE = (-68 * Math.PI) / 180;
const THICKNESS_RATIO = 0.3;

/** A translucent chisel tip. Its marks are opaque, so a stroke does not darken where it crosses itself. */
export const marker: Brush = {
  label: 'Marker',
  defaultSize: 40,
  minSize: 8,
  maxSize: 160,
  defaultOpacity: 0.7,
  blendMode: BlendMode.Multiply,
  spacingRatio: 0.07,
  maxRadiusRatio: 0.65,
  drawMarks(canvas, segment, { size, paint }) {
    drawNibSweep(canvas, segment, paint, {
      angle: NIB_ANGLE,
      thickness: size * THICKNESS_RATIO,
      getLength: pressure => size * interpolateValue(0.75, 1.25, pressure),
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
