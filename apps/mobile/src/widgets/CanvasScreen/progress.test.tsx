import { advanceTime, pressControlAndSettle, SETTLE_DURATION_MS } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { createCirclePolygon } from '@/engine/geometry';
import { createSolidImage, pauseNextCall } from '@/entities/drawing/testing';

import { drawLasso, drawStroke, openCanvas, PAGE_SIZE, pressControl, readPageColor, tapPage } from './testing';

const CENTER = { x: 120, y: 160 };
const CORNER = { x: 10, y: 10 };
const PHOTO_COLOR = '#008080';

let device;

async function pressControls(...names) {
  for (const name of names) await pressControlAndSettle(name);
}

/** Stops the next rendering on the other thread. Returns a function that lets it finish. */
function pauseRendering() {
  const pausedCall = pauseNextCall(device.services.backgroundWork, 'renderPicture');
  return async () => {
    (await pausedCall)();
    await advanceTime(SETTLE_DURATION_MS);
  };
}

beforeEach(async () => {
  const changes = { images: { background: createSolidImage(PHOTO_COLOR, PAGE_SIZE) }, backgroundKind: 'photo' };
  ({ device } = await openCanvas({ drawing: { changes } }));
});

it.each([
  ['Send', ['AI on the circled part'], /send, 1 credit/i],
  ['Keep', ['AI on the circled part', /send, 1 credit/i], 'Keep'],
  ['Copy', [], 'Copy'],
  ['Paste', ['Copy', 'More', 'Paste'], 'Paste here'],
  ['an export', ['Save or share'], 'Save to Photos'],
])('shows progress during %s', async (_, earlierControls, control) => {
  await drawLasso(createCirclePolygon(CENTER, 40));
  await pressControls(...earlierControls);
  expect(screen.queryByRole('progressbar')).toBeNull();
  pauseRendering();

  await pressControls(control);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shows progress during Extract lines', async () => {
  pauseRendering();

  await pressControls('More', 'Extract lines');

  expect(screen.getByRole('button', { name: 'Keep lines' })).toBeBusy();
});

describe('while a fill is rendering', () => {
  let finishRendering;

  beforeEach(async () => {
    await pressControl('Fill');
    finishRendering = pauseRendering();
    await tapPage(CENTER);
  });

  it('shows progress until the fill is on the page', async () => {
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await finishRendering();

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('takes an eraser stroke and applies it after the fill', async () => {
    await pressControl('Draw');
    await pressControl('Eraser', 'radio');
    await drawStroke([{ ...CENTER, x: 60 }, CENTER, { ...CENTER, x: 180 }]);

    await finishRendering();

    expect(readPageColor(CORNER)).not.toBe(PHOTO_COLOR);
    expect(readPageColor(CENTER)).toBe(PHOTO_COLOR);
  });
});
