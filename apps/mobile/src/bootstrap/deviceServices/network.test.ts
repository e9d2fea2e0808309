import { TurboModuleRegistry } from 'react-native';

import { createDeviceNetwork } from './network';

it('detects a connection without sending a request', async () => {
  jest.useFakeTimers();
  TurboModuleRegistry.getEnforcing('RNCNetInfo').getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();

  createDeviceNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
