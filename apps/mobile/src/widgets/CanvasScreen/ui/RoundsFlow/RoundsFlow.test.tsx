import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { keepFilledRound, launchLibrary, openNewDrawing } from '@/entities/drawing/testing';

import { drawStroke, pressControl, readPageColor } from '../../testing';

const [FIRST_ROUND_COLOR, SECOND_ROUND_COLOR, THIRD_ROUND_COLOR] = ['#FFFFFF', '#FF0000', '#0000FF'];
const CENTER = { x: 32, y: 24 };
const LINE = [4, 32, 60].map(x => ({ x, y: CENTER.y }));

async function openThirdRound(windowSize) {
  jest.useFakeTimers();
  const device = createTestDevice();
  const { app, id, session } = await openNewDrawing({}, launchLibrary(device.files));
  await keepFilledRound(session, SECOND_ROUND_COLOR);
  await keepFilledRound(session, THIRD_ROUND_COLOR);
  await app.library.closeDrawing(id);
  await renderApp({ url: `/drawing/${id}`, device, windowSize });
  await advanceTime(50);
  return device;
}

async function sendRoundsButtonEvent(eventName, event) {
  fireEvent(screen.getByRole('button', { name: 'Rounds' }), eventName, event);
  await advanceTime(0);
  await advanceTime(50);
}

it('shows the round that is tapped in the strip', async () => {
  await openThirdRound();

  await pressControl('Round 2', 'radio');

  expect(screen.getByRole('radio', { name: 'Round 2' })).toBeChecked();
  expect(readPageColor(CENTER)).toBe(SECOND_ROUND_COLOR);
});

it('shows the round that is tapped in the tablet list', async () => {
  await openThirdRound({ width: 1180, height: 820 });

  await pressControl('Round 2, Added “a sun”', 'radio');

  expect(readPageColor(CENTER)).toBe(SECOND_ROUND_COLOR);
});

it('shows the parent round while the Rounds button is held', async () => {
  await openThirdRound();

  await sendRoundsButtonEvent('longPress');
  expect(readPageColor(CENTER)).toBe(SECOND_ROUND_COLOR);

  await sendRoundsButtonEvent('pressOut');
  expect(readPageColor(CENTER)).toBe(THIRD_ROUND_COLOR);
});

it('shows the parent round for a screen reader action', async () => {
  await openThirdRound();

  await sendRoundsButtonEvent('accessibilityAction', { nativeEvent: { actionName: 'toggleParent' } });

  expect(screen.getByText('Showing round 2')).toBeOnTheScreen();
});

it('keeps edits to an earlier round as a branch and restores that round', async () => {
  await openThirdRound();
  await pressControl('Round 1', 'radio');
  await drawStroke(LINE);

  await pressControl('Keep');
  await pressControl('Rounds');

  expect(screen.getByRole('radio', { name: 'Round 4, From round 1' })).toBeChecked();
  expect(readPageColor(CENTER)).not.toBe(FIRST_ROUND_COLOR);
  await pressControl('Round 1, Your drawing', 'radio');
  expect(readPageColor(CENTER)).toBe(FIRST_ROUND_COLOR);
});

it('stays on the current round and shows an error when another cannot be opened', async () => {
  const device = await openThirdRound();
  device.failFileWrites();

  await pressControl('Round 1', 'radio');

  expect(screen.getByText(/Couldn't open round 1/)).toBeOnTheScreen();
  expect(readPageColor(CENTER)).toBe(THIRD_ROUND_COLOR);
});
