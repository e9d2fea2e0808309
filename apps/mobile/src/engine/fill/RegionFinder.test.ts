import { BlendMode } from '@shopify/react-native-skia';

import { BRUSHES, drawStroke } from '@/engine/brushes';
import { createCirclePolygon, createRect, createRectPolygon, getDistance, isPointInPolygon } from '@/engine/geometry';
import { createImageFromPixels, createPaint, drawImageAt, drawPaper, readPixels, renderImage } from '@/engine/raster';
import { drawPolygon, findPixels, getAlpha, getPixel } from '@/engine/raster/testing';

import { DEFAULT_GAP_TOLERANCE, MAX_GAP_TOLERANCE, MIN_BOUNDARY_ALPHA, MIN_EDGE_ALPHA_STEP } from './constants';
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

async function renderFill(strokes, point, gapTolerance, finder = new RegionFinder(PAGE_SIZE)) {
  const region = await finder.findRegion(strokes, point, gapTolerance);
  return renderImage(PAGE_SIZE, canvas => drawFill(canvas, region, 'red'));
}

it('fills only the interior of a circle with a 2 px gap', async () => {
  const fill = await renderFill(renderCircle({ gapWidth: 2 }), CENTER, DEFAULT_GAP_TOLERANCE);

  expect(getPixel(fill, CENTER)).toEqual([255, 0, 0, 255]);
  expect(findPixels(fill, (pixel, point) => pixel[3] > 0 && getDistance(point, CENTER) > CIRCLE_RADIUS + 4)).toEqual(
    [],
  );
});

it('leaks through the gap when the tolerance is lowered to 0', async () => {
  const strokes = renderCircle({ gapWidth: 2 });
  const finder = new RegionFinder(PAGE_SIZE);
  await finder.findRegion(strokes, CENTER, DEFAULT_GAP_TOLERANCE);

  expect(getAlpha(await renderFill(strokes, CENTER, 0, finder), CORNER)).toBe(255);
});

it('leaves no paper between the fill and an antialiased line', async () => {
  const strokes = renderCircle({ gapWidth: 0 });

  const fill = await renderFill(strokes, CENTER, MAX_GAP_TOLERANCE);

  const page = renderImage(PAGE_SIZE, canvas => {
    drawPaper(canvas);
    drawImageAt(canvas, fill, CORNER);
    drawImageAt(canvas, strokes, CORNER);
  });

  // Red and black have no green, so any green is paper.
  expect(findPixels(page, ([, green], point) => green > 0 && getDistance(point, CENTER) < CIRCLE_RADIUS)).toEqual([]);
});

describe.each([
  ['pencil', 0.2],
  ['pencil', 0.9],
  ['crayon', 0.5],
  ['marker', 0.5],
])('inside a %s circle drawn at pressure %d', (brush, pressure) => {
  const { defaultSize: size, defaultOpacity: opacity } = BRUSHES[brush];
  let strokes, fill;
  beforeAll(async () => {
    const circle = createCirclePolygon(CENTER, CIRCLE_RADIUS);
    const points = [...circle, ...circle.slice(0, 4)].map(({ x, y }) => [x, y, pressure]);
    strokes = renderImage(PAGE_SIZE, canvas =>
      drawStroke(canvas, { brush, color: '#000000', size, opacity, seed: 1, points }),
    );
    fill = await renderFill(strokes, CENTER, DEFAULT_GAP_TOLERANCE);
  });

  it('does not leak through the grain', () => {
    expect(getAlpha(fill, CORNER)).toBe(0);
  });

  it('leaves no paper between the fill and the line', () => {
    const [fillPixels, linePixels] = [readPixels(fill), readPixels(strokes)];
    const getAlphaOffset = ({ x, y }) => (y * PAGE_SIZE.width + x) * 4 + 3;
    const isFilledUpToLine = y => {
      const offsets = Array.from({ length: CIRCLE_RADIUS }, (_, step) => getAlphaOffset({ x: CENTER.x - step, y }));
      const lineIndex = offsets.findIndex(offset => linePixels[offset] >= MIN_BOUNDARY_ALPHA);
      return offsets.slice(0, lineIndex + 1).every(offset => fillPixels[offset] === 255);
    };

    const rows = Array.from({ length: 60 }, (_, index) => CENTER.y - 30 + index);
    expect(rows.filter(y => !isFilledUpToLine(y))).toEqual([]);
  });
});

