import { BlendMode, FilterMode, Skia } from '@shopify/react-native-skia';

import { interpolateValue } from '@/engine/geometry';
import { compileShader, withDisposables } from '@/engine/raster';

import { drawRibbon } from '../marks/ribbon';
import { createPaperShader, getNoiseOffset } from '../paperTexture';
import type { Brush, CenterlinePoint } from '../types';

/** Writes the ink's opacity as an opaque gray, so that `BlendMode.Lighten` keeps the larger of two marks. */
const BRISTLE_SHADER = `
  uniform shader noise;
  uniform float size;
  uniform float2 noiseOffset;

  const float FADE_LENGTH = 600;
  const float DRY_OPACITY = 0.2;

  half4 main(float2 coordinate) {
    float dryness = saturate(coordinate.x / FADE_LENGTH);
    float edgeProximity = abs(coordinate.y);
    float2 grain = noise.eval(noiseOffset + coordinate * float2(0.035, 2.6 * sqrt(size))).rg;
    float bristleLoad = dot(grain, float2(0.55, 0.45));
    float threshold = mix(-0.1, 0.46, sqrt(dryness)) + 0.2 * pow(edgeProximity, 4);
    float streak = smoothstep(-0.04, 0.04, bristleLoad - threshold);
    float edge = saturate((1 - edgeProximity) * size * 0.5);
    return half4(half3(mix(1, DRY_OPACITY, dryness) * streak * edge), 1);
  }
`;

/** A bristle brush that is full at touch-down, then fades and breaks into streaks as it runs dry. */
export const ink: Brush = {
  label: 'Ink brush',
  defaultSize: 32,
  minSize: 8,
  maxSize: 140,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.08,
  maxRadiusRatio: 0.85,
  drawMarks(canvas, segment, { size, seed, paint }) {
    const getRadius = ({ pressure }: CenterlinePoint): number => size * interpolateValue(0.15, 0.85, pressure);
    paint.setBlendMode(BlendMode.Lighten);
    paint.setColor(Skia.Color('white'));
    const [start] = segment.points;
    if (start?.distance === 0) canvas.drawCircle(start.x, start.y, getRadius(start) - 0.5, paint);
    withDisposables(track => {
      const noise = track(createPaperShader(FilterMode.Linear));
      const uniforms = [size, ...getNoiseOffset(seed)];
      paint.setShader(track(compileShader(BRISTLE_SHADER).makeShaderWithChildren(uniforms, [noise])));
      drawRibbon(canvas, segment, paint, getRadius);
    });
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      return float4(color, 1) * mark.r;
    }
  `,
};
