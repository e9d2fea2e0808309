import { renderHook } from '@testing-library/react-native';

import { useKeepResult } from './useKeepResult';

jest.useFakeTimers();

it.each([
  [1536, 1],
  [4096, 0],
])('on a %i px page, computes the changes %i times before Keep', (side, expectedCallCount) => {
  const createChanges = jest.fn(async () => ({}));
  renderHook(() => useKeepResult(createChanges, { width: side, height: side }));

  jest.runOnlyPendingTimers();

  expect(createChanges).toHaveBeenCalledTimes(expectedCallCount);
});

it('aborts the computation for a version that is no longer selected', () => {
  const createChanges = jest.fn(() => new Promise(() => {}));
  const { rerender } = renderHook(create => useKeepResult(create, { width: 100, height: 100 }), {
    initialProps: createChanges,
  });
  jest.runOnlyPendingTimers();

  rerender(async () => ({}));

  const [[signal]] = createChanges.mock.calls;
  expect(signal.aborted).toBe(true);
});

it('starts no second computation while Keep is running', async () => {
  const createChanges = jest.fn(async () => ({}));
  const { result, rerender } = renderHook(create => useKeepResult(create, { width: 100, height: 100 }), {
    initialProps: () => new Promise(() => {}),
  });
  void result.current(jest.fn());
  await jest.runAllTimersAsync();

  rerender(createChanges);
  jest.runOnlyPendingTimers();

  expect(createChanges).not.toHaveBeenCalled();
});
