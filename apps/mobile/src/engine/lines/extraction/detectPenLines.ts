import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/engine/geometry';
import { getImageSize, readPixels, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { closeImage } from '../closing';
import { MIN_DRAWN_RESPONSE, THRESHOLD_RESPONSE, type DetectionOptions, type DetectRow } from './detection';
import type { SparseRow } from './sparseRow';

const NOISE_SIGMA = 1;
const OUTLINE_SIGMA = 6;
/** The paper is estimated at one pixel per this length, which removes lines up to three times as wide. */
const PAPER_CELL_SIZE = 5;

/**
 * Ink is whatever is darker than the paper around it, in any channel. A shadow darkens the paper too, so it leaves no
 * mark. So does a large inked area, which gets an outline from its much sharper edge instead.
 */
const LINES_SKSL = `${SKSL_PRELUDE}
  uniform shader denoised, paper, surroundings;
  uniform float thresholdScale;

  const float INK_THRESHOLD = 0.085;
  const float OUTLINE_THRESHOLD = 0.3;
  /** Beside a dark line, the threshold rises by this share of the local ink, so that its blur does not widen it. */
  const float INK_INHIBITION = 0.8;

  float getContrast(float3 color, float3 reference) {
    return getMaxChannel((reference - color) / (reference + 0.1));
  }

  half4 main(float2 position) {
    float3 color = unpremul(denoised.eval(position)).rgb;
    float3 meanColor = unpremul(surroundings.eval(position)).rgb;
    float3 paperColor = paper.eval(position).rgb;
    float threshold = thresholdScale * INK_THRESHOLD + INK_INHIBITION * max(0, getContrast(meanColor, paperColor));
    float ratio = max(getContrast(color, paperColor) / threshold, getContrast(color, meanColor) / OUTLINE_THRESHOLD);
    float response = ratio * ${THRESHOLD_RESPONSE};
    return half4(0, 0, 0, step(${MIN_DRAWN_RESPONSE}, response) * saturate(response * LEVEL));
  }
`;

/** Overwrites `output` with the nonzero alphas of the little-endian RGBA row `pixels`. */
function collectResponses(pixels: Int32Array, output: SparseRow): void {
  const { columns, values } = output;
  let pixelCount = 0;
  for (let x = 0, width = pixels.length; x < width; x++) {
    if (pixels[x] === 0) continue;
    columns[pixelCount] = x;
    values[pixelCount] = pixels[x]! >>> 24;
    pixelCount++;
  }
  output.pixelCount = pixelCount;
}

export async function detectPenLines(
  pipeline: Pipeline,
  picture: SkImage,
  { lengthScale, thresholdScale }: DetectionOptions,
): Promise<DetectRow> {
  const size = getImageSize(picture);
  const cells = await pipeline.resizeImage(picture, scaleSize(size, 1 / (PAPER_CELL_SIZE * lengthScale)));
  const inputs = [
    await pipeline.blurImage(picture, NOISE_SIGMA * lengthScale),
    await closeImage(pipeline, cells),
    await pipeline.blurImage(picture, OUTLINE_SIGMA * lengthScale),
  ];
  const responses = await pipeline.renderShader(size, { source: LINES_SKSL, inputs, uniforms: [thresholdScale] });
  const pixels = new Int32Array(readPixels(responses).buffer);
  return (y, output) => collectResponses(pixels.subarray(y * size.width, (y + 1) * size.width), output);
}
