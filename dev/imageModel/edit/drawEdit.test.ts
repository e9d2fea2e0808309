import sharp from 'sharp';

import { getDistance } from '@/engine/geometry';

import { getColorDistance, getLuma, readColor } from '../raster/color';
import { getPixelPosition, listPixels, selectPixels } from '../raster/pixelSet';
import { openRaster, readRaster, renderSvg } from '../raster/raster';
import { drawEdit } from './drawEdit';

const SIZE = { width: 300, height: 300 };
const CENTER = { x: 150, y: 150 };
const MASK_RADIUS = 110;
const MAX_TINT = 6;

async function renderPng(markup, background) {
  const raster = await renderSvg(`<rect width="100%" height="100%" fill="${background}"/>${markup}`, SIZE);
  return openRaster(raster).removeAlpha().png().toBuffer();
}

async function editPage(instruction, linePath, { background = '#fff', ink = '#000' } = {}) {
  const image = await renderPng(`<path d="${linePath}" fill="none" stroke="${ink}" stroke-width="4"/>`, background);
  const mask = await renderPng(`<circle cx="${CENTER.x}" cy="${CENTER.y}" r="${MASK_RADIUS}" fill="#fff"/>`, '#000');
  return readRaster(sharp(await drawEdit(`${instruction}\nThe nearby lines are about 4 px wide.`, image, mask, 0)));
}

function findPoints(raster, matchesColor) {
  const pixels = selectPixels(raster, index => matchesColor(readColor(raster, index)));
  return listPixels(pixels).map(index => getPixelPosition(index, raster));
}

const findDarkPoints = raster => findPoints(raster, color => getLuma(color) < 100);
const isInsideMask = point => getDistance(point, CENTER) < MASK_RADIUS;

it('draws a replacement wholly inside the mask', async () => {
  const darkPoints = findDarkPoints(await editPage('Replace "a puppy"', 'M120 150h60'));

  expect(darkPoints.length).toBeGreaterThan(2000);
  expect(darkPoints.every(isInsideMask)).toBe(true);
});

it('draws a replacement in the color of the existing lines', async () => {
  const result = await editPage('Replace "a puppy"', 'M20 20h200', { ink: '#c81e1e' });

  const inkPoints = findPoints(result, color => getColorDistance(color, [200, 30, 30]) <= MAX_TINT);
  expect(inkPoints.filter(isInsideMask).length).toBeGreaterThan(1000);
});

it('continues the ground color around a replacement', async () => {
  const result = await editPage('Replace "a lighthouse"', 'M60 150h30', { background: '#96dc78' });

  expect(getColorDistance(readColor(result, 151 * SIZE.width + 70), [150, 220, 120])).toBeLessThanOrEqual(MAX_TINT);
});

it('keeps existing lines when it adds something', async () => {
  const darkPoints = findDarkPoints(await editPage('Add "a balloon"', 'M50 150h200'));

  expect(darkPoints.filter(({ y }) => y === 151).length).toBeGreaterThanOrEqual(200);
});

it('straightens a shaky line', async () => {
  const darkPoints = findDarkPoints(await editPage('Fix', `M70 150${'q5-14 10 0t10 0'.repeat(8)}`));

  const middleRows = new Set(darkPoints.filter(({ x }) => x > 110 && x < 190).map(({ y }) => y));
  expect(middleRows.size).toBeGreaterThan(2);
  expect(middleRows.size).toBeLessThan(7);
});

it('widens a line that is already smooth', async () => {
  const darkPoints = findDarkPoints(await editPage('Fix', 'M70 150h160'));

  expect(darkPoints.filter(({ x }) => x === CENTER.x).length).toBeGreaterThanOrEqual(8);
});
