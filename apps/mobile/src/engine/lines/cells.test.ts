import { createRectPolygon, getBounds, scaleSize } from '@/engine/geometry';
import { drawPaper, Pipeline, renderImage } from '@/engine/raster';
import { drawPolygon, findPixels, inlineBackgroundWork } from '@/engine/raster/testing';

import { drawClippedToCells, findCells } from './cells';

/** Neither side is a multiple of the cell's. */
const SIZE = { width: 37, height: 21 };
const QUERY = { cellSide: 8, condition: 'color.a > 0' };

function findCellsOfPixel(point, targetSize = SIZE) {
  const pixel = createRectPolygon({ ...point, width: 1, height: 1 });
  const image = renderImage(SIZE, canvas => drawPolygon(canvas, pixel, { color: '#00000001' }));
  return Pipeline.run(inlineBackgroundWork, pipeline => findCells(pipeline, image, targetSize, QUERY));
}

function findDrawnPixels(size, draw) {
  return findPixels(renderImage(size, draw), pixel => pixel[3] > 0);
}

function listCellPixels(cells, size = SIZE) {
  return findDrawnPixels(size, canvas => drawClippedToCells(canvas, cells, () => drawPaper(canvas)));
}

it.each([
  { x: 0, y: 0 },
  { x: 7, y: 8 },
  { x: 36, y: 20 },
])('finds one level of alpha in the pixel at %j', async point => {
  expect(listCellPixels(await findCellsOfPixel(point))).toContainEqual(point);
});

it('returns only the matching cell, stretched to the target size', async () => {
  const targetSize = scaleSize(SIZE, 2);

  const cells = await findCellsOfPixel({ x: 20, y: 12 }, targetSize);

  expect(getBounds(listCellPixels(cells, targetSize))).toEqual({ x: 32, y: 16, width: 15, height: 15 });
});

it('draws in a cell that is listed twice', async () => {
  const cells = await findCellsOfPixel({ x: 20, y: 12 });

  expect(listCellPixels(cells + cells)).toHaveLength(QUERY.cellSide ** 2);
});

it.each([
  ['one cell', { x: 20, y: 12 }, QUERY.cellSide ** 2],
  ['no cells', { x: -5, y: -5 }, 0],
])('draws every pixel outside %s', async (_, point, cellPixelCount) => {
  const cells = await findCellsOfPixel(point);

  const pixels = findDrawnPixels(SIZE, canvas => drawClippedToCells(canvas, cells, jest.fn(), () => drawPaper(canvas)));

  expect(pixels).toHaveLength(SIZE.width * SIZE.height - cellPixelCount);
});
