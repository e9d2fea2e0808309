import { TileMode, type SkImage } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL, createAlphaImage, getImageSize, readPixels, type Pipeline } from '@/engine/raster';

import { forEachRowInBatches } from './batching';
import { THRESHOLD_RESPONSE, type DetectionOptions } from './detection';
import { measureContrast } from './measureContrast';

const SURROUND_SIGMA = 20;
/** The threshold varies slowly, so it is computed once per square cell of this many pixels. */
const CELL_SIDE = 8;
/** In the units of `measureContrast`. */
const MIN_THRESHOLD = 8;
const MAX_THRESHOLD = 90;
const INHIBITION = 1.5;

/**
 * Uses surround inhibition: the threshold rises with the mean contrast nearby. It is high in fur, grass and wood
 * grain, and low around a faint outline that stands alone.
 */
export async function detectPhotoLines(
  pipeline: Pipeline,
  picture: SkImage,
  { lengthScale, thresholdScale }: DetectionOptions,
): Promise<Uint8Array> {
  const size = getImageSize(picture);
  const contrasts = await measureContrast(pipeline, picture, lengthScale);

  const gridSize = { width: Math.ceil(size.width / CELL_SIDE), height: Math.ceil(size.height / CELL_SIDE) };
  const cells = await pipeline.resizeImage(pipeline.trackImage(createAlphaImage(contrasts, size)), gridSize);
  const surround = readPixels(
    await pipeline.blurImage(cells, (SURROUND_SIGMA * lengthScale) / CELL_SIDE, TileMode.Clamp),
  );
  // In 1/256ths, since an interpreter is much faster on integers.
  const gainByMeanContrast = Uint16Array.from({ length: 256 }, (_, meanContrast) => {
    const threshold = thresholdScale * Math.min(MAX_THRESHOLD, MIN_THRESHOLD + INHIBITION * meanContrast);
    return (256 * THRESHOLD_RESPONSE) / threshold;
  });

  const responses = new Uint8ClampedArray(contrasts.length * BYTES_PER_PIXEL);
  await forEachRowInBatches(size, y => {
    const { width } = size;
    const input = contrasts.subarray(y * width);
    const output = responses.subarray(y * width * BYTES_PER_PIXEL + 3);
    const meanContrasts = surround.subarray(Math.floor(y / CELL_SIDE) * gridSize.width * BYTES_PER_PIXEL + 3);
    // No pixel below half of its threshold is drawn.
    const minScaledResponse = 128 * THRESHOLD_RESPONSE;
    for (let x = 0, column = 0; x < width; column++) {
      const gain = gainByMeanContrast[meanContrasts[column * 4]!]!;
      for (const cellEnd = x + CELL_SIDE < width ? x + CELL_SIDE : width; x < cellEnd; x++) {
        const scaledResponse = input[x]! * gain;
        if (scaledResponse > minScaledResponse) output[x * 4] = scaledResponse >> 8;
      }
    }
  });
  return new Uint8Array(responses.buffer);
}
