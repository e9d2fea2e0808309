import { flattenLayers } from '@/engine/layers/testing';
import { getImageSize } from '@/engine/raster';
import { decodeImage, findChangedPixels, getPixel } from '@/engine/raster/testing';

import {
  createSolidImage,
  createStrokeEdit,
  hashPage,
  hashReopenedPage,
  hashRounds,
  keepFilledRound,
  launchLibrary,
  openNewDrawing,
  openSession,
  pasteRectangle,
  TEST_PAGE_SIZE,
} from '../testing';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createDrawings(app, drawingCount) {
  const ids = [];
  for (let index = 0; index < drawingCount; index++) {
    ids.push((await app.library.createDrawing({ size: TEST_PAGE_SIZE })).id);
    jest.advanceTimersByTime(1000);
  }
  return ids;
}

function readThumbnail(app, id) {
  const { thumbnailUri } = app.library.catalog.getSummary(id);
  return decodeImage(app.fileStore.readBytes(thumbnailUri.replace(app.fileStore.getUri(''), '')));
}

describe('the list of drawings', () => {
  it('starts with the most recently edited drawing', async () => {
    const app = launchLibrary();
    const [first, second, third] = await createDrawings(app, 3);

    await (await openSession(app, second)).commitEdit(createStrokeEdit(1));
    await app.library.closeDrawing(second);

    expect(app.listDrawingIds()).toEqual([second, third, first]);
    expect(app.relaunch().listDrawingIds()).toEqual([second, third, first]);
  });

  it('is unchanged, like every file, by viewing a drawing', async () => {
    const app = launchLibrary();
    const [first] = await createDrawings(app, 2);
    const expectedFiles = new Map(app.files);

    await openSession(app, first);
    await app.library.closeDrawing(first);

    expect(app.files).toEqual(expectedFiles);
  });

  it('is rebuilt in order when its index is torn', async () => {
    const app = launchLibrary();
    const ids = await createDrawings(app, 3);
    app.files.set('library/index.txt', app.files.get('library/index.txt').slice(0, 50));
    const relaunched = app.relaunch();

    await relaunched.library.recoverAfterLaunch();

    expect(relaunched.listDrawingIds()).toEqual(ids.reverse());
  });

  it.each(['unknown-id', '../library', ''])('has no drawing with the id "%s"', async id => {
    const app = launchLibrary();
    await createDrawings(app, 1);

    expect(await app.library.openDrawing(id)).toEqual({ status: 'missing' });
  });
});

describe('a thumbnail', () => {
  it('is at most 512 px on its long side', async () => {
    const { app, id } = await openNewDrawing({ size: { width: 1152, height: 1536 } });

    expect(getImageSize(readThumbnail(app, id))).toEqual({ width: 384, height: 512 });
  });

  it('shows transparency as paper', async () => {
    const { app, id } = await openNewDrawing();

    expect(getPixel(readThumbnail(app, id), { x: 5, y: 5 })).toEqual([255, 255, 255, 255]);
  });

  it('is current after the drawing is closed', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    const expectedImage = flattenLayers(session.store.getState().layers, { hasPaper: true });

    await app.library.closeDrawing(id);

    expect(findChangedPixels(readThumbnail(app, id), expectedImage)).toEqual([]);
  });

  it('is current after the app was killed at pen-up', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));
    const expectedImage = flattenLayers(session.store.getState().layers, { hasPaper: true });
    const relaunched = app.relaunch();

    await relaunched.library.recoverAfterLaunch();

    expect(findChangedPixels(readThumbnail(relaunched, id), expectedImage)).toEqual([]);
  });
});

describe('createDrawing', () => {
  it('never overwrites a drawing with the same id', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));

    await expect(app.library.createDrawing({ id, size: TEST_PAGE_SIZE })).rejects.toThrow(id);

    expect(await hashReopenedPage(app, id)).toEqual(hashPage(session));
  });

  it('refuses a page over 4096 px and leaves no file', async () => {
    const app = launchLibrary();

    await expect(app.library.createDrawing({ size: { width: 4097, height: 16 } })).rejects.toThrow('width');

    expect(app.listPaths(/^drawings/)).toEqual([]);
  });
});

