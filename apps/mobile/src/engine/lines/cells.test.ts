import { ClipOp } from '@shopify/react-native-skia';

import { createRectPolygon, isPointInRect, scaleSize } from '@/engine/geometry';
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

it.each([
  { x: 0, y: 0 },
  { x: 7, y: 8 },
  { x: 36, y: 20 },
])('finds one level of alpha in the pixel at %j', async point => {
  const cells = await findCellsOfPixel(point);

  expect(cells.some(cell => isPointInRect(point, cell))).toBe(true);
});

it('returns only the matching cell, stretched to the target size', async () => {
  const cells = await findCellsOfPixel({ x: 20, y: 12 }, scaleSize(SIZE, 2));

  expect(cells).toEqual([{ x: 32, y: 16, width: 16, height: 16 }]);
});

it.each([
  ['inside', ClipOp.Intersect, 12 * 8],
  ['outside', ClipOp.Difference, SIZE.width * SIZE.height - 12 * 8],
])('draws only %s overlapping cells', (_, clipOp, expectedPixelCount) => {
  const cells = [0, 4].map(x => ({ x, y: 0, width: 8, height: 8 }));

  const image = renderImage(SIZE, canvas => drawClippedToCells(canvas, cells, clipOp, () => drawPaper(canvas)));

  expect(findPixels(image, pixel => pixel[3] > 0)).toHaveLength(expectedPixelCount);
});
