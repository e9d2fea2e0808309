import { createHash } from 'node:crypto';

import { createInlineBackgroundWork } from '@scribloop/dev/standIns/inlineBackgroundWork';

import { RASTER_LAYER_KINDS } from '@/engine/layers';
import { readPixels } from '@/engine/raster';

import { DrawingLibrary } from '../model/DrawingLibrary';
import { RoundEditor } from '../model/RoundEditor';
import { createFaultyFileStore } from './faultyFileStore';
import { createStrokeEdit, TEST_PAGE_SIZE } from './testEdits';

/** Starts a library on `files`, a map from path to content, as an app launch does. */
export function launchLibrary(files = new Map()) {
  const { fileStore, setFault, setDiskFull } = createFaultyFileStore(files);
  const backgroundWork = createInlineBackgroundWork();
  const library = new DrawingLibrary({ fileStore, backgroundWork });
  return {
    library,
    files,
    fileStore,
    backgroundWork,
    setFault,
    setDiskFull,
    listDrawingIds: () => library.catalog.store.getState().drawingIds,
    listPaths: pattern => [...files.keys()].filter(path => path.match(pattern)),
    /** Launches again on a copy of the files as they are now, as if the app had been killed. */
    relaunch: () => launchLibrary(new Map(files)),
  };
}

export async function openSession(app, drawingId) {
  const result = await app.library.openDrawing(drawingId);
  if (result.status !== 'ready') {
    throw new Error(`Expected drawing ${drawingId} to be ready, got ${result.status}`);
  }
  return result.session;
}

export async function openNewDrawing(newDrawing = {}, app = launchLibrary()) {
  const { id } = await app.library.createDrawing({ size: TEST_PAGE_SIZE, ...newDrawing });
  return { app, id, session: await openSession(app, id) };
}

/** Draws with a pause after each stroke, so that idle saves happen. Needs fake timers. */
export async function drawWithPauses(session, strokeCount, firstIndex = 0) {
  for (let index = firstIndex; index < firstIndex + strokeCount; index++) {
    await session.commitEdit(createStrokeEdit(index));
    await jest.runOnlyPendingTimersAsync();
    await session.waitUntilIdle();
  }
}

/** Resolves when `backgroundWork[methodName]` is next called, to the function that lets that call proceed. */
export function pauseNextCall(backgroundWork, methodName) {
  const method = backgroundWork[methodName];
  return new Promise(resolvePausedCall => {
    backgroundWork[methodName] = async (...parameters) => {
      backgroundWork[methodName] = method;
      await new Promise(resolvePausedCall);
      return method(...parameters);
    };
  });
}

/** Makes each call of `backgroundWork[methodName]` take `getDelayMs()` of timer time, as on another thread. */
export function delayCalls(backgroundWork, methodName, getDelayMs) {
  const method = backgroundWork[methodName];
  backgroundWork[methodName] = async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, getDelayMs()));
    return method(...parameters);
  };
}

/** Returns `layers` as comparable data, with a hash of its pixels in place of each image. */
function hashLayers({ images, ...properties }) {
  const hashImage = image => image && createHash('sha1').update(readPixels(image)).digest('hex');
  return { ...properties, ...Object.fromEntries(RASTER_LAYER_KINDS.map(kind => [kind, hashImage(images[kind])])) };
}

export function hashPage(session) {
  return hashLayers(session.store.getState().layers);
}

export async function hashReopenedPage(app, drawingId) {
  return hashPage(await openSession(app.relaunch(), drawingId));
}

/** Returns the hashed page of each round, as stored on disk. */
export async function hashRounds(session) {
  const hashes = [];
  for (const round of session.store.getState().rounds) {
    const { editor } = await RoundEditor.open(session.drawing.files, round);
    hashes.push(hashLayers(editor.layers));
    editor.dispose();
  }
  return hashes;
}
