import { Path, Shader, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Easing, useDerivedValue, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { getBounds, type Polygon } from '@/engine/geometry';
import { compileShader, createPolygonPath } from '@/engine/raster';
import { colors } from '@/shared/config';

const CELL_COUNT = 14;
const CYCLE_DURATION_MS = 2400;
const FRAMES_PER_CYCLE = 24;

/** Square cells that each pulse at a random phase, under a brighter band that moves diagonally. */
const SHIMMER_SHADER = `
uniform float cellSize;
uniform float phase;
uniform float4 firstColor;
uniform float4 secondColor;

float getNoise(float2 cell) {
  return fract(sin(dot(cell, float2(12.9898, 78.233))) * 43758.5453);
}

float getWave(float position) {
  return 0.5 + 0.5 * sin(6.2832 * position);
}

half4 main(float2 position) {
  float2 cell = floor(position / cellSize);
  float pulse = getWave(phase + getNoise(cell));
  float band = getWave(phase - (cell.x + cell.y) / ${2 * CELL_COUNT}.0);
  float alpha = pulse * pulse * mix(0.22, 0.55, band);
  float3 color = getNoise(cell + 17.0) < 0.65 ? firstColor.rgb : secondColor.rgb;
  return half4(color * alpha, alpha);
}`;

type Props = { polygon: Polygon };

/** A Skia node that marks where AI is drawing. With reduced motion Reanimated leaves it still. */
export function Shimmer({ polygon }: Props): ReactElement {
  const path = useMemo(() => createPolygonPath(polygon), [polygon]);
  const staticUniforms = useMemo(() => {
    const { width, height } = getBounds(polygon);
    return {
      cellSize: Math.sqrt(width * height) / CELL_COUNT,
      firstColor: [...Skia.Color(colors.primary)],
      secondColor: [...Skia.Color(colors.secondary)],
    };
  }, [polygon]);
  const progress = useSharedValue(0);
  // The canvas redraws only when the quantized phase changes.
  const phase = useDerivedValue(() => Math.floor(progress.get() * FRAMES_PER_CYCLE) / FRAMES_PER_CYCLE);
  const uniforms = useDerivedValue(() => ({ ...staticUniforms, phase: phase.get() }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
  }, [progress]);

  return (
    <Path path={path}>
      <Shader source={compileShader(SHIMMER_SHADER)} uniforms={uniforms} />
    </Path>
  );
}
