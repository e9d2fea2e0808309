import { getRulerDegrees, ROTATION_HANDLE_OFFSET, RULER_THICKNESS } from '@/engine/ruler';

import { createTestEditor } from './testing/createTestEditor';

const CENTER = { x: 150, y: 150 };
const TOP_EDGE_Y = CENTER.y - RULER_THICKNESS / 2;

function createEditorWithRuler() {
  const harness = createTestEditor();
  harness.editor.ruler.toggleVisibility();
  return harness;
}

function listDistinctYValues(edit) {
  return [...new Set(edit.stroke.points.map(([, y]) => y))];
}

it('straightens a stroke that starts near the edge, so that its side touches the ruler', () => {
  const harness = createEditorWithRuler();

  harness.dragThrough([
    { x: 40, y: TOP_EDGE_Y - 15 },
    { x: 120, y: 40 },
    { x: 250, y: 170 },
  ]);

  expect(listDistinctYValues(harness.edits[0])).toEqual([TOP_EDGE_Y - harness.edits[0].stroke.size / 2]);
});

it('does not guide a stroke that starts away from the edge', () => {
  const harness = createEditorWithRuler();

  harness.dragThrough([
    { x: 40, y: 20 },
    { x: 120, y: 60 },
  ]);

  expect(listDistinctYValues(harness.edits[0])).toEqual(expect.arrayContaining([20, 60]));
});

it('moves with a finger on its body, also in pen-only mode', () => {
  const harness = createEditorWithRuler();
  const { center } = harness.editor.ruler.getRuler();
  harness.updateSettings({ isPenOnly: true });

  harness.dragThrough([CENTER, { x: 170, y: 200 }]);

  expect(harness.editor.ruler.getRuler()).toEqual({ center: { x: center.x + 20, y: center.y + 50 }, angle: 0 });
});

it('rotates by a handle and snaps to 45°', () => {
  const harness = createEditorWithRuler();

  harness.dragThrough([
    { x: CENTER.x + ROTATION_HANDLE_OFFSET, y: CENTER.y },
    { x: 250, y: 53 },
  ]);

  expect(harness.editor.ruler.getRuler().angle).toBe(-Math.PI / 4);
});

it('rotates with two fingers and leaves the page as it is', () => {
  const harness = createEditorWithRuler();
  const viewport = harness.editor.viewport.getViewport();
  harness.pressPointer({ x: 100, y: 150 });

  harness.dragThrough([
    { x: 200, y: 150 },
    { x: 200, y: 208 },
  ]);

  expect(getRulerDegrees(harness.editor.ruler.getRuler(), viewport.rotation)).toBe(30);
  expect(harness.editor.viewport.getViewport()).toBe(viewport);
});

it('stays on the stage when the stage shrinks', () => {
  const harness = createEditorWithRuler();

  harness.editor.viewport.setStage({ x: 0, y: 0, width: 324, height: 100 });

  expect(harness.editor.ruler.getRuler().center.y).toBeLessThan(100);
});
