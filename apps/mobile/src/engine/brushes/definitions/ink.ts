import { BlendMode, FilterMode } from '@shopify/react-native-skia';

import { compileShader, withDisposables } from '@/engine/raster';

import { drawRibbon, drawRibbonCap } from '../marks/ribbon';
import { getNoiseOffset, getPaperShader } from '../paperTexture';
import type { Brush, CenterlinePoint, Segment } from '../types';

/** A ribbon folds over itself in a turn that is sharper than this many radians per point. */
const SHARP_TURN_ANGLE = 0.4;

/**
 * Writes the ink's opacity to red and the bristles' contact with the paper to green. The output is opaque, so that
 * `BlendMode.Lighten` keeps the larger values where marks overlap.
 */
const BRISTLE_SHADER = `
  uniform shader noise;
  uniform float size;
  uniform float2 noiseOffset;
  // The arc length at the center of a cap, and the reciprocal of its radius. Both are 0 for a ribbon.
  uniform float capDistance;
  uniform float capScale;

  const float FADE_LENGTH = 600;
  const float DRY_OPACITY = 0.2;

  half4 main(float2 coordinate) {
    // Noise that is stretched along the stroke: positive for a bristle that holds more ink than the average.
    float2 streaks = noise.eval(noiseOffset + coordinate * float2(0.025, 2.2 * sqrt(size))).rg;
    float bristleLoad = dot(streaks, float2(0.6, 0.4)) - 0.5;

    // Bristles dry at different rates, but all are full at 0 and dry at FADE_LENGTH.
    float progress = saturate(coordinate.x / FADE_LENGTH);
    float dryness = smoothstep(0, 1, progress - 6 * bristleLoad * progress * (1 - progress));

    float edgeProximity = length(float2((coordinate.x - capDistance) * capScale, coordinate.y));
    float contact = mix(1 + 0.5 * bristleLoad, 0.52 + 2.2 * bristleLoad, sqrt(progress));
    float edgeFade = saturate((1 - edgeProximity) * sqrt(size));
    return half4(mix(1, DRY_OPACITY, dryness), saturate(contact * edgeFade), 0, 1);
  }
`;

/** Returns the ends of the stroke and the points of sharp turns. */
function listCapPoints({ points, isLast }: Segment): CenterlinePoint[] {
  return points.filter((point, index) => {
    const turnAngle = Math.abs(point.angle - (points[index - 1] ?? point).angle);
    return point.distance === 0 || turnAngle > SHARP_TURN_ANGLE || (isLast && index === points.length - 1);
  });
}

/** A bristle brush that is full at touch-down, then fades and breaks into streaks as it runs dry. */
export const ink: Brush = {
  label: 'Ink brush',
  spriteName: 'ink',
  defaultSize: 28,
  minSize: 8,
  maxSize: 140,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.1,
  radiusRatios: [0.17, 0.95],
  drawMarks(canvas, segment, options) {
    const { size, seed, paint } = options;
    paint.setBlendMode(BlendMode.Lighten);
    paint.setAntiAlias(false);
    withDisposables(track => {
      const noise = getPaperShader(FilterMode.Linear);
      const setBristleShader = (capDistance: number, capScale: number): void => {
        const uniforms = [size, ...getNoiseOffset(seed), capDistance, capScale];
        paint.setShader(track(compileShader(BRISTLE_SHADER).makeShaderWithChildren(uniforms, [noise])));
      };

      setBristleShader(0, 0);
      drawRibbon(canvas, segment, options);
      for (const point of listCapPoints(segment)) {
        setBristleShader(point.distance, 1 / options.getRadius(point.pressure));
        drawRibbonCap(canvas, point, options);
      }
    });
  },
  pigmentShader: `
    float4 shadePixel(float4 mark, float2 position) {
      // Bristles that barely touch the paper mark only the peaks of its grain.
      float paperHeight = dot(paper.eval(position).rg, float2(0.6, 0.4));
      float coverage = smoothstep(0.36, 0.62, mark.g + 0.5 * (paperHeight - 0.5));
      return float4(color, 1) * mark.r * coverage;
    }
  `,
};
