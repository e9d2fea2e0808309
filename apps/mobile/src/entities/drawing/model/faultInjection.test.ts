import {
  createSolidImage,
  createStrokeEdit,
  hashPage,
  hashReopenedPage,
  hashRounds,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
  TEST_PAGE_SIZE,
} from '../testing';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ACTIONS = {
  'a stroke and its save': async ({ session }) => {
    await session.commitEdit(createStrokeEdit(9));
    return session.save();
  },
  'a paste': ({ session }) => pasteRectangle(session, 'green'),
  'Keep of an AI result': ({ session }) => keepFilledRound(session, 'green'),
  'Keep of manual edits': ({ session }) => session.keepEdits(),
  'a round change': ({ session }) => session.selectRound(session.store.getState().rounds[1].id),
  rename: ({ app, id }) => app.library.renameDrawing(id, 'Renamed'),
  duplicate: ({ app, id }) => app.library.duplicateDrawing(id),
  delete: ({ app, id }) => app.library.deleteDrawing(id),
  create: ({ app }) =>
    app.library.createDrawing({ size: TEST_PAGE_SIZE, changes: { images: { background: createSolidImage('red') } } }),
};

/** Round 1 of 2 is current and has an edit that no checkpoint holds yet. */
async function createInitialDrawing() {
  const { app, id, session } = await openNewDrawing({ title: 'Original' });
  await pasteRectangle(session);
  await keepFilledRound(session);
  await session.selectRound(session.store.getState().rounds[0].id);
  await session.commitEdit(createStrokeEdit(1));
  return { app: app.relaunch(), id };
}

/** Relaunches and opens every round of every drawing, which throws for a damaged one. */
async function readLibrary(previousApp) {
  const app = previousApp.relaunch();
  await app.library.recoverAfterLaunch();
  const drawingsByTitle = {};
  for (const id of app.listDrawingIds()) {
    const session = await openSession(app, id);
    const { drawing, rounds } = session.store.getState();
    const currentIndex = rounds.findIndex(round => round.id === drawing.currentRoundId);
    drawingsByTitle[drawing.title] = { currentIndex, pages: await hashRounds(session) };
    await app.library.closeDrawing(id);
  }
  return { drawingsByTitle, directoryCount: app.fileStore.listDirectory('drawings').length };
}

/** Runs `action` on a fresh launch. `getFault` receives the index of each file operation of the action. */
async function runAction(initial, action, getFault) {
  jest.clearAllTimers();
  const app = initial.app.relaunch();
  const session = await openSession(app, initial.id);
  let operationCount = 0;
  app.setFault(() => getFault(operationCount++));
  const [{ status }] = await Promise.allSettled([action({ app, id: initial.id, session })]);
  app.setFault(null);
  const isReportedAsSaved = status === 'fulfilled' && session.store.getState().saveError === null;
  return { app, session, operationCount, isReportedAsSaved };
}

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  let initial, operationCount, oldLibrary, newLibrary;

  beforeAll(async () => {
    initial = await createInitialDrawing();
    const faultlessRun = await runAction(initial, action, () => null);
    operationCount = faultlessRun.operationCount;
    oldLibrary = await readLibrary(initial.app);
    newLibrary = await readLibrary(faultlessRun.app);
    expect(newLibrary).not.toEqual(oldLibrary);
  });

  it.each(['none', 'half'])(
    'leaves the old or the new drawing when killed after %s of any file operation',
    async fault => {
      for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
        const getFault = index => (index < faultIndex ? null : index === faultIndex ? fault : 'none');

        const { app, isReportedAsSaved } = await runAction(initial, action, getFault);

        expect(isReportedAsSaved ? [newLibrary] : [oldLibrary, newLibrary]).toContainEqual(await readLibrary(app));
      }
    },
  );

  it.each(['none', 'half', 'all'])(
    'loses no later edit when any one file operation fails after %s of it',
    async fault => {
      for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
        const { app, session } = await runAction(initial, action, index => (index === faultIndex ? fault : null));

        if (app.library.hasDrawing(initial.id)) {
          await session.commitEdit(createStrokeEdit(10));
          await session.save();
          expect(await hashReopenedPage(app, initial.id)).toEqual(hashPage(session));
        }
        const { drawingsByTitle, directoryCount } = await readLibrary(app);
        expect(Object.keys(drawingsByTitle)).toHaveLength(directoryCount);
      }
    },
  );
});
