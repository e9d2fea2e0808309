import { createCirclePolygon, createRectPolygon } from '@/engine/geometry';
import { getImageSize, renderImage } from '@/engine/raster';
import { decodeImage, drawPolygon, findChangedPixels, findPixels, inlineBackgroundWork } from '@/engine/raster/testing';

import {
  createLayers,
  createMeadow,
  createMeadowOnBackground,
  drawPuppy,
  EAR,
  flattenOnPaper,
  HEAD,
  INK_COLOR,
  LASSO,
  PAGE_SIZE,
} from './testing/scene';
import { prepareUpload } from './upload';

const WIDE_PAGE_SIZE = { width: 1000, height: 160 };

function createStrokesPage(draw, size = PAGE_SIZE) {
  return createLayers({ images: { strokes: renderImage(size, draw) } }, size);
}

function drawRing(canvas, x, style) {
  drawPolygon(canvas, createCirclePolygon({ x, y: 80 }, 50), style);
}

it('uploads the layers flattened on paper', async () => {
  const layers = createMeadowOnBackground('photo');

  const { imagePng } = await prepareUpload(layers, LASSO, inlineBackgroundWork);

  expect(findChangedPixels(decodeImage(imagePng), flattenOnPaper(layers))).toEqual([]);
});

it.each([
  ['leaves out a hidden background', () => createMeadowOnBackground('photo', { visibility: { background: false } })],
  ['leaves out a faded background', () => createMeadowOnBackground('photo', { backgroundOpacity: 0.5 })],
  ['includes hidden fill and strokes', () => createMeadow({ visibility: { fill: false, strokes: false } })],
])('%s', async (_, createPage) => {
  const { imagePng } = await prepareUpload(createPage(), LASSO, inlineBackgroundWork);

  expect(findChangedPixels(decodeImage(imagePng), flattenOnPaper(createMeadow()))).toEqual([]);
});

describe('on a page over 1536 px', () => {
  const size = { width: 3072, height: 160 };
  let upload;
  beforeAll(async () => {
    const layers = createStrokesPage(canvas => drawRing(canvas, 100, { strokeWidth: 12 }), size);
    const lasso = createRectPolygon({ x: 40, y: 20, width: 120, height: 100 });
    upload = await prepareUpload(layers, lasso, inlineBackgroundWork);
  });

  it('downscales the image', () => {
    expect(getImageSize(decodeImage(upload.imagePng))).toEqual({ width: 1536, height: 80 });
  });

  it('draws the mask at the same scale, white inside and black outside', () => {
    const getExpectedLevel = ({ x, y }) => (x >= 20 && x < 80 && y >= 10 && y < 60 ? 255 : 0);

    const isMismatch = ([red, , , alpha], point) => red !== getExpectedLevel(point) || alpha !== 255;
    expect(findPixels(decodeImage(upload.maskPng), isMismatch)).toEqual([]);
  });

  it('gives the line width in upload pixels', () => {
    expect(upload.lineWidth).toBe(6);
  });
});

it.each([2, 5, 14])('measures lines that are %i px wide', async strokeWidth => {
  const layers = createStrokesPage(canvas => drawRing(canvas, 100, { strokeWidth }));

  expect((await prepareUpload(layers, LASSO, inlineBackgroundWork)).lineWidth).toBe(strokeWidth);
});

it('lists the main colors by area, without paper or antialiasing', async () => {
  const { palette } = await prepareUpload(createStrokesPage(drawPuppy), LASSO, inlineBackgroundWork);

  expect(palette).toEqual([HEAD.color, INK_COLOR, EAR.color]);
});

it('measures the style near the lasso only', async () => {
  const layers = createStrokesPage(canvas => {
    drawRing(canvas, 100, { color: '#CC0000', strokeWidth: 3 });
    [700, 850].forEach(x => drawRing(canvas, x, { color: '#0000CC', strokeWidth: 12 }));
  }, WIDE_PAGE_SIZE);

  const upload = await prepareUpload(layers, LASSO, inlineBackgroundWork);

  expect(upload).toMatchObject({ lineWidth: 3, palette: ['#CC0000'] });
});

it('measures the whole page when nothing is drawn near the lasso', async () => {
  const draw = canvas => drawRing(canvas, 850, { color: '#0000CC', strokeWidth: 8 });

  const upload = await prepareUpload(createStrokesPage(draw, WIDE_PAGE_SIZE), LASSO, inlineBackgroundWork);

  expect(upload).toMatchObject({ lineWidth: 8, palette: ['#0000CC'] });
});

it('gives no style hints for a blank page', async () => {
  const upload = await prepareUpload(createLayers({}), LASSO, inlineBackgroundWork);

  expect(upload).toMatchObject({ lineWidth: null, palette: [] });
});
