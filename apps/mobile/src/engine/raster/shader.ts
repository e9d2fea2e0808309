import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import { createRect, type Rect, type Size } from '@/engine/geometry';

import { withDisposables } from './disposalScope';
import { createPaint } from './draw';

/** An image stretched over the whole output or over `destination`. Null is transparent everywhere. */
type ShaderInput = SkImage | [image: SkImage, destination: Rect] | null;

/** `inputs` and `uniforms` are in the order in which the SkSL `source` declares them. */
export type ShaderCall = { source: string; inputs: ShaderInput[]; uniforms?: number[] };

/** SkSL helpers to put in front of a shader's source. A level is one step of an 8-bit channel. */
export const SKSL_PRELUDE = `
  const float LEVEL = 1.0 / 255.0;

  float getMaxChannel(float3 color) {
    return max(color.r, max(color.g, color.b));
  }
`;

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** Compiles SkSL once per `source`. The effect is shared and must not be disposed. */
export function compileShader(source: string): SkRuntimeEffect {
  const effect = effectsBySource.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error(`Failed to compile SkSL:\n${source}`);
  }
  effectsBySource.set(source, effect);
  return effect;
}

function createInputShader(input: ShaderInput, size: Size): SkShader {
  if (input === null) return Skia.Shader.MakeColor(Skia.Color('transparent'));
  const [image, { x, y, width, height }] = Array.isArray(input) ? input : [input, createRect(size)];
  const [scaleX, scaleY] = [width / image.width(), height / image.height()];
  const filterMode = scaleX === 1 && scaleY === 1 ? FilterMode.Nearest : FilterMode.Linear;
  return withDisposables(track => {
    const matrix = track(Skia.Matrix([scaleX, 0, x, 0, scaleY, y, 0, 0, 1]));
    return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None, matrix);
  });
}

/** Replaces every pixel of a canvas of `size` with the output of the shader. */
export function drawShader(canvas: SkCanvas, size: Size, { source, inputs, uniforms = [] }: ShaderCall): void {
  withDisposables(track => {
    const children = inputs.map(input => track(createInputShader(input, size)));
    const shader = track(compileShader(source).makeShaderWithChildren(uniforms, children));
    canvas.drawPaint(track(createPaint({ shader, blendMode: BlendMode.Src })));
  });
}
