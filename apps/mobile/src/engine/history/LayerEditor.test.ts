import { createEmptyLayers } from '@/engine/layers';
import { getAlpha, inlineBackgroundWork } from '@/engine/raster/testing';

import { LayerEditor } from './LayerEditor';

const SMALL_PAGE_SIZE = { width: 80, height: 60 };
const FILL_POINT = { x: 5, y: 5 };
const verticalLine = {
  type: 'stroke',
  stroke: { brush: 'monoline', color: '#000000', size: 6, opacity: 1, seed: 1, points: [-10, 70].map(y => [40, y, 1]) },
};

function replayEdits(pageSize, edits) {
  return LayerEditor.replayEdits(createEmptyLayers(pageSize), edits, { backgroundWork: inlineBackgroundWork });
}

it('caches only as many undo steps as fit in its memory budget', async () => {
  const colors = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00'];
  const fills = colors.map(color => ({ type: 'fill', point: FILL_POINT, color, gapTolerance: 0 }));
  const editor = await replayEdits({ width: 2048, height: 1536 }, fills);

  const results = [editor.applyCachedStep('undo'), editor.applyCachedStep('undo'), editor.applyCachedStep('undo')];

  expect(results).toEqual([true, true, false]);
  editor.dispose();
});

it('redoes an undone edit from the cache', async () => {
  const editor = await replayEdits(SMALL_PAGE_SIZE, [verticalLine]);
  editor.applyCachedStep('undo');

  editor.applyCachedStep('redo');

  expect(getAlpha(editor.layers.images.strokes, { x: 40, y: 30 })).toBe(255);
});

it('drops the cached redo steps at a new edit', async () => {
  const editor = await replayEdits(SMALL_PAGE_SIZE, [verticalLine]);
  editor.applyCachedStep('undo');

  editor.addUndoStep(await editor.renderEdit({ type: 'setBackgroundOpacity', opacity: 0.5 }));

  expect(editor.applyCachedStep('redo')).toBe(false);
});

it.each([
  ['keeps', 'a quarter of the page', { width: 40, height: 30 }, true],
  ['frees', 'half of the page', { width: 80, height: 30 }, false],
])('%s the undo cache for %s', async (_verb, _areaName, area, isExpectedInCache) => {
  const editor = await replayEdits(SMALL_PAGE_SIZE, [verticalLine]);

  editor.freeUndoCacheForArea(area);

  expect(editor.applyCachedStep('undo')).toBe(isExpectedInCache);
});

it('no longer bounds a fill by a line that was undone', async () => {
  const editor = await replayEdits(SMALL_PAGE_SIZE, [verticalLine]);
  expect((await editor.findFillRegion(FILL_POINT, 3)).bounds.width).toBeLessThan(80);

  editor.applyCachedStep('undo');

  expect((await editor.findFillRegion(FILL_POINT, 3)).bounds.width).toBe(80);
});
