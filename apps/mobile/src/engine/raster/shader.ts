import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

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