describe('renameDrawing', () => {
  it.each([
    ['  Our\nhouse ', 'Our house'],
    ['   ', 'Untitled'],
    ['a'.repeat(61), 'a'.repeat(60)],
    [`${'a'.repeat(59)}🐶`, 'a'.repeat(59)],
  ])('stores %j as %j', async (title, expectedTitle) => {
    const app = launchLibrary();
    const [id] = await createDrawings(app, 1);

    await app.library.renameDrawing(id, title);

    expect(app.library.catalog.getSummary(id).drawing.title).toBe(expectedTitle);
    expect(app.relaunch().library.catalog.getSummary(id).drawing.title).toBe(expectedTitle);
  });

  it('is not undone by the save of a drawing that is still closing', async () => {
    const { app, id, session } = await openNewDrawing();
    await session.commitEdit(createStrokeEdit(1));

    await Promise.all([app.library.closeDrawing(id), app.library.renameDrawing(id, 'Cat')]);

    expect(app.library.catalog.getSummary(id).drawing.title).toBe('Cat');
    expect(app.relaunch().library.catalog.getSummary(id).drawing.title).toBe('Cat');
  });
});

describe('duplicateDrawing', () => {
  it('copies every round into a drawing that outlives the original', async () => {
    const { app, id, session } = await openNewDrawing({ title: 'Cat' });
    await pasteRectangle(session);
    await keepFilledRound(session);
    await session.commitEdit(createStrokeEdit(1));
    const expectedPages = await hashRounds(session);

    const copy = await app.library.duplicateDrawing(id);
    await app.library.deleteDrawing(id);

    const copySession = await openSession(app.relaunch(), copy.id);
    const [parent, child] = copySession.store.getState().rounds;
    expect(copy.title).toBe('Cat copy');
    expect(child).toMatchObject({ drawingId: copy.id, parentRoundId: parent.id });
    expect(await hashRounds(copySession)).toEqual(expectedPages);
  });
});

describe('deleteDrawing', () => {
  it('removes every file of a drawing that is still closing', async () => {
    const { app, id, session } = await openNewDrawing();
    await keepFilledRound(session);
    await pasteRectangle(session);

    await Promise.all([app.library.closeDrawing(id), app.library.deleteDrawing(id)]);
    await jest.runOnlyPendingTimersAsync();

    expect(app.listPaths(id)).toEqual([]);
    expect(app.listDrawingIds()).toEqual([]);
  });

  it('works when nothing can be written', async () => {
    const app = launchLibrary();
    const [id] = await createDrawings(app, 1);
    app.setFault(name => (name === 'writeFile' ? 'none' : null));

    await app.library.deleteDrawing(id);

    expect(app.listPaths(id)).toEqual([]);
  });

  it('notifies subscribers', async () => {
    const app = launchLibrary();
    const [id] = await createDrawings(app, 1);
    const listener = jest.fn();
    app.library.subscribeToDeletions(listener);

    await app.library.deleteDrawing(id);

    expect(listener.mock.calls).toEqual([[id]]);
  });
});

it('keeps the session of a drawing that is reopened while it closes', async () => {
  const { app, id, session } = await openNewDrawing();
  await session.commitEdit(createStrokeEdit(1));

  const [, reopened] = await Promise.all([app.library.closeDrawing(id), openSession(app, id)]);
  await reopened.commitEdit(createStrokeEdit(2));

  expect(reopened).toBe(session);
  expect(await hashReopenedPage(app, id)).toEqual(hashPage(reopened));
});

it('creates one intact drawing when two calls with its id overlap', async () => {
  const app = launchLibrary();
  const createDrawing = () =>
    app.library.createDrawing({
      id: 'a',
      size: TEST_PAGE_SIZE,
      changes: { images: { fill: createSolidImage('teal') } },
    });

  const outcomes = await Promise.allSettled([createDrawing(), createDrawing()]);

  expect((await app.relaunch().library.openDrawing('a')).status).toBe('ready');
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});
