import {
  MipmapMode,
  Skia,
  TileMode,
  type FilterMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';

import { compileShader, createPaint, renderImage, renderImageAsync, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { createRandomGenerator } from './random';

const TEXTURE_SIDE = 256;
const TEXTURE_SIZE = { width: TEXTURE_SIDE, height: TEXTURE_SIDE };

/** One Perlin noise for each color channel, with `frequency` in cycles per pixel. */
const NOISE_CHANNELS = [
  { frequency: 0.41, octaveCount: 2 },
  { frequency: 0.17, octaveCount: 3 },
  { frequency: 0.024, octaveCount: 4 },
];

const TEXTURE_SHADER = `
  uniform shader fineNoise;
  uniform shader coarseNoise;
  uniform shader broadNoise;

  // Spreads Perlin noise, which stays close to 0.5, over 0..1.
  const float CONTRAST = 1.7;

  half4 main(float2 position) {
    float3 noise = float3(fineNoise.eval(position).a, coarseNoise.eval(position).a, broadNoise.eval(position).a);
    return half4(saturate(0.5 + (noise - 0.5) * CONTRAST), 1);
  }
`;

let texture: SkImage | undefined;
const shadersByFilterMode: Partial<Record<FilterMode, SkShader>> = {};

function drawTexture(canvas: SkCanvas): void {
  withDisposables(track => {
    const noiseShaders = NOISE_CHANNELS.map(({ frequency, octaveCount }, index) =>
      track(Skia.Shader.MakeFractalNoise(frequency, frequency, octaveCount, index + 1, TEXTURE_SIDE, TEXTURE_SIDE)),
    );
    const shader = track(compileShader(TEXTURE_SHADER).makeShaderWithChildren([], noiseShaders));
    canvas.drawPaint(track(createPaint({ shader })));
  });
}

/** Renders the texture off the JavaScript thread, so that the first textured stroke does not have to. Never rejects. */
export async function preloadPaperTexture(backgroundWork: BackgroundWork): Promise<void> {
  if (texture !== undefined) return;
  const image = await renderImageAsync(backgroundWork, TEXTURE_SIZE, drawTexture).catch(() => undefined);
  // A stroke can have rendered it meanwhile.
  texture ??= image;
  if (texture !== image) image?.dispose();
}

/**
 * Returns a shader of repeating noise with a mean of 0.5: fine grain in red, coarse grain in green and broad
 * variation in blue. It is shared and must not be disposed.
 */
export function getPaperShader(filterMode: FilterMode): SkShader {
  texture ??= renderImage(TEXTURE_SIZE, drawTexture);
  return (shadersByFilterMode[filterMode] ??= texture.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    filterMode,
    MipmapMode.None,
  ));
}

/** Returns a position in the texture, so that each stroke samples different noise. */
export function getNoiseOffset(seed: number): [x: number, y: number] {
  const getRandom = createRandomGenerator(seed);
  return [getRandom() * TEXTURE_SIDE, getRandom() * TEXTURE_SIDE];
}
