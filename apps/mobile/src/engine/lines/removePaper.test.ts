import { BlendMode, Skia } from '@shopify/react-native-skia';

import { createCirclePolygon, createRect, createRectPolygon, getDistance } from '@/engine/geometry';
import { createPaint, drawImageAt, Pipeline, renderImage } from '@/engine/raster';
import {
  drawPolygon,
  findChangedPixels,
  findPixels,
  getAlpha,
  getPixel,
  inlineBackgroundWork,
} from '@/engine/raster/testing';

import { createPaperSample, removePaper } from './removePaper';

const SIZE = { width: 120, height: 120 };
const CENTER = { x: 60, y: 60 };
const EYE_RADIUS = 25;
const SURROUND_POINT = { x: 60, y: 15 };

/** A round clip of an outlined eye. */
function createClip({ paperColor = 'white', inkColor = 'black', drawDetails = () => {} } = {}) {
  return renderImage(SIZE, canvas => {
    drawPolygon(canvas, createCirclePolygon(CENTER, 58), { color: paperColor });
    drawPolygon(canvas, createCirclePolygon(CENTER, EYE_RADIUS), { color: inkColor, strokeWidth: 4 });
    drawDetails(canvas);
  });
}

function createCutout(clip) {
  return Pipeline.run(inlineBackgroundWork, async pipeline => {
    const sample = await createPaperSample(pipeline, clip);
    return pipeline.detachImage(await removePaper(pipeline, clip, sample, createRect(SIZE)));
  });
}

function renderOnColor(image, color) {
  return renderImage(SIZE, canvas => {
    canvas.drawColor(Skia.Color(color));
    drawImageAt(canvas, image, { x: 0, y: 0 });
  });
}

it.each([
  ['white paper', 'white', 'black'],
  ['dim photographed paper', '#C8C0B0', '#303030'],
  ['a dark ground', '#101840', 'white'],
])('makes a surround of %s transparent', async (_, paperColor, inkColor) => {
  const cutout = await createCutout(createClip({ paperColor, inkColor }));

  expect(findPixels(cutout, (pixel, point) => pixel[3] > 0 && getDistance(point, CENTER) > EYE_RADIUS + 4)).toEqual([]);
  expect(getAlpha(cutout, { x: CENTER.x + EYE_RADIUS, y: CENTER.y })).toBeGreaterThan(190);
});

it('leaves no white fringe on a dark ground', async () => {
  const page = renderOnColor(await createCutout(createClip()), 'black');

  expect(findPixels(page, ([red], point) => red > 2 && getDistance(point, CENTER) > EYE_RADIUS + 1)).toEqual([]);
});

it('looks unchanged on white paper', async () => {
  const clip = createClip({ inkColor: '#C03060' });

  const cutout = await createCutout(clip);

  expect(findChangedPixels(renderOnColor(cutout, 'white'), renderOnColor(clip, 'white'), 8)).toEqual([]);
});

it('keeps enclosed white opaque although its outline has a small gap', async () => {
  const gap = createRectPolygon({ x: 59, y: 30, width: 2, height: 10 });

  const cutout = await createCutout(
    createClip({ drawDetails: canvas => drawPolygon(canvas, gap, { color: 'white' }) }),
  );

  expect(getPixel(cutout, CENTER)).toEqual([255, 255, 255, 255]);
});

it('takes white for the paper when more of the outline is another color', async () => {
  const grassPaint = createPaint({ color: '#40A040', blendMode: BlendMode.SrcATop });
  const drawGrass = canvas => canvas.drawRect({ x: 0, y: 40, ...SIZE }, grassPaint);

  const cutout = await createCutout(createClip({ drawDetails: drawGrass }));

  expect([getAlpha(cutout, SURROUND_POINT), getAlpha(cutout, { x: 60, y: 105 })]).toEqual([0, 255]);
});
