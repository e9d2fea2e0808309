import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/engine/geometry';
import { getImageSize, type Pipeline } from '@/engine/raster';

import { ENCODE_LINE_SKSL, type DetectionOptions } from './detection';

const FINE_SIGMA = 2;
const WIDE_SIGMA = 3.8;
const SURROUND_SIGMA = 20;
/** The threshold varies slowly, so it is computed at this fraction of the picture's size. */
const THRESHOLD_MAP_SCALE = 1 / 5;

/**
 * A difference of Gaussians marks only the dark side of an edge, so a line is not doubled. Dividing by the brightness
 * finds edges in shadows too. Dividing by alpha undoes the fade of a blur toward the border.
 */
const CONTRAST_SKSL = `
  uniform shader fineBlur, wideBlur;

  const float3 LUMA_WEIGHTS = float3(0.35, 0.45, 0.2);
  const float BRIGHTNESS_BIAS = 0.35;
  const float MAX_THRESHOLD = 0.05;

  float getContrast(float2 position) {
    float4 fine = fineBlur.eval(position);
    float4 wide = wideBlur.eval(position);
    const float4 weights = float4(LUMA_WEIGHTS, BRIGHTNESS_BIAS);
    return 1 - dot(fine, weights) * wide.a / (dot(wide, weights) * fine.a);
  }
`;

/** Surround inhibition: the threshold is high in fur, grass and wood grain, and low around a lone faint outline. */
const THRESHOLD_SKSL = `${CONTRAST_SKSL}
  const float MIN_THRESHOLD = 0.005;
  const float INHIBITION = 0.85;

  half4 main(float2 position) {
    return half4(saturate((MIN_THRESHOLD + INHIBITION * abs(getContrast(position))) / MAX_THRESHOLD), 0, 0, 1);
  }
`;

const LINES_SKSL = `${CONTRAST_SKSL}${ENCODE_LINE_SKSL}
  uniform shader thresholdMap;
  uniform float thresholdScale;

  half4 main(float2 position) {
    float4 threshold = thresholdMap.eval(position);
    return encodeLine(getContrast(position) * threshold.a / (threshold.r * thresholdScale * MAX_THRESHOLD));
  }
`;

export async function detectPhotoLines(
  pipeline: Pipeline,
  picture: SkImage,
  { lengthScale, thresholdScale }: DetectionOptions,
): Promise<SkImage> {
  const size = getImageSize(picture);
  const blurs = [
    await pipeline.blurImage(picture, FINE_SIGMA * lengthScale),
    await pipeline.blurImage(picture, WIDE_SIGMA * lengthScale),
  ];
  const samples = await pipeline.renderShader(scaleSize(size, THRESHOLD_MAP_SCALE), {
    source: THRESHOLD_SKSL,
    inputs: blurs,
  });
  const thresholdMap = await pipeline.blurImage(samples, SURROUND_SIGMA * lengthScale * THRESHOLD_MAP_SCALE);
  return pipeline.renderShader(size, {
    source: LINES_SKSL,
    inputs: [...blurs, thresholdMap],
    uniforms: [thresholdScale],
  });
}
