import { MipmapMode, Skia, TileMode, type FilterMode, type SkImage, type SkShader } from '@shopify/react-native-skia';

import { compileShader, createPaint, renderImage, withDisposables } from '@/engine/raster';

import { createRandomGenerator } from './random';

const TEXTURE_SIZE = 256;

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

function renderTexture(): SkImage {
  return withDisposables(track => {
    const noiseShaders = NOISE_CHANNELS.map(({ frequency, octaveCount }, index) =>
      track(Skia.Shader.MakeFractalNoise(frequency, frequency, octaveCount, index + 1, TEXTURE_SIZE, TEXTURE_SIZE)),
    );
    const shader = track(compileShader(TEXTURE_SHADER).makeShaderWithChildren([], noiseShaders));
    const paint = track(createPaint({ shader }));
    return renderImage({ width: TEXTURE_SIZE, height: TEXTURE_SIZE }, canvas => canvas.drawPaint(paint));
  });
}

/**
 * Returns a shader of repeating noise with a mean of 0.5: fine grain in red, coarse grain in green and broad
 * variation in blue. It is shared and must not be disposed.
 */
export function getPaperShader(filterMode: FilterMode): SkShader {
  texture ??= renderTexture();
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
  return [getRandom() * TEXTURE_SIZE, getRandom() * TEXTURE_SIZE];
}
