import { createEmptyLayers } from '@/engine/layers';

import { LayerEditor } from './LayerEditor';

const FILL_POINT = { x: 5, y: 5 };

it('caches only as many undo steps as fit in its memory budget', () => {
  const editor = new LayerEditor(createEmptyLayers({ width: 2048, height: 1536 }), jest.fn());
  for (const color of ['#FF0000', '#00FF00', '#0000FF', '#FFFF00']) {
    editor.applyEdit({ type: 'fill', point: FILL_POINT, color, gapTolerance: 0 });
  }

  const results = [editor.revertEdit(), editor.revertEdit(), editor.revertEdit()];

  expect(results).toEqual([true, true, false]);
  editor.dispose();
});

it('no longer bounds a fill by a line that was undone', () => {
  const editor = new LayerEditor(createEmptyLayers({ width: 80, height: 60 }), jest.fn());
  const points = [-10, 70].map(y => [40, y, 1]);
  editor.applyEdit({
    type: 'stroke',
    stroke: { brush: 'monoline', color: '#000000', size: 6, opacity: 1, seed: 1, points },
  });
  expect(editor.findFillRegion(FILL_POINT, 3).bounds.width).toBeLessThan(80);

  editor.revertEdit();

  expect(editor.findFillRegion(FILL_POINT, 3).bounds.width).toBe(80);
});
