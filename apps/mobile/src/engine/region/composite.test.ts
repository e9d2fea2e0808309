import { BlendMode, Skia } from '@shopify/react-native-skia';

import { createRect, createRectPolygon } from '@/engine/geometry';
import { drawPaper, renderImage } from '@/engine/raster';
import { drawPolygon, findChangedPixels, findPixels, getPixel, inlineBackgroundWork } from '@/engine/raster/testing';

import { compositeResult, drawComposite } from './composite';
import {
  createLayers,
  createMeadow,
  createResultPng,
  drawPuppy,
  flattenOnPaper,
  isOutsideLasso,
  LASSO,
  PAGE_SIZE,
} from './testing/scene';

const drawBlack = canvas => canvas.drawColor(Skia.Color('black'));

async function renderCompared(layers, lasso, draw, bounds = createRect(layers.size)) {
  const composite = await compositeResult(layers, lasso, createResultPng(layers, draw), inlineBackgroundWork);
  return renderImage(bounds, canvas => {
    canvas.translate(-bounds.x, -bounds.y);
    drawComposite(canvas, layers, composite);
  });
}

it('changes no byte outside the lasso when the result inverts everything', async () => {
  const layers = createMeadow();

  const compared = await renderCompared(layers, LASSO, canvas =>
    canvas.drawColor(Skia.Color('white'), BlendMode.Difference),
  );

  const changedPixels = findChangedPixels(compared, flattenOnPaper(layers));
  expect(changedPixels.length).toBeGreaterThan(15_000);
  expect(changedPixels.filter(isOutsideLasso)).toEqual([]);
});

it('feathers over the first 4 px inside the lasso', async () => {
  const lasso = createRectPolygon({ x: 50, y: 20, width: 100, height: 100 });

  const compared = await renderCompared(createLayers({}), lasso, drawBlack);

  const [outside, ...ramp] = [49, 50, 51, 52, 53, 54].map(x => getPixel(compared, { x, y: 70 })[0]);
  expect(outside).toBe(255);
  expect(ramp.slice(1).every((level, index) => level < ramp[index])).toBe(true);
  expect(ramp.at(-1)).toBe(0);
});

it('does not feather along the edge of the page', async () => {
  const lasso = createRectPolygon({ x: -20, y: -20, width: 100, height: 100 });

  const compared = await renderCompared(createLayers({}), lasso, drawBlack);

  expect(getPixel(compared, { x: 0, y: 0 })).toEqual([0, 0, 0, 255]);
});

it('leaves no seam where the lasso overlaps itself', async () => {
  const outerLoop = createRectPolygon({ x: 20, y: 20, width: 120, height: 120 });
  const innerLoop = createRectPolygon({ x: 50, y: 50, width: 60, height: 60 });

  const compared = await renderCompared(createLayers({}), [...outerLoop, outerLoop[0], ...innerLoop], drawBlack);

  expect(getPixel(compared, { x: 110, y: 80 })).toEqual([0, 0, 0, 255]);
});

it('leaves no residue of a line that the result removed', async () => {
  const layers = createLayers({ images: { strokes: renderImage(PAGE_SIZE, drawPuppy) } });

  const compared = await renderCompared(layers, LASSO, drawPaper);

  expect(findPixels(compared, pixel => Math.min(...pixel) < 255)).toEqual([]);
});

it('shows a transparent result as paper', async () => {
  const compared = await renderCompared(createMeadow(), LASSO, canvas => canvas.clear(Skia.Color('transparent')));

  expect(getPixel(compared, { x: 100, y: 135 })).toEqual([255, 255, 255, 255]);
});

describe('on a page that is downscaled for upload', () => {
  const size = { width: 4096, height: 120 };
  const lasso = createRectPolygon({ x: 3000, y: 10, width: 200, height: 100 });
  const viewedRect = { x: 2950, y: 0, width: 300, height: 120 };
  const drawSquare = canvas => drawPolygon(canvas, createRectPolygon({ x: 1155, y: 9, width: 12, height: 12 }));

  it('puts the result at its position on the page', async () => {
    const compared = await renderCompared(createLayers({}, size), lasso, drawSquare, viewedRect);

    const darkXs = findPixels(compared, ([red], { y }) => y === 40 && red < 128).map(({ x }) => x + viewedRect.x);
    expect([darkXs[0], darkXs.at(-1)]).toEqual([3080, 3111]);
  });

  it('keeps the position and darkness of a thin line that crosses the seam', async () => {
    const line = createRectPolygon({ x: 0, y: 90, width: size.width, height: 1 });
    const layers = createLayers({ images: { strokes: renderImage(size, canvas => drawPolygon(canvas, line)) } }, size);

    const compared = await renderCompared(layers, lasso, drawSquare, viewedRect);

    expect(findPixels(compared, ([red], { y }) => y > 80 && red !== (y === 90 ? 0 : 255))).toEqual([]);
  });
});
