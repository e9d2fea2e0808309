import { BlendMode } from '@shopify/react-native-skia';

import { createRect, getDistance, isPointInPolygon } from '@/engine/geometry';
import { createPaint, drawImageAt, drawPaper, renderImage } from '@/engine/raster';
import {
  createCirclePolygon,
  createRectPolygon,
  drawPolygon,
  findPixels,
  getAlpha,
  getPixel,
} from '@/engine/raster/testing';

import { DEFAULT_GAP_TOLERANCE, MAX_GAP_TOLERANCE } from './constants';
import { drawFill } from './drawFill';
import { RegionFinder } from './RegionFinder';

const PAGE_SIZE = { width: 200, height: 200 };
const CENTER = { x: 100, y: 100 };
const CORNER = { x: 0, y: 0 };
const CIRCLE_RADIUS = 60;

function renderCircle({ gapWidth }) {
  return renderImage(PAGE_SIZE, canvas => {
    drawPolygon(canvas, createCirclePolygon(CENTER, CIRCLE_RADIUS), { strokeWidth: 4 });
    canvas.drawRect({ x: 100, y: 0, width: gapWidth, height: 100 }, createPaint({ blendMode: BlendMode.Clear }));
  });
}

function renderFill(strokes, point, gapTolerance, finder = new RegionFinder(PAGE_SIZE)) {
  return renderImage(PAGE_SIZE, canvas => drawFill(canvas, finder.findRegion(strokes, point, gapTolerance), 'red'));
}

it('fills only the interior of a circle with a 2 px gap', () => {
  const fill = renderFill(renderCircle({ gapWidth: 2 }), CENTER, DEFAULT_GAP_TOLERANCE);

  expect(getPixel(fill, CENTER)).toEqual([255, 0, 0, 255]);
  expect(findPixels(fill, (pixel, point) => pixel[3] > 0 && getDistance(point, CENTER) > CIRCLE_RADIUS + 4)).toEqual(
    [],
  );
});

it('leaks through the gap when the tolerance is lowered to 0', () => {
  const strokes = renderCircle({ gapWidth: 2 });
  const finder = new RegionFinder(PAGE_SIZE);
  finder.findRegion(strokes, CENTER, DEFAULT_GAP_TOLERANCE);

  expect(getAlpha(renderFill(strokes, CENTER, 0, finder), CORNER)).toBe(255);
});

it('leaves no paper between the fill and an antialiased line', () => {
  const strokes = renderCircle({ gapWidth: 0 });

  const page = renderImage(PAGE_SIZE, canvas => {
    drawPaper(canvas);
    drawImageAt(canvas, renderFill(strokes, CENTER, MAX_GAP_TOLERANCE), CORNER);
    drawImageAt(canvas, strokes, CORNER);
  });

  // Red and black have no green, so any green is paper.
  expect(findPixels(page, ([, green], point) => green > 0 && getDistance(point, CENTER) < CIRCLE_RADIUS)).toEqual([]);
});

it('fills the tips of a star at the largest tolerance', () => {
  const star = Array.from({ length: 10 }, (_, index) => {
    const [radius, angle] = [index % 2 === 0 ? 95 : 24, (index * Math.PI) / 5];
    return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
  });
  const strokes = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, star, { strokeWidth: 3 }));

  const page = renderImage(PAGE_SIZE, canvas => {
    drawImageAt(canvas, renderFill(strokes, CENTER, MAX_GAP_TOLERANCE), CORNER);
    drawImageAt(canvas, strokes, CORNER);
  });

  const isInStar = ({ x, y }) => isPointInPolygon({ x: x + 0.5, y: y + 0.5 }, star);
  expect(findPixels(page, (pixel, point) => pixel[3] < 32 && isInStar(point))).toEqual([]);
});

it('fills a cell that is smaller than the gap-closing disc', () => {
  const cell = { x: 96, y: 96, width: 8, height: 8 };
  const strokes = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, createRectPolygon(cell), { strokeWidth: 2 }));

  expect(new RegionFinder(PAGE_SIZE).findRegion(strokes, CENTER, MAX_GAP_TOLERANCE).bounds).toEqual(cell);
});

it('covers the whole page when there are no strokes', () => {
  const region = new RegionFinder(PAGE_SIZE).findRegion(null, CENTER, DEFAULT_GAP_TOLERANCE);

  expect(region.bounds).toEqual(createRect(PAGE_SIZE));
});

it('replaces the color of an earlier fill', () => {
  const region = new RegionFinder(PAGE_SIZE).findRegion(renderCircle({ gapWidth: 0 }), CENTER, DEFAULT_GAP_TOLERANCE);

  const fill = renderImage(PAGE_SIZE, canvas => {
    drawFill(canvas, region, '#FF0000');
    drawFill(canvas, region, '#0000FF');
  });

  expect(findPixels(fill, ([red]) => red > 0)).toEqual([]);
});

it.each([
  ['off the page', { x: -1, y: 20 }],
  ['on a line', { x: CENTER.x + CIRCLE_RADIUS, y: CENTER.y }],
])('finds no region for a point %s', (_, point) => {
  expect(new RegionFinder(PAGE_SIZE).findRegion(renderCircle({ gapWidth: 0 }), point, 3)).toBeNull();
});

it('rejects a gap tolerance out of range', () => {
  expect(() => new RegionFinder(PAGE_SIZE).findRegion(null, CENTER, 12)).toThrow('0..8, got 12');
});
