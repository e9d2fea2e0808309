import { BlendMode, Skia } from '@shopify/react-native-skia';

import { drawStroke } from '@/engine/brushes';
import { DEFAULT_GAP_TOLERANCE, RegionFinder } from '@/engine/fill';
import { createCirclePolygon, createRect, getDistance } from '@/engine/geometry';
import { changeLayers, paintLayer, RASTER_LAYER_KINDS } from '@/engine/layers';
import { renderImage } from '@/engine/raster';
import {
  decodeImage,
  drawPolygon,
  findChangedPixels,
  findPixels,
  getAlpha,
  getPixel,
  inlineBackgroundWork,
} from '@/engine/raster/testing';

import { separatePicture } from './merge';
import {
  createLayers,
  createMeadow,
  createMeadowOnBackground,
  createResultPng,
  drawPuppy,
  EAR,
  fillRegion,
  flattenOnPaper,
  HEAD,
  HORIZON_Y,
  isOutsideLasso,
  keepResult,
  PAGE_SIZE,
} from './testing/scene';

const BLUE = [0, 0, 255, 255];
const EAR_OUTLINE_POINT = { x: EAR.center.x - EAR.radius, y: EAR.center.y };

const getDistanceToEarCenter = ({ x, y }) => getDistance({ x: x + 0.5, y: y + 0.5 }, EAR.center);
const isOutsideEar = point => getDistanceToEarCenter(point) > EAR.radius + 2;
const hideBackground = layers => changeLayers(layers, { visibility: { background: false } });

function createWideStroke(brush) {
  const points = [0, 100, 200].map(x => [x, EAR.center.y, 1]);
  return { brush, color: '#0000FF', size: 60, opacity: 1, seed: 1, points };
}

describe.each([
  ['no background', () => createMeadow()],
  ['a generated background', () => createMeadowOnBackground('generated')],
  ['a photo', () => createMeadowOnBackground('photo')],
])('keeping a result on %s', (_, createPage) => {
  let layers, compared, kept;
  beforeAll(async () => {
    layers = createPage();
    ({ compared, kept } = await keepResult(layers, canvas => {
      canvas.drawColor(Skia.Color('#FF000020'));
      drawPuppy(canvas);
    }));
  });

  it('restacks to what Compare showed within 2 levels', () => {
    expect(findChangedPixels(flattenOnPaper(kept), compared, 2)).toEqual([]);
  });

  it('changes no byte of any layer outside the lasso', () => {
    const changedPixels = RASTER_LAYER_KINDS.filter(kind => kept.images[kind] !== null).flatMap(kind =>
      findChangedPixels(kept.images[kind], layers.images[kind]),
    );

    expect(changedPixels.length).toBeGreaterThan(0);
    expect(changedPixels.filter(isOutsideLasso)).toEqual([]);
  });
});

describe.each([
  ['no background', () => createMeadow()],
  ['a generated background', () => createMeadowOnBackground('generated')],
])('editing a result kept on %s', (_, createPage) => {
  let kept;
  beforeAll(async () => {
    ({ kept } = await keepResult(createPage(), drawPuppy));
  });

  it('recolors the whole ear with Fill', async () => {
    const page = flattenOnPaper(await fillRegion(kept, EAR.center, '#0000FF'));

    // Neither blue nor the ink has this much red.
    const isBrown = ([red], point) => red > 56 && getDistanceToEarCenter(point) < EAR.radius;
    expect(getPixel(page, EAR.center)).toEqual(BLUE);
    expect(findPixels(page, isBrown)).toEqual([]);
  });

  it('does not flood past the outline of the ear', async () => {
    const page = flattenOnPaper(await fillRegion(kept, EAR.center, '#0000FF'));

    expect(findChangedPixels(page, flattenOnPaper(kept)).filter(isOutsideEar)).toEqual([]);
  });

  it('does not cover the outline of the ear', async () => {
    const page = flattenOnPaper(await fillRegion(kept, EAR.center, '#FFFFFF'));

    const isOnOutline = point => Math.abs(getDistanceToEarCenter(point) - EAR.radius) < 1;
    expect(findPixels(page, ([red], point) => red > 56 && isOnOutline(point))).toEqual([]);
  });

  it('keeps a Stay-in-lines stroke inside the ear', async () => {
    const region = await new RegionFinder(PAGE_SIZE).findRegion(kept.images.strokes, EAR.center, DEFAULT_GAP_TOLERANCE);

    const paint = renderImage(PAGE_SIZE, canvas => drawStroke(canvas, createWideStroke('monoline'), region));

    expect(getPixel(paint, EAR.center)).toEqual(BLUE);
    expect(findPixels(paint, (pixel, point) => pixel[3] > 0 && isOutsideEar(point))).toEqual([]);
  });

  it('removes the outline with the eraser', () => {
    const erased = ['fill', 'strokes'].reduce(
      (layers, kind) =>
        paintLayer(layers, kind, createRect(PAGE_SIZE), canvas => drawStroke(canvas, createWideStroke('eraser'))),
      kept,
    );

    const isDark = ([red], { y }) => red < 110 && Math.abs(y - EAR.center.y) < 20;
    expect(findPixels(flattenOnPaper(erased), isDark)).toEqual([]);
  });

  it('fills across the seam without a trace of it', async () => {
    const page = flattenOnPaper(await fillRegion(kept, { x: 5, y: 155 }, '#0000FF'));

    expect(findPixels(page, ([, , blue], { y }) => y > HORIZON_Y + 3 && blue < 250)).toEqual([]);
  });

  it('goes through another round', async () => {
    const second = await keepResult(kept, canvas => drawPolygon(canvas, createCirclePolygon(HEAD.center, 4)));

    expect(findChangedPixels(flattenOnPaper(second.kept), second.compared, 2)).toEqual([]);
  });
});

