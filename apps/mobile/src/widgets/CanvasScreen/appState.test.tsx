import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openCanvas, pressControl, pressPage, readSavedState } from './testing';

const SLICE_EXPIRY_STEP_MS = 100;

function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

it('finishes and saves a time-sliced fill in the background, where no timer runs', async () => {
  const canvas = await openCanvas();
  await pressControl('Fill');
  const pointer = pressPage({ x: 120, y: 160 });
  let timeMs = Date.now();
  const getTime = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += SLICE_EXPIRY_STEP_MS));
  await act(async () => pointer.releaseWithoutFrame());

  await emitAppState('background');

  getTime.mockRestore();
  expect((await readSavedState(canvas)).layers.images.fill).not.toBeNull();
});
