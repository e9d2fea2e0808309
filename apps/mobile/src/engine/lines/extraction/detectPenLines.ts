import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/engine/geometry';
import { getImageSize, readPixels, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { closeImage } from '../closing';
import { MIN_DRAWN_RESPONSE, THRESHOLD_RESPONSE, type DetectionOptions, type DetectRow } from './detection';
import { BRIGHTNESS_BIAS, measureInk } from './measureInk';
import { padImage } from './padImage';

const NOISE_SIGMA = 1;
/** The paper is estimated at one pixel per this length, which removes lines up to three times as wide. */
const PAPER_CELL_SIDE = 5;
/** In actual pixels. With smaller cells, their passes would take longer than all the rest. */
const MIN_PAPER_CELL_SIDE = 4;
const SURROUND_SIGMA_IN_CELLS = 1.1;

/**
 * Ink is whatever is darker than the paper around it, in any channel. A shadow darkens the paper too, so it leaves no
 * mark. So does a large inked area, which gets an outline from its much sharper edge instead.
 * Outputs the `limits` of `measureInk`. They vary slowly, so they are computed once per cell and interpolated.
 */
const LIMITS_SKSL = `${SKSL_PRELUDE}
  uniform shader paper, surroundings;
  uniform float thresholdScale;

  const float INK_THRESHOLD = 0.085;
  const float OUTLINE_THRESHOLD = 0.3;
  /** Beside a dark line, the threshold rises by this share of the local ink, so that its blur does not widen it. */
  const float INK_INHIBITION = 0.8;
  const float MIN_DRAWN_RATIO = ${MIN_DRAWN_RESPONSE / THRESHOLD_RESPONSE};
  const float BIAS = ${BRIGHTNESS_BIAS} * LEVEL;

  half4 main(float2 position) {
    float3 meanColor = unpremul(surroundings.eval(position)).rgb;
    float3 paperColor = paper.eval(position).rgb;
    float localInk = max(0, getMaxChannel((paperColor - meanColor) / (paperColor + BIAS)));
    float inkRatio = 1 - MIN_DRAWN_RATIO * (thresholdScale * INK_THRESHOLD + INK_INHIBITION * localInk);
    float outlineRatio = 1 - MIN_DRAWN_RATIO * OUTLINE_THRESHOLD;
    float3 inkLimit = (paperColor + BIAS) * inkRatio - BIAS;
    float3 outlineLimit = (meanColor + BIAS) * outlineRatio - BIAS;
    return half4(max(inkLimit, outlineLimit), getMaxChannel(outlineLimit - inkLimit) > 0 ? outlineRatio : inkRatio);
  }
`;

async function readDenoisedPixels(pipeline: Pipeline, picture: SkImage, sigma: number): Promise<Uint8Array> {
  const padding = Math.ceil(3 * sigma);
  const denoised = await pipeline.blurImage(await padImage(pipeline, picture, padding), sigma);
  return readPixels(denoised, { x: padding, y: padding, ...getImageSize(picture) });
}

export async function detectPenLines(
  pipeline: Pipeline,
  picture: SkImage,
  { lengthScale, thresholdScale }: DetectionOptions,
): Promise<DetectRow> {
  const size = getImageSize(picture);
  const cellSide = Math.max(MIN_PAPER_CELL_SIDE, PAPER_CELL_SIDE * lengthScale);
  const halfSize = scaleSize(size, 0.5);
  // In one step, Skia would build mipmaps of the full picture, which takes longer.
  const cells = await pipeline.resizeImage(
    await pipeline.resizeImage(picture, halfSize),
    scaleSize(size, 1 / cellSide),
  );
  const cellLimits = await pipeline.renderShader(getImageSize(cells), {
    source: LIMITS_SKSL,
    inputs: [await closeImage(pipeline, cells), await pipeline.blurImage(cells, SURROUND_SIGMA_IN_CELLS)],
    uniforms: [thresholdScale],
  });
  const limits = new Int32Array(readPixels(await pipeline.resizeImage(cellLimits, halfSize)).buffer);
  const colors = new Int32Array((await readDenoisedPixels(pipeline, picture, NOISE_SIGMA * lengthScale)).buffer);
  return (y, output) => {
    const start = y * size.width;
    measureInk(colors.subarray(start, start + size.width), limits.subarray((y >> 1) * halfSize.width), output);
  };
}
