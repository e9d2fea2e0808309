import { renderHook } from '@testing-library/react-native';

import { useSceneCleanup } from './useSceneCleanup';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.gc = jest.fn();
});

it('collects garbage once after several renders', async () => {
  const { rerender } = renderHook(useSceneCleanup);

  rerender();
  rerender();
  await jest.runAllTimersAsync();

  expect(globalThis.gc).toHaveBeenCalledTimes(1);
});

it('collects garbage after the canvas unmounts', async () => {
  renderHook(useSceneCleanup).unmount();
  await jest.runAllTimersAsync();

  expect(globalThis.gc).toHaveBeenCalledTimes(1);
});
