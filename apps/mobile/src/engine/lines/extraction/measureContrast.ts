import { BlendMode, ClipOp, FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import { createRect, inflateRect, type Rect } from '@/engine/geometry';
import {
  BYTES_PER_PIXEL,
  createPaint,
  drawImageAt,
  getImageSize,
  readPixels,
  withDisposables,
  type Pipeline,
} from '@/engine/raster';

import { forEachRowInBatches } from './batching';

const NOISE_SIGMA = 2;
const NEIGHBOR_DISTANCE = 4.5;
/** Red weighs more than in video luma, so that warm objects stand out from dark ones. */
const LUMA_ROW = [0.35, 0.45, 0.2, 0, 0];
const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];
/** Contrast is relative to the luma plus this many levels, which finds edges in a shadow but not its noise. */
const LUMA_BIAS = 90;
/** Spreads the contrasts that matter over one byte. */
const CONTRAST_GAIN = 600;
/** In 1/256ths, since an interpreter is much faster on integers. */
const GAIN_BY_LUMA = Uint16Array.from({ length: 256 }, (_, luma) => (256 * CONTRAST_GAIN) / (luma + LUMA_BIAS));

/** Returns `bounds` of the picture in blurred gray, as RGBA bytes. Its edge pixels repeat outside it. */
async function readLuma(pipeline: Pipeline, picture: SkImage, bounds: Rect, sigma: number): Promise<Uint8Array> {
  const gray = await pipeline.renderRect(bounds, canvas =>
    withDisposables(track => {
      const shader = track(
        picture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
      );
      const colorFilter = track(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX));
      drawImageAt(canvas, picture, { x: 0, y: 0 }, { colorFilter, blendMode: BlendMode.Src });
      canvas.clipRect(createRect(getImageSize(picture)), ClipOp.Difference, false);
      canvas.drawPaint(track(createPaint({ shader, colorFilter, blendMode: BlendMode.Src })));
    }),
  );
  return readPixels(await pipeline.blurImage(gray, sigma));
}

/**
 * Returns, per pixel, how much darker it is than the mean of two opposite neighbors, in the best of three directions.
 * That marks only the dark side of an edge, so a line is not doubled. Unlike in a difference of Gaussians, an edge in
 * one direction does not cancel a line in another, so outlines stay joined where they meet and hold a fill.
 */
export async function measureContrast(pipeline: Pipeline, picture: SkImage, lengthScale: number): Promise<Uint8Array> {
  const { width, height } = getImageSize(picture);
  const [sigma, distance] = [NOISE_SIGMA * lengthScale, NEIGHBOR_DISTANCE * lengthScale];
  const padding = Math.ceil(distance + 3 * sigma);
  const paddedBounds = inflateRect(createRect({ width, height }), padding);
  const luma = await readLuma(pipeline, picture, paddedBounds, sigma);

  const getRow = (left: number, y: number): Uint8Array =>
    luma.subarray(((y + padding) * paddedBounds.width + left + padding) * BYTES_PER_PIXEL);
  // The neighbors are the corners of a hexagon.
  const [farX, nearX, farY] = [
    Math.round(distance),
    Math.round(distance / 2),
    Math.round(distance * Math.sin(Math.PI / 3)),
  ];
  const contrasts = new Uint8ClampedArray(width * height);
  await forEachRowInBatches({ width, height }, y => {
    const output = contrasts.subarray(y * width, (y + 1) * width);
    const center = getRow(0, y);
    const west = getRow(-farX, y);
    const east = getRow(farX, y);
    const northwest = getRow(-nearX, y - farY);
    const northeast = getRow(nearX, y - farY);
    const southwest = getRow(-nearX, y + farY);
    const southeast = getRow(nearX, y + farY);
    for (let offset = 0, end = width * 4; offset < end; offset += 4) {
      let pairSum = west[offset]! + east[offset]!;
      const fallingSum = northwest[offset]! + southeast[offset]!;
      const risingSum = southwest[offset]! + northeast[offset]!;
      if (fallingSum > pairSum) pairSum = fallingSum;
      if (risingSum > pairSum) pairSum = risingSum;
      const centerLuma = center[offset]!;
      const difference = pairSum - centerLuma * 2;
      // A difference of 1 is the rounding of a smooth gradient.
      if (difference > 1) output[offset >> 2] = (difference * GAIN_BY_LUMA[centerLuma]!) >> 8;
    }
  });
  return new Uint8Array(contrasts.buffer);
}
