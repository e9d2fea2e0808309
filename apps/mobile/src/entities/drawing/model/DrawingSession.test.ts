import { MIN_UNDO_DEPTH } from '@/engine/history';

import { CHECKPOINT_INTERVAL, IDLE_SAVE_DELAY_MS } from '../config/limits';
import { getCurrentRound } from '../lib/rounds';
import {
  createSolidImage,
  createStrokeEdit,
  createTestStroke,
  drawLiveStroke,
  drawWithPauses,
  hashPage,
  hashReopenedPage,
  hashRounds,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
  trackSkiaMemory,
} from '../testing';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function undoRepeatedly(session, undoCount) {
  for (let index = 0; index < undoCount; index++) session.undo();
  await session.waitUntilIdle();
}

describe('editing', () => {
  it('has a live stroke on disk when commitEdit returns', async () => {
    const { app, id, session } = await openNewDrawing();

    drawLiveStroke(session).liftPen();

    expect(hashPage(session).strokes).not.toBeNull();
    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('saves a stroke with one append and no other file operation', async () => {
    const { app, session } = await openNewDrawing();
    const operationNames = [];
    app.setFault(name => void operationNames.push(name));

    await drawLiveStroke(session).liftPen();

    expect(operationNames).toEqual(['appendText']);
  });

  it('refuses an edit that could not be read back', async () => {
    const { app, session } = await openNewDrawing();
    const stroke = createTestStroke(1, { points: [[NaN, 0, 1]] });

    await expect(session.commitEdit({ type: 'stroke', stroke })).rejects.toThrow();
    expect(app.listPaths(/ndjson/)).toEqual([]);
  });

  it('adds no undo step for erasing an empty page', async () => {
    const { session } = await openNewDrawing();

    await session.commitEdit({ type: 'erase', stroke: createTestStroke(1, { brush: 'eraser' }) });

    expect(session.store.getState().canUndo).toBe(false);
  });

  it('reopens a paste from its own copy of the pixels', async () => {
    const { app, id, session } = await openNewDrawing();

    await pasteRectangle(session);

    expect(hashPage(session).fill).not.toBeNull();
    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('keeps strokes that are drawn while a checkpoint is being encoded', async () => {
    const { app, id, session } = await openNewDrawing();
    const { encodePng } = app.backgroundWork;
    jest.spyOn(app.backgroundWork, 'encodePng').mockImplementation(image => {
      drawLiveStroke(session).liftPen();
      return encodePng(image);
    });
    await session.commitEdit(createStrokeEdit(0));

    await session.save();

    expect(session.store.getState().journalPosition).toBe(3);
    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });
});

describe('undo', () => {
  it('goes back 100 edits after a restart', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 65);
    const expectedPage = hashPage(session);
    await drawWithPauses(session, MIN_UNDO_DEPTH, 65);
    const reopened = await openSession(app.relaunch(), id);

    await undoRepeatedly(reopened, MIN_UNDO_DEPTH);

    expect(hashPage(reopened)).toEqual(expectedPage);
  });

  it('can be redone after a restart', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 2);
    const expectedPage = hashPage(session);
    session.undo();
    const reopened = await openSession(app.relaunch(), id);

    reopened.redo();
    await reopened.waitUntilIdle();

    expect(hashPage(reopened)).toEqual(expectedPage);
  });

  it('cannot be redone after a new edit', async () => {
    const { session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    session.undo();

    await session.commitEdit(createStrokeEdit(2));

    expect(session.store.getState().canRedo).toBe(false);
  });

  it('runs before an edit that arrives while it loads a checkpoint', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    await session.save();
    const reopened = await openSession(app.relaunch(), id);

    for (const target of [session, reopened]) {
      target.undo();
      target.commitEdit(createStrokeEdit(2));
    }

    await Promise.all([session.waitUntilIdle(), reopened.waitUntilIdle()]);
    expect(hashPage(reopened)).toEqual(hashPage(session));
  });

  it('replays correctly when it once went below the later start of the history', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, CHECKPOINT_INTERVAL + 1);
    await undoRepeatedly(session, 3);
    session.redo();
    session.redo();

    await drawWithPauses(session, MIN_UNDO_DEPTH + 5, 30);

    expect(getCurrentRound(session.store.getState()).historyStartPosition).toBe(CHECKPOINT_INTERVAL);
    const reopened = await openSession(app.relaunch(), id);
    await undoRepeatedly(session, MIN_UNDO_DEPTH);
    await undoRepeatedly(reopened, MIN_UNDO_DEPTH);
    expect(hashPage(reopened)).toEqual(hashPage(session));
  });
});

