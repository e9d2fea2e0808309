import { createCirclePolygon, createRectPolygon } from '@/engine/geometry';

import { isLassoLargeEnough } from './lasso';

const PAGE_SIZE = { width: 400, height: 400 };

const createPolygon = (...vertices) => vertices.map(([x, y]) => ({ x, y }));

it.each([
  ['a 16x16 square', createRectPolygon({ x: 10, y: 10, width: 16, height: 16 })],
  ['a circle 17 px across', createCirclePolygon({ x: 50, y: 50 }, 8.5)],
  ['a figure eight', createPolygon([0, 0], [100, 100], [100, 0], [0, 100])],
  ['a loop around the whole page', createCirclePolygon({ x: 200, y: 200 }, 400)],
])('accepts %s', (_, lasso) => {
  expect(isLassoLargeEnough(lasso, PAGE_SIZE)).toBe(true);
});

it.each([
  ['a tap', createPolygon([20, 20])],
  ['a strip 15 px wide', createRectPolygon({ x: 10, y: 10, width: 15, height: 200 })],
  ['a diagonal swipe', createPolygon([0, 0], [150, 150], [300, 300])],
  ['a loop that barely touches the page', createRectPolygon({ x: -100, y: 10, width: 110, height: 100 })],
])('rejects %s', (_, lasso) => {
  expect(isLassoLargeEnough(lasso, PAGE_SIZE)).toBe(false);
});
