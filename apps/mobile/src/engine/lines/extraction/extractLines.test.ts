import { Skia, TileMode } from '@shopify/react-native-skia';

import { DEFAULT_GAP_TOLERANCE, findOpaqueRuns, RegionFinder } from '@/engine/fill';
import { createCirclePolygon, createRect, getDistance, scaleSize } from '@/engine/geometry';
import { createPaint, getImageSize, readPixels, renderImage } from '@/engine/raster';
import { drawPolygon, findPixels, inlineBackgroundWork } from '@/engine/raster/testing';

import { drawExtractedLines, extractLines, prepareExtraction } from './extractLines';
import { SAMPLE_STRIDE } from './sampleContrast';

const SIZE = { width: 240, height: 200 };
const CENTER = { x: 120, y: 100 };
const RADIUS = 60;
const CIRCLE = createCirclePolygon(CENTER, RADIUS);

async function extractSceneLines(draw, preset, detail = 0.5) {
  const picture = await prepareExtraction(renderImage(SIZE, draw), inlineBackgroundWork);
  return extractLines(picture, { preset, detail }, inlineBackgroundWork);
}

function drawGrain(canvas, opacity) {
  canvas.drawPaint(createPaint({ shader: Skia.Shader.MakeFractalNoise(0.3, 0.3, 2, 1, 0, 0), opacity }));
}

function drawBallPhoto(canvas) {
  canvas.drawColor(Skia.Color('#88AA66'));
  drawPolygon(canvas, CIRCLE, { color: '#A03020' });
  drawGrain(canvas, 0.24);
}

function drawPenCircleInShadow(canvas) {
  canvas.drawColor(Skia.Color('#D8D4C8'));
  drawPolygon(canvas, CIRCLE, { color: '#303050', strokeWidth: 4 });
  const imageFilter = Skia.ImageFilter.MakeBlur(3, 3, TileMode.Decal);
  canvas.drawRect({ x: -50, y: -50, width: 150, height: 300 }, createPaint({ opacity: 0.55, imageFilter }));
  drawGrain(canvas, 0.06);
}

function findStrayPixels(lines) {
  return findPixels(lines, (pixel, point) => pixel[3] > 0 && Math.abs(getDistance(point, CENTER) - RADIUS) > 10);
}

function countLinesInMiddleRow(lines) {
  const row = readPixels(lines, { x: 0, y: lines.height() / 2, width: lines.width(), height: 1 });
  return findOpaqueRuns(row, lines.width(), 128).length;
}

describe.each([
  ['a ball on a textured ground', drawBallPhoto, 'photo'],
  ['a pen drawing under a shadow', drawPenCircleInShadow, 'drawing'],
  ['black lines on transparency', canvas => drawPolygon(canvas, CIRCLE, { strokeWidth: 3 }), 'drawing'],
])('%s', (_, draw, preset) => {
  let lines;
  beforeAll(async () => {
    lines = await extractSceneLines(draw, preset);
  });

  it('gives a single line on each side', () => {
    expect(countLinesInMiddleRow(lines)).toBe(2);
  });

  it('gives nothing but the outline', () => {
    expect(findStrayPixels(lines)).toEqual([]);
  });

  it('gives an outline that holds a fill', async () => {
    const region = await new RegionFinder(SIZE).findRegion(lines, CENTER, DEFAULT_GAP_TOLERANCE);

    expect(Math.abs(region.bounds.width - 2 * RADIUS)).toBeLessThan(8);
  });
});

it('outlines a large inked area of a drawing', async () => {
  const lines = await extractSceneLines(canvas => drawPolygon(canvas, CIRCLE), 'drawing');

  expect(countLinesInMiddleRow(lines)).toBe(2);
});

it.each([0, 1, 2])('finds a faint thin line in a photo at %i px from a row of samples', async offset => {
  const y = 30 * SAMPLE_STRIDE + offset;

  const lines = await extractSceneLines(
    canvas => canvas.drawRect({ x: 0, y, width: SIZE.width, height: 1 }, createPaint({ opacity: 0.06 })),
    'photo',
  );

  expect(findPixels(lines, (pixel, point) => point.y === y && pixel[3] > 128)).toHaveLength(SIZE.width);
});

it('finds more at a higher detail', async () => {
  const countLinePixels = async detail =>
    findPixels(await extractSceneLines(drawBallPhoto, 'photo', detail), pixel => pixel[3] > 128).length;

  expect(await countLinePixels(1)).toBeGreaterThan(1.5 * (await countLinePixels(0)));
});

it.each(['photo', 'drawing'])('finds no lines in a flat picture with the %s preset', async preset => {
  expect(await extractSceneLines(canvas => canvas.drawColor(Skia.Color('#654321')), preset)).toBeNull();
});

it.each([
  { width: 1, height: 1 },
  { width: 4096, height: 2 },
  { width: 2, height: 4096 },
])('accepts a picture of $width x $height pixels', async size => {
  const picture = await prepareExtraction(
    renderImage(size, () => {}),
    inlineBackgroundWork,
  );

  expect(await extractLines(picture, { preset: 'photo', detail: 0.5 }, inlineBackgroundWork)).toBeNull();
  expect(await extractLines(picture, { preset: 'drawing', detail: 0.5 }, inlineBackgroundWork)).toBeNull();
});

it('keeps the edges of enlarged lines crisp', async () => {
  const lines = await extractSceneLines(drawPenCircleInShadow, 'drawing');
  const size = scaleSize(getImageSize(lines), 3);

  const enlarged = renderImage(size, canvas => drawExtractedLines(canvas, lines, createRect(size)));

  const row = readPixels(enlarged, { x: 0, y: size.height / 2, width: size.width, height: 1 });
  const edgeCount = 4;
  expect(row.filter(level => level > 16 && level < 240).length).toBeLessThanOrEqual(2 * edgeCount);
});
