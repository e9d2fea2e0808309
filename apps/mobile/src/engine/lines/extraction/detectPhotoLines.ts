import { TileMode, type SkImage } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL, createImageFromPixels, getImageSize, readPixels, type Pipeline } from '@/engine/raster';

import { MIN_DRAWN_RESPONSE, THRESHOLD_RESPONSE, type DetectionOptions, type DetectRow } from './detection';
import { CELL_SIDE, measureContrast, UNIT_GAIN } from './measureContrast';
import { readLuma } from './readLuma';
import { SAMPLE_STRIDE, sampleContrast, type ContrastSamples } from './sampleContrast';

const NOISE_SIGMA = 2;
const NEIGHBOR_DISTANCE = 4.5;
const SURROUND_SIGMA = 20;
/** In the units of `measureContrast`. */
const MIN_THRESHOLD = 8;
const MAX_THRESHOLD = 90;
const INHIBITION = 1.5;
/** The blur spreads a line so far that one of the samples around it responds at least this much. */
const MIN_SAMPLE_RESPONSE = THRESHOLD_RESPONSE / 2;

/**
 * Returns the gains that turn contrasts into responses, for the pixels from each row of samples to the next.
 * The gain is 0 where the samples rule out a line. The alphas of `surround` are the mean contrast around each cell.
 */
function computeGainRows(
  { gridSize, peakRows }: ContrastSamples,
  surround: Uint8Array,
  thresholdScale: number,
): Uint16Array[] {
  const { width } = gridSize;
  const gainByMeanContrast = Uint16Array.from({ length: 256 }, (_, meanContrast) => {
    const threshold = thresholdScale * Math.min(MAX_THRESHOLD, MIN_THRESHOLD + INHIBITION * meanContrast);
    return (UNIT_GAIN * THRESHOLD_RESPONSE) / threshold;
  });
  const minProduct = MIN_SAMPLE_RESPONSE * UNIT_GAIN;
  return peakRows.map((peaksAbove, sampleY) => {
    const peaksBelow = peakRows[sampleY + 1] ?? peaksAbove;
    const cellY = Math.floor((sampleY * SAMPLE_STRIDE) / CELL_SIDE);
    const surroundRow = surround.subarray(cellY * width * BYTES_PER_PIXEL);
    const gains = new Uint16Array(width);
    for (let cellX = 0; cellX < width; cellX++) {
      const gain = gainByMeanContrast[surroundRow[cellX * 4 + 3]!]!;
      if (gain * peaksAbove[cellX]! >= minProduct || gain * peaksBelow[cellX]! >= minProduct) gains[cellX] = gain;
    }
    return gains;
  });
}

/**
 * Uses surround inhibition: the threshold rises with the mean contrast nearby. It is high in fur, grass and wood
 * grain, and low around a faint outline that stands alone.
 */
export async function detectPhotoLines(
  pipeline: Pipeline,
  picture: SkImage,
  { lengthScale, thresholdScale }: DetectionOptions,
): Promise<DetectRow> {
  const size = getImageSize(picture);
  const neighborDistance = NEIGHBOR_DISTANCE * lengthScale;
  const getLumaRow = await readLuma(pipeline, picture, NOISE_SIGMA * lengthScale, neighborDistance);

  const samples = await sampleContrast(getLumaRow, size, neighborDistance);
  const cells = pipeline.trackImage(createImageFromPixels(samples.means, samples.gridSize));
  const surround = readPixels(
    await pipeline.blurImage(cells, (SURROUND_SIGMA * lengthScale) / CELL_SIDE, TileMode.Clamp),
  );
  const gainRows = computeGainRows(samples, surround, thresholdScale);

  return (y, output) =>
    measureContrast(getLumaRow, output, {
      y,
      width: size.width,
      neighborDistance,
      stride: 1,
      cellGains: gainRows[Math.floor(y / SAMPLE_STRIDE)]!,
      minOutput: MIN_DRAWN_RESPONSE,
    });
}
