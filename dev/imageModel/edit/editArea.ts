import sharp from 'sharp';

import { createRect, getBounds, getPixelBounds, inflateRect, type Rect } from '@/engine/geometry';

import { type Color, DEFAULT_INK, getColorDistance, getLuma, PAPER, readColor } from '../raster/color';
import { getPixelPosition, listPixels, measureDistances, type PixelSet, selectPixels } from '../raster/pixelSet';
import { openRaster, type Raster, readRaster } from '../raster/raster';

/** How much of the surroundings is analyzed with the mask. */
const CONTEXT_MARGIN = 96;
const MIN_LINE_CONTRAST = 30;
/** Merges the grain of a pencil or crayon line. */
const GRAIN_BLUR_SIGMA = 1.2;
const THUMBNAIL_WIDTH = 192;
const MIN_FILLED_FRACTION = 0.004;

/** The part of the page around the mask. Every pixel array has the size of `image`. */
export type EditArea = {
  pageBounds: Rect;
  image: Raster;
  mask: PixelSet;
  /** Distance to the nearest pixel outside the mask; 0 outside it. */
  maskDepths: Float32Array;
  lines: PixelSet;
  lineWidth: number;
  ink: Color;
};

export async function analyzeEditArea(page: Raster, maskPng: Buffer, lineWidth: number): Promise<EditArea> {
  const pageMask = await decodeMask(maskPng);
  const maskPoints = listPixels(selectWhitePixels(pageMask)).map(index => getPixelPosition(index, pageMask));
  const pageBounds = getPixelBounds(inflateRect(getBounds(maskPoints), CONTEXT_MARGIN), page) ?? createRect(page);
  const image = await cropRaster(page, pageBounds);
  const mask = selectWhitePixels(await cropRaster(pageMask, pageBounds));
  const maskDepths = measureDistances(
    selectPixels(image, index => !mask[index]),
    image,
  );
  const lines = await findLines(image, lineWidth);
  const ink =
    findInkColor(image, listPixels(lines)) ??
    findInkColor(page, listPixels(await findLines(page, lineWidth))) ??
    DEFAULT_INK;
  return { pageBounds, image, mask, maskDepths, lines, lineWidth, ink };
}

/** The color at the darker quartile, which skips the antialiased edges of a line. */
export function findInkColor(image: Raster, pixelIndices: number[]): Color | undefined {
  const colors = pixelIndices.map(index => readColor(image, index));
  return colors.sort((first, second) => getLuma(first) - getLuma(second))[Math.floor(colors.length / 4)];
}

/** Whether anything remains of the page once a median filter has removed its lines. */
export async function hasFilledShapes(page: Raster): Promise<boolean> {
  const thumbnail = await readRaster(openRaster(page).resize(THUMBNAIL_WIDTH, null, { kernel: 'nearest' }));
  const shapes = await readRaster(openRaster(thumbnail).median(9));
  const filledPixels = selectPixels(
    shapes,
    index => getColorDistance(readColor(shapes, index), PAPER) > MIN_LINE_CONTRAST,
  );
  return listPixels(filledPixels).length > MIN_FILLED_FRACTION * filledPixels.length;
}

/** Accepts both mask formats, and returns one in which white means "edit". */
async function decodeMask(maskPng: Buffer): Promise<Raster> {
  const mask = sharp(maskPng);
  const { hasAlpha } = await mask.metadata();
  return readRaster(hasAlpha ? mask.flatten({ background: 'white' }) : mask);
}

function selectWhitePixels(mask: Raster): PixelSet {
  return selectPixels(mask, index => mask.data[4 * index]! > 127);
}

function cropRaster(raster: Raster, { x, y, width, height }: Rect): Promise<Raster> {
  return readRaster(openRaster(raster).extract({ left: x, top: y, width, height }));
}

/** A line pixel is darker than the pixels on two opposite sides of it. */
async function findLines(image: Raster, lineWidth: number): Promise<PixelSet> {
  const { data, width, height } = await readRaster(openRaster(image).blur(GRAIN_BLUR_SIGMA));
  const getLevel = (index: number): number => data[4 * index + 1] ?? 0;
  const sampleDistance = Math.round(lineWidth + 6);
  const offsets = [1, width, width + 1, width - 1].map(step => step * sampleDistance);
  return selectPixels({ width, height }, index => {
    const minSideLevel = getLevel(index) + MIN_LINE_CONTRAST;
    if (minSideLevel > 255) return false;
    const x = index % width;
    const usableOffsets = x < sampleDistance || x >= width - sampleDistance ? [width * sampleDistance] : offsets;
    return usableOffsets.some(offset => Math.min(getLevel(index - offset), getLevel(index + offset)) >= minSideLevel);
  });
}
