import fc from 'fast-check';

import { TimeSlicer } from '@/engine/scheduling';

import {
  createStrokeEdit,
  createTestStroke,
  delayCalls,
  drawLiveStroke,
  hashPage,
  hashReopenedPage,
  hashRounds,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
  TEST_PAGE_SIZE,
  trackSkiaMemory,
} from '../testing';

/** Longer than all delays of one run together. */
const DRAIN_DURATION_MS = 3_600_000;

jest.useFakeTimers();
const isSliceExpired = jest.spyOn(TimeSlicer.prototype, 'isExpired', 'get');

const getPoint = index => ({ x: index % TEST_PAGE_SIZE.width, y: index % TEST_PAGE_SIZE.height });

const OPERATIONS = {
  stroke: (session, index) => drawLiveStroke(session, createStrokeEdit(index)).liftPen(),
  erase: (session, index) =>
    drawLiveStroke(session, { type: 'erase', stroke: createTestStroke(index, { brush: 'eraser' }) }).liftPen(),
  fill: (session, index) =>
    session.commitEdit({ type: 'fill', point: getPoint(index), color: createTestStroke(index).color, gapTolerance: 3 }),
  paste: session => pasteRectangle(session),
  undo: session => session.undo(),
  redo: session => session.redo(),
  keepRound: session => keepFilledRound(session),
  keepEdits: session => session.keepEdits(),
  selectRound: (session, index) => session.selectRound(session.store.getState().rounds[index % 2].id),
  save: session => session.save(),
};

const step = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(OPERATIONS)), fc.constantFrom('stroke', 'fill', 'undo', 'redo')),
  index: fc.nat(999),
  pauseMs: fc.oneof(fc.constant(0), fc.nat(2000)),
});

/** Runs `runSteps` on a drawing of two rounds, and returns what it shows, stores and leaves in memory. */
async function getOutcome(runSteps) {
  const memory = trackSkiaMemory();
  const { app, id, session } = await openNewDrawing();
  await keepFilledRound(session);
  await runSteps(session, app.backgroundWork);
  const [page, killedApp] = [hashPage(session), app.relaunch()];
  await Promise.all([app.library.closeDrawing(id), jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS)]);
  memory.stopTracking();
  return {
    page,
    pageAfterKill: await hashReopenedPage(killedApp, id),
    rounds: await hashRounds(await openSession(app.relaunch(), id)),
    leakedByteCount: memory.byteCount,
  };
}

it('gives the same drawing whether operations overlap or run one by one', async () => {
  const stepList = fc.array(step, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepList, fc.infiniteStream(fc.nat(1500)), async (steps, delaysMs) => {
    const expected = await getOutcome(async session => {
      for (const { name, index } of steps) {
        await OPERATIONS[name](session, index);
        await session.waitUntilIdle();
      }
    });

    const actual = await getOutcome(async (session, backgroundWork) => {
      Object.keys(backgroundWork).forEach(name => delayCalls(backgroundWork, name, () => delaysMs.next().value));
      isSliceExpired.mockReturnValue(true);
      const results = [];
      for (const { name, index, pauseMs } of steps) {
        results.push(OPERATIONS[name](session, index));
        if (pauseMs > 0) await jest.advanceTimersByTimeAsync(pauseMs);
      }
      await Promise.all([...results, jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS)]);
      isSliceExpired.mockReturnValue(false);
    });

    expect(actual).toEqual({ ...expected, pageAfterKill: expected.page, leakedByteCount: 0 });
  });

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
