import { createCirclePolygon, createRectPolygon, getDistance } from '@/engine/geometry';
import { applyPatch, drawLayers, RASTER_LAYER_KINDS } from '@/engine/layers';
import { drawImageScaled, drawPaper, getImageSize, renderImage } from '@/engine/raster';
import {
  decodeImage,
  drawPolygon,
  findChangedPixels,
  getAlpha,
  getPixel,
  inlineBackgroundWork,
} from '@/engine/raster/testing';

import { copyClip, mergeClip } from './clip';
import { loadClipPreview } from './clipImage';
import { createMeadow, createMeadowOnBackground, fillRegion, flattenOnPaper, LASSO, PAGE_SIZE } from './testing/scene';

/** The clip is an outlined ball, pasted at twice its size across the horizon. */
const DESTINATION = { x: 60, y: 70, width: 80, height: 80 };
const BALL_CENTER = { x: 100, y: 110 };

const isOutsideBall = point => getDistance(point, BALL_CENTER) > 40;

function createBallClip() {
  return renderImage({ width: 40, height: 40 }, canvas => {
    const ball = createCirclePolygon({ x: 20, y: 20 }, 16);
    drawPolygon(canvas, ball, { color: '#FF7A6E' });
    drawPolygon(canvas, ball, { strokeWidth: 3 });
  });
}

async function createPatch(layers, clip, destination, paperRemoved = false) {
  const preview = await loadClipPreview({ png: clip.encodeToBytes(), paperRemoved }, inlineBackgroundWork);
  return mergeClip(layers, preview, destination, inlineBackgroundWork);
}

async function pasteClip(layers, clip, destination, paperRemoved) {
  const { bounds, pngs } = await createPatch(layers, clip, destination, paperRemoved);
  const images = Object.fromEntries(Object.entries(pngs).map(([kind, png]) => [kind, decodeImage(png)]));
  return applyPatch(layers, { bounds, images });
}

it('copies the inside of the lasso on paper, and nothing outside it', async () => {
  const clip = await copyClip(createMeadow(), LASSO, inlineBackgroundWork);

  expect(getImageSize(clip)).toEqual({ width: 140, height: 140 });
  expect(getPixel(clip, { x: 70, y: 70 })).toEqual([255, 255, 255, 255]);
  expect(getPixel(clip, { x: 70, y: 130 })).toEqual([0xb8, 0xe6, 0x88, 255]);
  expect(getAlpha(clip, { x: 2, y: 130 })).toBe(0);
});

describe.each([
  ['no background', () => createMeadow()],
  ['a generated background', () => createMeadowOnBackground('generated')],
  ['a photo', () => createMeadowOnBackground('photo')],
])('pasting on %s', (_, createPage) => {
  let layers, pasted;
  beforeAll(async () => {
    layers = createPage();
    pasted = await pasteClip(layers, createBallClip(), DESTINATION);
  });

  it('restacks to the clip over the page within 2 levels', () => {
    const expected = renderImage(PAGE_SIZE, canvas => {
      drawPaper(canvas);
      drawLayers(canvas, layers);
      drawImageScaled(canvas, createBallClip(), DESTINATION);
    });

    expect(findChangedPixels(flattenOnPaper(pasted), expected, 2)).toEqual([]);
  });

  it('changes no byte that the clip does not cover', () => {
    const changedPixels = RASTER_LAYER_KINDS.filter(kind => pasted.images[kind] !== null).flatMap(kind =>
      findChangedPixels(pasted.images[kind], layers.images[kind]),
    );

    expect(changedPixels.filter(isOutsideBall)).toEqual([]);
  });

  it('lets Fill recolor the clip, also across a line that it covers', async () => {
    const page = flattenOnPaper(await fillRegion(pasted, BALL_CENTER, '#0000FF'));

    expect(getPixel(page, { x: 100, y: 133 })).toEqual([0, 0, 255, 255]);
    expect(findChangedPixels(page, flattenOnPaper(pasted)).filter(isOutsideBall)).toEqual([]);
  });
});

it('never overwrites a photo', async () => {
  const patch = await createPatch(createMeadowOnBackground('photo'), createBallClip(), DESTINATION);

  expect(Object.keys(patch.pngs).sort()).toEqual(['fill', 'strokes']);
});

describe('a clip that is larger than its preview', () => {
  const size = { width: 16_000, height: 150 };
  const destination = { x: -8000, y: 0, ...size };

  /** On the page, a 1 px line is at x = 30, and a block spans x = 100 to 200. */
  function createLargeClip() {
    return renderImage(size, canvas => {
      drawPaper(canvas);
      drawPolygon(canvas, createRectPolygon({ x: 8030, y: 0, width: 1, height: 150 }));
      drawPolygon(canvas, createRectPolygon({ x: 8100, y: 0, width: 100, height: 150 }), { color: '#FF0000' });
    });
  }

  it('is pasted at its full resolution', async () => {
    const page = flattenOnPaper(await pasteClip(createMeadow(), createLargeClip(), destination));

    expect([29, 30, 31].map(x => getPixel(page, { x, y: 50 })[0])).toEqual([255, 0, 255]);
  });

  it('is pasted without its paper after Remove paper', async () => {
    const layers = createMeadowOnBackground('photo');

    const page = flattenOnPaper(await pasteClip(layers, createLargeClip(), destination, true));

    expect(getPixel(page, { x: 60, y: 50 })).toEqual(getPixel(layers.images.background, { x: 60, y: 50 }));
    expect(getPixel(page, { x: 150, y: 50 })).toEqual([255, 0, 0, 255]);
  });
});
