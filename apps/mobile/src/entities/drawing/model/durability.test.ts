import { SAVE_RETRY_DELAY_MS } from '../config/limits';
import { getCurrentRound } from '../lib/rounds';
import {
  createSolidImage,
  createStrokeEdit,
  drawWithPauses,
  hashPage,
  hashReopenedPage,
  keepFilledRound,
  openNewDrawing,
  openSession,
  pasteRectangle,
} from '../testing';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function rewriteText(app, pathPattern, change) {
  app.listPaths(pathPattern).forEach(path => app.fileStore.writeFile(path, change(app.fileStore.readText(path))));
}

function truncateFiles(app, pathPattern) {
  app.listPaths(pathPattern).forEach(path => app.files.set(path, app.files.get(path).slice(0, -20)));
}

describe('on a full disk', () => {
  async function editOnFullDisk() {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    app.setDiskFull(true);
    await session.commitEdit(createStrokeEdit(2));
    await pasteRectangle(session);
    return { app, id, session };
  }

  it('reports the failure and keeps the edits in memory', async () => {
    const { app, id, session } = await editOnFullDisk();

    expect(session.store.getState()).toMatchObject({ journalPosition: 3, saveError: expect.any(Error) });
    expect(app.library.saveStatusStore.getState().unsavedDrawingIds).toEqual([id]);
  });

  it('retries until there is space', async () => {
    const { app, id, session } = await editOnFullDisk();
    await jest.advanceTimersByTimeAsync(3 * SAVE_RETRY_DELAY_MS);

    app.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(session.store.getState().saveError).toBeNull();
    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('keeps retrying after the drawing is closed', async () => {
    const { app, id, session } = await editOnFullDisk();
    const expectedPage = hashPage(session);
    await app.library.closeDrawing(id);

    app.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(app.library.saveStatusStore.getState().unsavedDrawingIds).toEqual([]);
    expect(await hashReopenedPage(app, id)).toEqual(expectedPage);
  });

  it('shows the unsaved edits when the drawing is opened again', async () => {
    const { app, id, session } = await editOnFullDisk();
    const expectedPage = hashPage(session);

    await app.library.closeDrawing(id);

    expect(hashPage(await openSession(app, id))).toEqual(expectedPage);
  });

  it('rejects Keep and accepts the same result later', async () => {
    const { app, session } = await editOnFullDisk();
    const newRound = { source: 'aiFix', changes: { images: { fill: createSolidImage('red') } } };
    await expect(session.keepRound(newRound)).rejects.toThrow();
    app.setDiskFull(false);

    await session.keepRound(newRound);

    expect(session.store.getState().rounds).toHaveLength(2);
  });
});

describe('a torn journal tail', () => {
  it('loses only the last edit, wherever it is cut', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    const expectedPage = hashPage(session);
    const [path] = app.listPaths(/ndjson$/);
    const intactLength = app.files.get(path).length;
    await session.commitEdit(createStrokeEdit(2));
    const content = app.files.get(path);

    for (let length = intactLength; length < content.length; length++) {
      app.files.set(path, content.slice(0, length));
      expect(await hashReopenedPage(app, id)).toEqual(expectedPage);
    }
  });

  it('does not damage the edits that follow it', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 2);
    truncateFiles(app, /ndjson$/);
    const relaunched = app.relaunch();
    const reopened = await openSession(relaunched, id);

    await reopened.commitEdit(createStrokeEdit(3));

    expect(await hashReopenedPage(relaunched, id)).toEqual(hashPage(reopened));
  });

  it('loses nothing that a checkpoint holds', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 2);
    await session.save();
    truncateFiles(app, /ndjson$/);
    const relaunched = app.relaunch();

    await (await openSession(relaunched, id)).commitEdit(createStrokeEdit(3));

    await session.commitEdit(createStrokeEdit(3));
    expect(await hashReopenedPage(relaunched, id)).toEqual(hashPage(session));
  });
});

describe('a truncated checkpoint', () => {
  it('is rebuilt from the journal', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 130);

    truncateFiles(app, /png$/);

    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('ends undo there and leaves the page as it is', async () => {
    const { app, id, session } = await openNewDrawing();
    await drawWithPauses(session, 40);
    truncateFiles(app, getCurrentRound(session.store.getState()).checkpoints[1].layers[2].imagePath);
    const relaunched = app.relaunch();
    const reopened = await openSession(relaunched, id);

    reopened.undo();
    await reopened.waitUntilIdle();

    expect(reopened.store.getState().canUndo).toBe(false);
    expect(await hashReopenedPage(relaunched, id)).toEqual(hashPage(session));
  });
});

describe.each([
  ['torn manifests', 'damaged', app => truncateFiles(app, /manifest/)],
  ['no manifest', 'damaged', app => app.listPaths(/manifest/).forEach(path => app.files.delete(path))],
  ['an invalid manifest', 'damaged', app => rewriteText(app, /manifest/, text => text.replace('"width"', '"w"'))],
  ['a truncated base layer', 'damaged', app => truncateFiles(app, /png$/)],
  ['a lost journal record', 'damaged', app => rewriteText(app, /ndjson/, text => text.replace('{', ''))],
  ['an overwritten journal', 'damaged', app => rewriteText(app, /ndjson/, () => 'not a journal')],
  ['an unknown edit', 'damaged', app => rewriteText(app, /ndjson/, text => text.replace('"stroke"', '"smudge"'))],
  [
    'a newer format version',
    'newerVersion',
    app => rewriteText(app, /manifest-0/, text => text.replace('"formatVersion":1', '"formatVersion":2')),
  ],
])('a drawing with %s', (_, expectedStatus, damageFiles) => {
  async function launchWithUnreadableDrawing() {
    const changes = { images: { background: createSolidImage('teal') } };
    const { app, id, session } = await openNewDrawing({ changes });
    await drawWithPauses(session, 3);
    damageFiles(app);
    return { app: app.relaunch(), id };
  }

  it(`is ${expectedStatus} and is never rewritten`, async () => {
    const { app, id } = await launchWithUnreadableDrawing();
    const readDrawingFiles = () => app.listPaths(`^drawings/${id}`).map(path => [path, app.files.get(path)]);
    const expectedFiles = readDrawingFiles();

    await app.library.recoverAfterLaunch();
    const result = await app.library.openDrawing(id);
    await app.library.closeDrawing(id);

    expect(result).toEqual({ status: expectedStatus });
    expect(readDrawingFiles()).toEqual(expectedFiles);
  });

  it('is listed beside the other drawings', async () => {
    const { app, id } = await launchWithUnreadableDrawing();
    jest.advanceTimersByTime(1000);
    const other = await openNewDrawing({}, app);
    app.files.delete('library/index.txt');

    const relaunched = app.relaunch();

    expect(relaunched.listDrawingIds()).toEqual([other.id, id]);
    expect(relaunched.library.catalog.getSummary(other.id).status).toBe('ready');
  });
});

it('opens everything after the storage root has moved', async () => {
  const { app, id, session } = await openNewDrawing();
  await keepFilledRound(session);
  await pasteRectangle(session);
  const relaunched = app.relaunch();
  relaunched.fileStore.getUri = path => `moved:///${path}`;

  const storedText = app.listPaths(/json$|txt$/).map(path => app.fileStore.readText(path));

  expect(storedText.join()).not.toContain(app.fileStore.getUri(''));
  expect(relaunched.library.catalog.getSummary(id).thumbnailUri).toMatch(/^moved:/);
  expect(hashPage(await openSession(relaunched, id))).toEqual(hashPage(session));
});