describe('checkpoints', () => {
  it('are written although the user never pauses', async () => {
    const { session } = await openNewDrawing();

    for (let index = 0; index < 2 * CHECKPOINT_INTERVAL; index++) {
      await session.commitEdit(createStrokeEdit(index));
      await jest.advanceTimersByTimeAsync(IDLE_SAVE_DELAY_MS / 2);
    }

    expect(getCurrentRound(session.store.getState()).checkpoints).toHaveLength(2);
  });

  it('keep the number of images and the Skia memory constant over 500 edits', async () => {
    const memory = trackSkiaMemory();
    const { app, session } = await openNewDrawing();
    await drawWithPauses(session, 160);
    const [initialByteCount, initialImageCount] = [memory.byteCount, app.listPaths(/png$/).length];

    await drawWithPauses(session, 340, 160);

    memory.stopTracking();
    expect(memory.byteCount / initialByteCount).toBeLessThan(1.1);
    expect(app.listPaths(/png$/)).toHaveLength(initialImageCount);
  });

  it('let opening skip the first segments of a long journal', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 200);
    const relaunched = app.relaunch();
    const readText = jest.spyOn(relaunched.fileStore, 'readText');

    await openSession(relaunched, id);

    expect(readText).toHaveBeenCalledWith(expect.stringMatching(/\.ndjson$/));
    expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/\/0\.ndjson$/));
  });
});

describe('rounds', () => {
  async function openAtFirstOfThreeRounds() {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    await keepFilledRound(session, 'red');
    await keepFilledRound(session, 'blue');
    await session.selectRound(session.store.getState().rounds[0].id);
    return { app, id, session };
  }

  it('makes a kept result the current round, as a child of the previous one', async () => {
    const { session } = await openNewDrawing();
    const parentRoundId = session.store.getState().drawing.currentRoundId;

    await keepFilledRound(session);

    const expectedRound = { index: 2, parentRoundId, source: 'aiAdd', prompt: 'a sun' };
    expect(getCurrentRound(session.store.getState())).toMatchObject(expectedRound);
  });

  it('shares the file of an unchanged layer between rounds', async () => {
    const { session } = await openNewDrawing({ changes: { images: { background: createSolidImage('teal') } } });

    await keepFilledRound(session);

    const [firstPath, secondPath] = session.store
      .getState()
      .rounds.map(round => round.checkpoints[0].layers[0].imagePath);
    expect(firstPath).not.toBeNull();
    expect(secondPath).toBe(firstPath);
  });

  it('offers Keep only while a round with children has new edits', async () => {
    const { session } = await openAtFirstOfThreeRounds();
    expect(session.store.getState().canKeepEdits).toBe(false);

    await session.commitEdit(createStrokeEdit(2));
    expect(session.store.getState().canKeepEdits).toBe(true);

    session.undo();
    expect(session.store.getState().canKeepEdits).toBe(false);
  });

  it('moves kept edits into a manual child and leaves the other rounds as they were', async () => {
    const { session } = await openAtFirstOfThreeRounds();
    const originalPages = await hashRounds(session);
    await drawWithPauses(session, MIN_UNDO_DEPTH + 2 * CHECKPOINT_INTERVAL, 2);
    const editedPage = hashPage(session);

    await session.keepEdits();

    const state = session.store.getState();
    expect(getCurrentRound(state)).toMatchObject({ index: 4, source: 'manual', parentRoundId: state.rounds[0].id });
    expect(await hashRounds(session)).toEqual([...originalPages, editedPage]);
  });

  it('leaves edits that were not kept in their round', async () => {
    const { session } = await openAtFirstOfThreeRounds();
    const { rounds } = session.store.getState();
    await session.commitEdit(createStrokeEdit(2));
    const editedPage = hashPage(session);

    await session.selectRound(rounds[2].id);
    await session.selectRound(rounds[0].id);

    expect(hashPage(session)).toEqual(editedPage);
  });

  it('keeps the AI style through later rounds and a restart', async () => {
    const { app, id, session } = await openNewDrawing({ source: 'describe', style: 'watercolor' });

    await keepFilledRound(session);

    expect((await openSession(app.relaunch(), id)).store.getState().drawing.style).toBe('watercolor');
  });
});

it('disposes every image and surface when the drawing is closed', async () => {
  const memory = trackSkiaMemory();
  const { app, id, session } = await openNewDrawing({ changes: { images: { background: createSolidImage('teal') } } });
  await drawWithPauses(session, 3);
  await session.commitEdit({ type: 'fill', point: { x: 60, y: 2 }, color: '#00FF00', gapTolerance: 3 });
  await pasteRectangle(session);
  await keepFilledRound(session);
  await hashRounds(session);
  await session.selectRound(session.store.getState().rounds[0].id);
  await undoRepeatedly(session, 2);

  await app.library.closeDrawing(id);

  memory.stopTracking();
  expect(memory.byteCount).toBe(0);
});
