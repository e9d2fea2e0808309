import { Skia } from '@shopify/react-native-skia';

import { RegionFinder } from '@/engine/fill';
import { changeLayers, createEmptyLayers } from '@/engine/layers';
import { flattenLayers } from '@/engine/layers/testing';
import { renderImage } from '@/engine/raster';
import { getAlpha, getPixel, inlineBackgroundWork } from '@/engine/raster/testing';
import { TimeSlicer } from '@/engine/scheduling';
import { createTestTextItem } from '@/engine/text/testing';

import { renderEdit } from './renderEdit';

const PAGE_SIZE = { width: 80, height: 60 };
const CENTER = { x: 40, y: 30 };
const [RED, BLUE, BLACK] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [0, 0, 0, 255],
];

function createLine(brush, color, ...points) {
  return { brush, color, size: 10, opacity: 1, seed: 1, points: points.map(([x, y]) => [x, y, 1]) };
}

/** It divides the page into a left and a right region. */
const verticalLine = { type: 'stroke', stroke: createLine('monoline', '#000000', [40, -10], [40, 70]) };
const eraserStroke = createLine('eraser', '#000000', [0, 30], [80, 30]);
const leftRegion = { point: { x: 10, y: 10 }, gapTolerance: 3 };
const leftFill = { type: 'fill', color: '#FF0000', ...leftRegion };

function createPhotoLayers() {
  const background = renderImage(PAGE_SIZE, canvas => canvas.drawColor(Skia.Color('#0000FF')));
  return changeLayers(createEmptyLayers(PAGE_SIZE), { images: { background }, backgroundKind: 'photo' });
}

async function renderEdits(edits, readImageFile) {
  const services = { backgroundWork: inlineBackgroundWork, readImageFile, slicer: new TimeSlicer() };
  let layers = createPhotoLayers();
  for (const edit of edits) {
    ({ layers } = await renderEdit(layers, edit, { ...services, regionFinder: new RegionFinder(PAGE_SIZE) }));
  }
  return layers;
}

it('paints a stroke on the strokes layer and allocates no other', async () => {
  const { images } = await renderEdits([verticalLine]);

  expect(getPixel(images.strokes, CENTER)).toEqual(BLACK);
  expect(images.fill).toBeNull();
});

it('stacks a fill between the background and the lines', async () => {
  const page = flattenLayers(await renderEdits([verticalLine, leftFill]), { hasPaper: true });

  expect([10, 40, 70].map(x => getPixel(page, { x, y: 30 }))).toEqual([RED, BLACK, BLUE]);
});

it('keeps a stay-in-lines stroke inside the region where it starts', async () => {
  const stroke = createLine('monoline', '#FF0000', [10, 10], [70, 10]);

  const { images } = await renderEdits([verticalLine, { type: 'stayInLines', stroke, ...leftRegion }]);

  expect([20, 60].map(x => getAlpha(images.fill, { x, y: 10 }))).toEqual([255, 0]);
});

it('erases lines and fill but not the background', async () => {
  const page = flattenLayers(await renderEdits([verticalLine, leftFill, { type: 'erase', stroke: eraserStroke }]), {
    hasPaper: true,
  });

  expect([10, 40].map(x => getPixel(page, { x, y: 30 }))).toEqual([BLUE, BLUE]);
});

it.each([{ type: 'eraseBackground', stroke: eraserStroke }, { type: 'clearBackground' }])(
  '$type removes the background and keeps the strokes',
  async edit => {
    const page = flattenLayers(await renderEdits([verticalLine, edit]), { hasPaper: false });

    expect(getAlpha(page, { x: 10, y: 30 })).toBe(0);
    expect(getPixel(page, CENTER)).toEqual(BLACK);
  },
);

it('leaves a hidden layer out of the page', async () => {
  const layers = await renderEdits([verticalLine, { type: 'setLayerVisibility', kind: 'strokes', visible: false }]);

  expect(getPixel(flattenLayers(layers, { hasPaper: true }), CENTER)).toEqual(BLUE);
});

it('unhides the layer that a tool changes', async () => {
  const layers = await renderEdits([{ type: 'setLayerVisibility', kind: 'strokes', visible: false }, verticalLine]);

  expect(layers.visibility.strokes).toBe(true);
});

it('fades the background toward the paper', async () => {
  const page = flattenLayers(await renderEdits([{ type: 'setBackgroundOpacity', opacity: 0.2 }]), { hasPaper: true });

  expect(getPixel(page, CENTER)[0]).toBeCloseTo(204, -1);
});

it('replaces pixels with those of a paste, transparent ones included', async () => {
  const bounds = { x: 30, y: 20, width: 20, height: 20 };
  const paste = { type: 'paste', bounds, imagePaths: { strokes: 'empty.png' } };

  const { images } = await renderEdits([verticalLine, paste], () => renderImage(bounds, () => {}).encodeToBytes());

  expect([19, 20, 39, 40].map(y => getAlpha(images.strokes, { x: 40, y }))).toEqual([255, 0, 0, 255]);
});

it('keeps the stacking order of a text item that is changed', async () => {
  const items = [{ id: 'a' }, { id: 'b' }, { id: 'a', text: 'Changed' }].map(createTestTextItem);

  const { textItems } = await renderEdits(items.map(item => ({ type: 'setText', item })));

  expect(textItems).toEqual([items[2], items[1]]);
});
