import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { registerTestPageFont } from '@/engine/text/testing';
import { ServicesContext } from '@/shared/services';

import { createTestDevice } from './createTestDevice';
import { resetStores } from './storeRegistry';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');
const PHONE_SIZE = { width: 390, height: 844 };

/** Covers a sheet's animation and the delay before Compare accepts input. */
export const SETTLE_DURATION_MS = 500;

registerTestPageFont();

/** Runs the timers of the next `durationMs`, and the promises that they resolve. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control, presses it and advances past the transition that follows. */
export async function pressControlAndSettle(name, role = 'button', container = screen) {
  fireEvent.press(await container.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(SETTLE_DURATION_MS);
}

export function resizeWindow(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Launches the whole app at `url`, with fake timers. Returns the device that it runs on. */
export async function renderApp({ url = '/', device = createTestDevice(), windowSize = PHONE_SIZE } = {}) {
  resizeWindow(windowSize);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={device.services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  await advanceTime(0);
  return device;
}

/** Closes the app and launches it again with only what it stored. */
export async function restartApp({ url = '/', device }) {
  screen.unmount();
  await advanceTime(0);
  await resetStores(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await renderApp({ url, device });
}