it('continues under the softest line until its alpha stops rising', async () => {
  const lineTop = 50;
  const getRowAlpha = y => (y < lineTop ? 0 : Math.min(250, MIN_BOUNDARY_ALPHA + (y - lineTop) * MIN_EDGE_ALPHA_STEP));
  const size = { width: 1, height: 200 };
  const alphas = Array.from({ length: size.height }, (_, y) => getRowAlpha(y));
  const strokes = createImageFromPixels(Uint8Array.from(alphas.flatMap(alpha => [0, 0, 0, alpha])), size);

  const region = await new RegionFinder(size).findRegion(strokes, CORNER, 0);

  expect(region.bounds.height).toBe(alphas.indexOf(250) + 1);
});

it('fills the tips of a star at the largest tolerance', async () => {
  const star = Array.from({ length: 10 }, (_, index) => {
    const [radius, angle] = [index % 2 === 0 ? 95 : 24, (index * Math.PI) / 5];
    return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
  });
  const strokes = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, star, { strokeWidth: 3 }));

  const fill = await renderFill(strokes, CENTER, MAX_GAP_TOLERANCE);

  const page = renderImage(PAGE_SIZE, canvas => {
    drawImageAt(canvas, fill, CORNER);
    drawImageAt(canvas, strokes, CORNER);
  });

  const isInStar = ({ x, y }) => isPointInPolygon({ x: x + 0.5, y: y + 0.5 }, star);
  expect(findPixels(page, (pixel, point) => pixel[3] < MIN_BOUNDARY_ALPHA && isInStar(point))).toEqual([]);
});

it('fills a cell that is smaller than the gap-closing disc', async () => {
  const cell = { x: 96, y: 96, width: 8, height: 8 };
  const strokes = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, createRectPolygon(cell), { strokeWidth: 2 }));

  const region = await new RegionFinder(PAGE_SIZE).findRegion(strokes, CENTER, MAX_GAP_TOLERANCE);

  expect(region.bounds).toEqual(cell);
});

it('covers the whole page when there are no strokes', async () => {
  const region = await new RegionFinder(PAGE_SIZE).findRegion(null, CENTER, DEFAULT_GAP_TOLERANCE);

  expect(region.bounds).toEqual(createRect(PAGE_SIZE));
});

it('replaces the color of an earlier fill', async () => {
  const region = await new RegionFinder(PAGE_SIZE).findRegion(
    renderCircle({ gapWidth: 0 }),
    CENTER,
    DEFAULT_GAP_TOLERANCE,
  );

  const fill = renderImage(PAGE_SIZE, canvas => {
    drawFill(canvas, region, '#FF0000');
    drawFill(canvas, region, '#0000FF');
  });

  expect(findPixels(fill, ([red]) => red > 0)).toEqual([]);
});

it.each([
  ['off the page', { x: -1, y: 20 }],
  ['on a line', { x: CENTER.x + CIRCLE_RADIUS, y: CENTER.y }],
])('finds no region for a point %s', async (_, point) => {
  expect(await new RegionFinder(PAGE_SIZE).findRegion(renderCircle({ gapWidth: 0 }), point, 3)).toBeNull();
});

it('rejects a gap tolerance out of range', async () => {
  await expect(new RegionFinder(PAGE_SIZE).findRegion(null, CENTER, 12)).rejects.toThrow('0..8, got 12');
});

describe('time slicing', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Returns the region, and whether a timer that was already due ran during the search. */
  async function findRegionWithClockStep(stepMs) {
    let timeMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += stepMs));
    let hasYielded = false;
    setTimeout(() => (hasYielded = true), 0);
    const region = await new RegionFinder(PAGE_SIZE).findRegion(
      renderCircle({ gapWidth: 2 }),
      CORNER,
      DEFAULT_GAP_TOLERANCE,
    );
    return { region, hasYielded };
  }

  it('yields to the event loop during a long search', async () => {
    expect((await findRegionWithClockStep(10)).hasYielded).toBe(true);
  });

  it('does not yield during a short search', async () => {
    expect((await findRegionWithClockStep(0)).hasYielded).toBe(false);
  });

  it('finds the same pixels when it yields', async () => {
    const uninterrupted = await findRegionWithClockStep(0);

    const sliced = await findRegionWithClockStep(100);

    expect(readPixels(sliced.region.image)).toEqual(readPixels(uninterrupted.region.image));
  });
});
