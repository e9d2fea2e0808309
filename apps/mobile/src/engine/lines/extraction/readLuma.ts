import type { SkImage } from '@shopify/react-native-skia';

import { clampValue } from '@/engine/geometry';
import { BYTES_PER_PIXEL, createImageFromPixels, readPixels, type Pipeline } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

import { forEachRow } from './forEachRow';
import { padImage } from './padImage';

/** One band for each of red, green and blue. */
const BAND_COUNT = 3;

/** Returns row `y` from column `left` on, with the luma in the first of every `BYTES_PER_PIXEL` bytes. */
export type GetLumaRow = (left: number, y: number) => Uint8Array;

/** Writes the luma of each pixel of the RGBA row `input` to the first byte of the same pixel of `output`. */
function convertRowToLuma(input: Uint8Array, output: Uint8Array): void {
  const red = input;
  const green = input.subarray(1);
  const blue = input.subarray(2);
  for (let offset = 0, end = input.length; offset < end; offset += 4) {
    // Red weighs more than in video luma, so that warm objects stand out from dark ones.
    output[offset] = (red[offset]! * 90 + green[offset]! * 115 + blue[offset]! * 51) >> 8;
  }
}

/**
 * Returns an opaque image whose red, green and blue hold the luma of three bands of `image`. Each band has
 * `bandHeight` rows and starts `bandStep` rows below the previous one.
 */
async function packLumaBands(image: SkImage, bandStep: number, bandHeight: number): Promise<SkImage> {
  const slicer = new TimeSlicer();
  const width = image.width();
  const bytesPerRow = width * BYTES_PER_PIXEL;
  const bands = new Uint8Array(bandHeight * bytesPerRow).fill(255);
  for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex++) {
    const top = bandIndex * bandStep;
    const bounds = { x: 0, y: top, width, height: Math.min(bandHeight, image.height() - top) };
    const colors = readPixels(image, bounds);
    await forEachRow(slicer, bounds, y => {
      const rowOffset = y * bytesPerRow;
      convertRowToLuma(colors.subarray(rowOffset, rowOffset + bytesPerRow), bands.subarray(rowOffset + bandIndex));
    });
  }
  return createImageFromPixels(bands, { width, height: bandHeight });
}

/**
 * Reads the luma of the opaque `picture`, blurred by `sigma`. Its edge pixels repeat for `margin` pixels around it.
 * Skia always blurs every channel, so packing a band of the picture into each leaves a third of the pixels to blur.
 */
export async function readLuma(
  pipeline: Pipeline,
  picture: SkImage,
  sigma: number,
  margin: number,
): Promise<GetLumaRow> {
  const padding = Math.ceil(margin + 3 * sigma);
  const padded = await padImage(pipeline, picture, padding);
  const bandStep = Math.ceil(picture.height() / BAND_COUNT);
  // Each band has its own padding, which overlaps the adjacent bands, so that the blur leaves no seam.
  const bands = pipeline.trackImage(await packLumaBands(padded, bandStep, bandStep + 2 * padding));
  const pixels = readPixels(await pipeline.blurImage(bands, sigma));
  const width = bands.width();
  return (left, y) => {
    const bandIndex = clampValue(Math.floor(y / bandStep), 0, BAND_COUNT - 1);
    const bandY = y - bandIndex * bandStep + padding;
    return pixels.subarray((bandY * width + left + padding) * BYTES_PER_PIXEL + bandIndex);
  };
}
