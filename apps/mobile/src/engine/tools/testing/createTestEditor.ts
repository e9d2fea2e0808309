import { applyEdit } from '@/engine/edits';
import { DEFAULT_GAP_TOLERANCE, RegionFinder } from '@/engine/fill';
import { changeLayers, createEmptyLayers } from '@/engine/layers';
import { readPixels, renderImage, withDisposables } from '@/engine/raster';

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
  const context = { regionFinder: new RegionFinder(PAGE_SIZE) };
  const edits = [];
  const events = [];
  let layers = changeLayers(createEmptyLayers(PAGE_SIZE), layerChanges);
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
    getLayers: () => layers,
    findFillRegion: (point, gapTolerance) =>
      context.regionFinder.findRegion(layers.images.strokes, point, gapTolerance),
    commitEdit(edit, liveStroke) {
      edits.push(edit);
      layers = applyEdit(layers, edit, { ...context, liveStroke }).layers;
      context.regionFinder.invalidate();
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
