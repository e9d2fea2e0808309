import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { changeLayers } from '@/engine/layers';
import { flattenLayers } from '@/engine/layers/testing';
import { decodeImage, findChangedPixels } from '@/engine/raster/testing';

import { launchLibrary, openSession } from '../testing';

/** Saved by format version 1. Never regenerate it: every later version of the app must open it as it is. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../testing/fixtures/version1');
/** Leaves room for another Skia release to antialias a replayed stroke differently. */
const TOLERANCE_LEVELS = 16;

jest.useFakeTimers();

function readFixtureFile(...segments) {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, ...segments)));
}

function openFixture() {
  const { drawing } = JSON.parse(Buffer.from(readFixtureFile('drawing', 'manifest-0.json')));
  const entries = readdirSync(path.join(FIXTURE_DIRECTORY, 'drawing'), { recursive: true })
    .filter(name => path.extname(name) !== '')
    .map(name => [`drawings/${drawing.id}/${name.replaceAll(path.sep, '/')}`, readFixtureFile('drawing', name)]);
  return openSession(launchLibrary(new Map(entries)), drawing.id);
}

it('opens with its title, style, text and branch', async () => {
  const { drawing, rounds, layers } = (await openFixture()).store.getState();

  expect(drawing).toMatchObject({ title: 'A house at dusk', style: 'crayon', currentRoundId: rounds[2].id });
  expect(rounds.map(round => round.parentRoundId)).toEqual([null, rounds[0].id, rounds[0].id]);
  expect(layers.textItems).toMatchObject([{ text: 'Café', bubble: true }]);
});

it.each([1, 2, 3])('shows the saved pixels of round %i', async roundIndex => {
  const session = await openFixture();

  await session.selectRound(session.store.getState().rounds[roundIndex - 1].id);

  const { layers } = session.store.getState();
  const page = flattenLayers(changeLayers(layers, { textItems: [] }), { hasPaper: true });
  const expectedPage = decodeImage(readFixtureFile(`round-${roundIndex}.png`));
  expect(findChangedPixels(page, expectedPage, TOLERANCE_LEVELS)).toEqual([]);
});

it('undoes back to its base', async () => {
  const session = await openFixture();

  while (session.store.getState().canUndo) {
    session.undo();
    await session.waitUntilIdle();
  }

  expect(session.store.getState().layers).toMatchObject({ images: { fill: null, strokes: null }, textItems: [] });
});
