import { createCirclePolygon } from '@/engine/geometry';
import { renderImage } from '@/engine/raster';
import { drawPolygon, inlineBackgroundWork } from '@/engine/raster/testing';

import { isLassoBlank } from './isLassoBlank';
import { createLayers, createMeadowOnBackground } from './testing/scene';

const WIDE_PAGE_SIZE = { width: 4096, height: 120 };

it.each([
  ['inside the lasso', { x: 3020, y: 60 }, false],
  ['in a corner of its bounds', { x: 2955, y: 15 }, true],
])('on a downscaled page, a 2 px dot %s at %j gives %s', async (_, center, expectedIsBlank) => {
  const strokes = renderImage(WIDE_PAGE_SIZE, canvas => drawPolygon(canvas, createCirclePolygon(center, 1)));
  const layers = createLayers({ images: { strokes } }, WIDE_PAGE_SIZE);
  const lasso = createCirclePolygon({ x: 3000, y: 60 }, 50);

  expect(await isLassoBlank(layers, lasso, inlineBackgroundWork)).toBe(expectedIsBlank);
});

it.each([true, false])('counts a photo only when it is visible (%s)', async isVisible => {
  const layers = createMeadowOnBackground('photo', { visibility: { background: isVisible } });

  expect(await isLassoBlank(layers, createCirclePolygon({ x: 50, y: 50 }, 30), inlineBackgroundWork)).toBe(!isVisible);
});
