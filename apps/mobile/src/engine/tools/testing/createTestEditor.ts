import { applyEdit } from '@/engine/edits';
import { DEFAULT_GAP_TOLERANCE } from '@/engine/fill';
import { LayerEditor } from '@/engine/history';
import { changeLayers, createEmptyLayers } from '@/engine/layers';
import { readPixels, renderImage, withDisposables } from '@/engine/raster';
import { inlineBackgroundWork } from '@/engine/raster/testing';
import { TaskQueue } from '@/engine/scheduling';

import { CanvasEditor } from '../CanvasEditor';

export const PAGE_SIZE = { width: 300, height: 300 };
export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];
export const RED = [255, 0, 0];

/** With this margin around it, the fitted page shows at one point per pixel. */
const PAGE_MARGIN = 12;
const FRAME_DURATION_MS = 16;

/** A real editor on real layers. Pointer positions are the page pixels that they touch while the page is fitted. */
export function createTestEditor(layerChanges = {}) {
  const layerEditor = new LayerEditor(changeLayers(createEmptyLayers(PAGE_SIZE), layerChanges), {
    backgroundWork: inlineBackgroundWork,
  });
  const edits = [];
  const events = [];
  const queue = new TaskQueue();
  let timeMs = 0;
  let pointerCount = 0;
  let settings = {
    tool: 'draw',
    style: { brush: 'monoline', color: '#000000', size: 8, opacity: 1 },
    smoothing: 0,
    gapTolerance: DEFAULT_GAP_TOLERANCE,
    isPenOnly: false,
    isReadOnly: false,
  };

  const document = {
    getLayers: () => layerEditor.layers,
    hasPendingOperation: () => !queue.isEmpty,
    findFillRegion: (point, gapTolerance) => queue.enqueue(() => layerEditor.findFillRegion(point, gapTolerance)),
    commitEdit(edit, liveStroke) {
      edits.push(edit);
      const result = applyEdit(layerEditor.layers, edit, liveStroke);
      if (result !== null) layerEditor.addUndoStep(result);
      else queue.enqueue(async () => layerEditor.addUndoStep(await layerEditor.renderEdit(edit)));
    },
  };
  const editor = new CanvasEditor(document, () => settings);
  const stageLength = PAGE_SIZE.width + 2 * PAGE_MARGIN;
  editor.viewport.setStage({ x: 0, y: 0, width: stageLength, height: stageLength });
  editor.subscribe(event => events.push(event));

  function pressPointer(start, { kind = 'finger', pressure = null } = {}) {
    const id = pointerCount++;
    let position = start;
    const createInput = () => ({
      id,
      kind,
      pressure,
      timeMs,
      x: position.x + PAGE_MARGIN,
      y: position.y + PAGE_MARGIN,
    });
    const pointer = {
      moveThrough(...points) {
        for (position of points) {
          timeMs += FRAME_DURATION_MS;
          editor.input.handleMove(createInput());
        }
        return pointer;
      },
      release: () => editor.input.handleUp(createInput()),
    };
    editor.input.handleDown(createInput());
    return pointer;
  }

  return {
    editor,
    edits,
    pressPointer,
    dragThrough: ([start, ...points], options) =>
      pressPointer(start, options)
        .moveThrough(...points)
        .release(),
    /** Resolves when the region searches and edits so far have finished, and their callbacks have run. */
    waitUntilIdle: () => queue.waitUntilEmpty().then(() => new Promise(setImmediate)),
    getEvents: type => events.filter(event => event.type === type),
    advanceClock(durationMs) {
      timeMs += durationMs;
    },
    updateSettings({ style, ...changes }) {
      settings = { ...settings, ...changes, style: { ...settings.style, ...style } };
    },
    /** Returns the RGB color that the current frame shows at a page pixel. */
    readFrameColor: ({ x, y }) =>
      withDisposables(track => {
        const frame = track(renderImage(PAGE_SIZE, canvas => editor.drawFrame(canvas)));
        return Array.from(readPixels(frame, { x, y, width: 1, height: 1 }).subarray(0, 3));
      }),
  };
}
