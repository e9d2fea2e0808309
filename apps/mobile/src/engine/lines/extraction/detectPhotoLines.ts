import { TileMode, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import { BYTES_PER_PIXEL, createImageFromPixels, getImageSize, readPixels, type Pipeline } from '@/engine/raster';

import { forEachRowInBatches } from './batching';
import { MIN_DRAWN_RESPONSE, THRESHOLD_RESPONSE, type DetectionOptions } from './detection';
import { CELL_SIDE, measureContrast, UNIT_GAIN } from './measureContrast';
import { readLuma, type GetLumaRow } from './readLuma';

const NOISE_SIGMA = 2;
const NEIGHBOR_DISTANCE = 4.5;
const SURROUND_SIGMA = 20;
/** The mean contrast varies slowly, so it is estimated from pixels this far apart. */
const SURROUND_STRIDE = 3;
/** In the units of `measureContrast`. */
const MIN_THRESHOLD = 8;
const MAX_THRESHOLD = 90;
const INHIBITION = 1.5;

function divideSize({ width, height }: Size, divisor: number): Size {
  return { width: Math.ceil(width / divisor), height: Math.ceil(height / divisor) };
}

/** Returns an image whose alpha is the contrast at every `SURROUND_STRIDE`th pixel of a picture of `size`. */
async function sampleContrast(getLumaRow: GetLumaRow, size: Size, neighborDistance: number): Promise<SkImage> {
  const sampleSize = divideSize(size, SURROUND_STRIDE);
  const samples = new Uint8ClampedArray(sampleSize.width * sampleSize.height * BYTES_PER_PIXEL);
  const cellGains = new Uint16Array(Math.ceil(size.width / CELL_SIDE)).fill(UNIT_GAIN);
  await forEachRowInBatches(sampleSize, row =>
    measureContrast(getLumaRow, samples.subarray(row * sampleSize.width * BYTES_PER_PIXEL), {
      y: row * SURROUND_STRIDE,
      width: size.width,
      neighborDistance,
      stride: SURROUND_STRIDE,
      cellGains,
      minOutput: 1,
    }),
  );
  return createImageFromPixels(new Uint8Array(samples.buffer), sampleSize);
}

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
  const neighborDistance = NEIGHBOR_DISTANCE * lengthScale;
  const getLumaRow = await readLuma(pipeline, picture, NOISE_SIGMA * lengthScale, neighborDistance);

  const gridSize = divideSize(size, CELL_SIDE);
  const samples = pipeline.trackImage(await sampleContrast(getLumaRow, size, neighborDistance));
  const cells = await pipeline.resizeImage(samples, gridSize);
  const surround = readPixels(
    await pipeline.blurImage(cells, (SURROUND_SIGMA * lengthScale) / CELL_SIDE, TileMode.Clamp),
  );
  const gainByMeanContrast = Uint16Array.from({ length: 256 }, (_, meanContrast) => {
    const threshold = thresholdScale * Math.min(MAX_THRESHOLD, MIN_THRESHOLD + INHIBITION * meanContrast);
    return (UNIT_GAIN * THRESHOLD_RESPONSE) / threshold;
  });
  const gains = new Uint16Array(gridSize.width * gridSize.height).map(
    (_, cellIndex) => gainByMeanContrast[surround[cellIndex * 4 + 3]!]!,
  );

  const responses = new Uint8ClampedArray(size.width * size.height * BYTES_PER_PIXEL);
  await forEachRowInBatches(size, y =>
    measureContrast(getLumaRow, responses.subarray(y * size.width * BYTES_PER_PIXEL), {
      y,
      width: size.width,
      neighborDistance,
      stride: 1,
      cellGains: gains.subarray(Math.floor(y / CELL_SIDE) * gridSize.width),
      minOutput: MIN_DRAWN_RESPONSE,
    }),
  );
  return new Uint8Array(responses.buffer);
}