it('keeps bare paper transparent', async () => {
  const { kept } = await keepResult(createMeadow(), drawPuppy);

  expect(getAlpha(kept.images.fill, { x: 100, y: 20 })).toBe(0);
});

it('bounds a fill by the border of a shape that has no outline', async () => {
  const { kept } = await keepResult(createMeadow(), canvas => drawPuppy(canvas, { hasOutline: false }));

  const page = flattenOnPaper(await fillRegion(kept, EAR.center, '#0000FF'));

  // Where three colors meet, smoothing moves the border by a pixel or two.
  const isBeyondBorder = point => getDistanceToEarCenter(point) > EAR.radius + 3;
  expect(getPixel(page, EAR.center)).toEqual(BLUE);
  expect(findChangedPixels(page, flattenOnPaper(kept)).filter(isBeyondBorder)).toEqual([]);
});

it('moves everything inside the lasso into a photo', async () => {
  const { kept } = await keepResult(createMeadowOnBackground('photo'), drawPuppy);

  const alphas = RASTER_LAYER_KINDS.map(kind => getAlpha(kept.images[kind], { x: 100, y: HORIZON_Y }));
  expect(alphas).toEqual([255, 0, 0]);
});

it.each([
  ['hidden', { visibility: { background: false } }],
  ['faded', { backgroundOpacity: 0.4 }],
])('treats a %s photo as absent', async (_, changes) => {
  const layers = createMeadowOnBackground('photo', changes);

  const { compared, kept } = await keepResult(layers, drawPuppy);

  expect(kept.images.background).toBe(layers.images.background);
  expect(findChangedPixels(flattenOnPaper(hideBackground(kept)), compared, 2)).toEqual([]);
});

it('shows the fill and strokes layers again', async () => {
  const { kept } = await keepResult(createMeadow({ visibility: { fill: false, strokes: false } }), drawPuppy);

  expect(kept.visibility).toMatchObject({ fill: true, strokes: true });
});

it('leaves no outline of the lasso after ten rounds with the tint that the server can leave', async () => {
  const dot = { x: 100, y: 70 };
  const original = createMeadow();
  let layers = original;

  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    ({ kept: layers } = await keepResult(layers, canvas => {
      drawPolygon(canvas, createCirclePolygon(dot, 1 + roundIndex));
      canvas.drawColor(Skia.Color('#020202'), BlendMode.Difference);
    }));
  }

  const changedPixels = findChangedPixels(flattenOnPaper(layers), flattenOnPaper(original), 2);
  expect(changedPixels.filter(point => getDistance(point, dot) > 16)).toEqual([]);
});

describe('separatePicture', () => {
  let resultPng, layers;
  beforeAll(async () => {
    resultPng = createResultPng(createMeadow(), drawPuppy);
    layers = createLayers(await separatePicture(resultPng, PAGE_SIZE, inlineBackgroundWork));
  });

  it('restacks to the picture within 2 levels', () => {
    expect(findChangedPixels(flattenOnPaper(layers), decodeImage(resultPng), 2)).toEqual([]);
  });

  it('puts the colors in a generated background and the lines in the strokes', () => {
    expect(layers.backgroundKind).toBe('generated');
    expect(getPixel(layers.images.background, EAR.center)).toEqual([0xb0, 0x78, 0x48, 255]);
    expect(getAlpha(layers.images.strokes, EAR.center)).toBe(0);
    expect(getAlpha(layers.images.strokes, EAR_OUTLINE_POINT)).toBeGreaterThan(200);
  });
});
