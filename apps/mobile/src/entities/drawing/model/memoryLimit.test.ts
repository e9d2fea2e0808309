import { RASTER_LAYER_KINDS } from '@/engine/layers';

import {
  createSolidImage,
  createStrokeEdit,
  createTestStroke,
  drawLiveStroke,
  hashPage,
  hashReopenedPage,
  openNewDrawing,
  pauseNextCall,
  trackSkiaMemory,
} from '../testing';

/** It has a sixteenth of the pixels of a 4096 x 4096 page, and the limits are reduced alike. */
const PAGE_SIZE = { width: 1024, height: 1024 };
const MAX_DRAWING_BYTES = 450e6 / 16;

jest.mock('@/engine/history/memoryLimit', () => {
  const { getMemoryLimit, PREVIEW_BYTES } = jest.requireActual('@/engine/history/memoryLimit');
  return {
    getMemoryLimit: () => getMemoryLimit({ width: 4096, height: 4096 }) / 16,
    PREVIEW_BYTES: PREVIEW_BYTES / 16,
  };
});
jest.useFakeTimers();

let memory;

beforeEach(() => {
  memory = trackSkiaMemory();
});

afterEach(() => {
  memory.stopTracking();
  jest.clearAllTimers();
});

function createLayerChanges(color) {
  return { images: Object.fromEntries(RASTER_LAYER_KINDS.map(kind => [kind, createSolidImage(color, PAGE_SIZE)])) };
}

/** Changes every layer, last with an edit that is too large for the undo cache. Returns the page before that edit. */
async function editEveryLayer(session) {
  const points = [
    [0, 0, 1],
    [PAGE_SIZE.width, PAGE_SIZE.height, 1],
  ];
  const stroke = createTestStroke(1, { brush: 'eraser', points });
  await session.commitEdit({ type: 'eraseBackground', stroke });
  await session.commitEdit({ type: 'erase', stroke });
  await session.commitEdit(createStrokeEdit(2));
  const page = hashPage(session);
  await session.commitEdit({ type: 'erase', stroke });
  return page;
}

async function openAtSecondRound() {
  const { app, id, session } = await openNewDrawing({ size: PAGE_SIZE, changes: createLayerChanges('teal') });
  const firstPage = hashPage(session);
  await session.keepRound({ source: 'aiFix', changes: createLayerChanges('gold') });
  return { app, id, session, firstPage, rounds: session.store.getState().rounds };
}

function deleteStrokesFile(app, checkpoint) {
  const [path] = app.listPaths(checkpoint.layers[2].imagePath);
  const content = app.files.get(path);
  app.files.delete(path);
  return { restoreFile: () => app.files.set(path, content) };
}

it('changes the round within the memory limit', async () => {
  const { session, firstPage, rounds } = await openAtSecondRound();
  await editEveryLayer(session);
  memory.peakByteCount = 0;

  await session.selectRound(rounds[0].id);

  expect(hashPage(session)).toEqual(firstPage);
  expect(memory.peakByteCount).toBeLessThanOrEqual(MAX_DRAWING_BYTES);
});

it('edits, and undoes from a checkpoint, within the memory limit', async () => {
  const { session } = await openAtSecondRound();
  memory.peakByteCount = 0;
  const expectedPage = await editEveryLayer(session);

  session.undo();
  await session.waitUntilIdle();

  expect(hashPage(session)).toEqual(expectedPage);
  expect(memory.peakByteCount).toBeLessThanOrEqual(MAX_DRAWING_BYTES);
});

it('previews the parent round within the memory limit', async () => {
  const { session, rounds } = await openAtSecondRound();
  memory.peakByteCount = 0;

  await session.loadRoundPreview(rounds[0].id, new AbortController().signal);

  expect(memory.peakByteCount).toBeLessThanOrEqual(MAX_DRAWING_BYTES);
});

it('erases the whole page and beyond its edges in one stroke within the memory limit', async () => {
  const { session } = await openAtSecondRound();
  const points = Array.from({ length: 13 }, (_, index) => [index % 2 === 0 ? -100 : 1124, 100 * index - 100, 1]);
  memory.peakByteCount = 0;

  await drawLiveStroke(session, {
    type: 'erase',
    stroke: createTestStroke(1, { brush: 'eraser', size: 300, points }),
  }).liftPen();

  expect(memory.peakByteCount).toBeLessThanOrEqual(MAX_DRAWING_BYTES);
});

it('edits every layer during a checkpoint within the memory limit', async () => {
  const { app, session } = await openAtSecondRound();
  await editEveryLayer(session);
  await jest.runOnlyPendingTimersAsync();
  const pausedCall = pauseNextCall(app.backgroundWork, 'encodePng');
  session.save();
  await pausedCall;
  memory.peakByteCount = 0;

  await editEveryLayer(session);

  expect(memory.peakByteCount).toBeLessThanOrEqual(MAX_DRAWING_BYTES);
});

it('restores the page when the other round cannot be read', async () => {
  const { app, session, rounds } = await openAtSecondRound();
  await editEveryLayer(session);
  const expectedPage = hashPage(session);
  deleteStrokesFile(app, rounds[0].checkpoints[0]);

  await expect(session.selectRound(rounds[0].id)).rejects.toThrow();

  expect(hashPage(session)).toEqual(expectedPage);
});

it('restores the page when the checkpoint of an undo cannot be read', async () => {
  const { app, session } = await openAtSecondRound();
  await session.commitEdit(createStrokeEdit(1));
  await session.save();
  await editEveryLayer(session);
  const expectedPage = hashPage(session);
  deleteStrokesFile(app, session.store.getState().rounds[1].checkpoints[1]);

  session.undo();
  await session.waitUntilIdle();

  expect(hashPage(session)).toEqual(expectedPage);
});

it('never saves a page whose layers could not be restored', async () => {
  const { app, id, session, rounds } = await openAtSecondRound();
  await editEveryLayer(session);
  const expectedPage = hashPage(session);
  const { restoreFile } = deleteStrokesFile(app, rounds[1].checkpoints[0]);
  session.undo();
  await session.waitUntilIdle();
  restoreFile();

  await app.library.closeDrawing(id);

  expect(await hashReopenedPage(app, id)).toEqual(expectedPage);
});
