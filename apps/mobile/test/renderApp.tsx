import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/shared/services';

import { createTestDevice } from './createTestDevice';
import { resetStores } from './storeRegistry';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

/** Runs the timers of the next `durationMs`, and the promises that they resolve. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url`, with fake timers. Returns the device that it runs on. */
export async function renderApp({ url = '/', device = createTestDevice() } = {}) {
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
