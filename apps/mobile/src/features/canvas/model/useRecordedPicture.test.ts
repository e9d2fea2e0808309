import { act, renderHook } from '@testing-library/react-native';

import { useRecordedPicture } from './useRecordedPicture';

const FRAME_DELAY_MS = 50;

function runFrames() {
  return act(() => jest.advanceTimersByTimeAsync(FRAME_DELAY_MS));
}

async function renderPicture() {
  const source = { draw: jest.fn(), subscribe: jest.fn(() => []) };
  const { result, unmount } = renderHook(() => useRecordedPicture(source));
  await runFrames();
  return { source, sharedPicture: result.current, notifyChange: source.subscribe.mock.calls[0][0], unmount };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('records once for all changes within a frame', async () => {
  const { source, notifyChange } = await renderPicture();
  source.draw.mockClear();

  notifyChange();
  notifyChange();
  await runFrames();

  expect(source.draw).toHaveBeenCalledTimes(1);
});

it('disposes a picture only after the next one is shown', async () => {
  const { sharedPicture, notifyChange } = await renderPicture();
  const firstPicture = sharedPicture.get();
  const dispose = jest
    .spyOn(firstPicture, 'dispose')
    .mockImplementation(() => ({ isShown: sharedPicture.get() === firstPicture }));

  notifyChange();
  await runFrames();

  expect(dispose).toHaveReturnedWith({ isShown: false });
});

it('disposes the last picture on unmount', async () => {
  const { sharedPicture, unmount } = await renderPicture();
  const dispose = jest.spyOn(sharedPicture.get(), 'dispose');

  unmount();
  await runFrames();

  expect(dispose).toHaveBeenCalledTimes(1);
});
