import { flattenLayers } from '@/engine/layers/testing';
import { findChangedPixels } from '@/engine/raster/testing';

import { CHECKPOINT_INTERVAL } from '../config/limits';
import { getCurrentRound } from '../lib/rounds';
import {
  createSolidImage,
  createStrokeEdit,
  createTestStroke,
  delayCalls,
  drawLiveStroke,
  hashPage,
  hashReopenedPage,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
  pauseNextCall,
  trackSkiaMemory,
} from '../testing';

const FILL = { type: 'fill', point: { x: 60, y: 2 }, color: '#00FF00', gapTolerance: 3 };
const ERASE = { type: 'erase', stroke: createTestStroke(2, { brush: 'eraser' }) };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function hashPageAfter(action) {
  const { session } = await openNewDrawing();
  await action(session);
  return hashPage(session);
}

describe('while a fill is rendering', () => {
  async function startFill() {
    const { app, id, session } = await openNewDrawing();
    const pausedCall = pauseNextCall(app.backgroundWork, 'renderPicture');
    session.commitEdit(FILL);
    const resumeCall = await pausedCall;
    function finishFill() {
      resumeCall();
      return session.waitUntilIdle();
    }
    return { app, id, session, finishFill };
  }

  it('reports a pending operation that does not make the drawing busy', async () => {
    const { session } = await startFill();

    expect(session.store.getState()).toMatchObject({ hasPendingOperation: true, isBusy: false });
  });

  it('applies a stroke after it', async () => {
    const { session, finishFill } = await startFill();

    drawLiveStroke(session, ERASE).liftPen();
    await finishFill();

    const expectedPage = await hashPageAfter(other =>
      other.commitEdit(FILL).then(() => drawLiveStroke(other, ERASE).liftPen()),
    );
    expect(hashPage(session)).toEqual(expectedPage);
  });

  it('undoes the fill', async () => {
    const { session, finishFill } = await startFill();

    session.undo();
    await finishFill();

    expect(session.store.getState()).toMatchObject({ canUndo: false, canRedo: true });
  });

  it('saves the fill when the drawing is closed', async () => {
    const { app, id, finishFill } = await startFill();

    await Promise.all([app.library.closeDrawing(id), finishFill()]);

    expect(await hashReopenedPage(app, id)).toEqual(await hashPageAfter(other => other.commitEdit(FILL)));
  });
});

describe('while a checkpoint of two changed layers is being encoded', () => {
  async function startSave() {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    await session.commitEdit(FILL);
    await jest.runOnlyPendingTimersAsync();
    const pausedCall = pauseNextCall(app.backgroundWork, 'encodePng');
    const save = session.save();
    const resumeCall = await pausedCall;
    function finishSave() {
      resumeCall();
      return save;
    }
    return { app, id, session, finishSave };
  }

  it('does not delay a fill', async () => {
    const { session } = await startSave();

    await expect(session.commitEdit({ ...FILL, color: '#0000FF' })).resolves.toBe(true);
  });

  it.each([
    ['a stroke', createStrokeEdit(3)],
    ['a fill', { ...FILL, color: '#0000FF' }],
    ['an erase', ERASE],
  ])('reopens with %s that was made meanwhile', async (_, edit) => {
    const { app, id, session, finishSave } = await startSave();

    await session.commitEdit(edit);
    await finishSave();

    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('writes it with the next save when an erase changes both layers again', async () => {
    const { session, finishSave } = await startSave();
    await session.commitEdit(ERASE);
    await finishSave();

    await session.save();

    expect(getCurrentRound(session.store.getState()).checkpoints.map(({ position }) => position)).toEqual([0, 3]);
  });
});

it('writes a checkpoint although an erase arrives during every encoding', async () => {
  const { app, session } = await openNewDrawing();
  await session.commitEdit(FILL);
  await session.commitEdit(createStrokeEdit(1));
  delayCalls(app.backgroundWork, 'encodePng', () => 900);

  for (let index = 0; index < 3 * CHECKPOINT_INTERVAL; index++) {
    session.commitEdit(ERASE);
    await jest.advanceTimersByTimeAsync(800);
  }

  expect(getCurrentRound(session.store.getState()).checkpoints).toHaveLength(2);
});

it('frees the first layer of a paste whose second layer fails', async () => {
  const { app, session } = await openNewDrawing();
  const { renderPicture } = app.backgroundWork;
  app.backgroundWork.renderPicture = jest
    .fn()
    .mockImplementationOnce(renderPicture)
    .mockRejectedValue(new Error('ENOMEM'));
  const memory = trackSkiaMemory();

  await expect(pasteRectangle(session)).rejects.toThrow('ENOMEM');

  memory.stopTracking();
  expect(memory.byteCount).toBe(0);
});

it('is busy while an undo loads a checkpoint', async () => {
  const { app, id, session } = await openNewDrawing({
    changes: { images: { strokes: createSolidImage('transparent') } },
  });
  await session.commitEdit(createStrokeEdit(1));
  await app.library.closeDrawing(id);
  const reopened = await openSession(app, id);
  const pausedCall = pauseNextCall(app.backgroundWork, 'renderPicture');

  reopened.undo();
  await pausedCall;

  expect(reopened.store.getState().isBusy).toBe(true);
});

it('ends redo at a paste whose file cannot be read', async () => {
  const { app, id, session } = await openNewDrawing();
  await pasteRectangle(session);
  session.undo();
  app.listPaths(/journals.*png$/).forEach(path => app.files.delete(path));
  const reopened = await openSession(app.relaunch(), id);

  reopened.redo();
  await reopened.waitUntilIdle();

  expect(reopened.store.getState()).toMatchObject({ journalPosition: 0, canRedo: false });
});

describe('the preview of another round', () => {
  async function openAtSecondRound() {
    const { session } = await openNewDrawing({ changes: { images: { background: createSolidImage('teal') } } });
    await session.commitEdit({ type: 'setBackgroundOpacity', opacity: 0.4 });
    await session.commitEdit(createStrokeEdit(1));
    await pasteRectangle(session);
    const firstPage = flattenLayers(session.store.getState().layers, { hasPaper: true });
    await keepFilledRound(session);
    return { session, firstPage, firstRoundId: session.store.getState().rounds[0].id };
  }

  it('looks like the page of that round', async () => {
    const { session, firstPage, firstRoundId } = await openAtSecondRound();

    const preview = await session.loadRoundPreview(firstRoundId, new AbortController().signal);

    expect(findChangedPixels(flattenLayers(preview, { hasPaper: true }), firstPage, 2)).toEqual([]);
  });

  it('stops loading when it is aborted', async () => {
    const { session, firstRoundId } = await openAtSecondRound();
    const controller = new AbortController();

    const preview = session.loadRoundPreview(firstRoundId, controller.signal);
    controller.abort();

    await expect(preview).rejects.toThrow('aborted');
  });
});
