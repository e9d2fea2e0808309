import { TimeSlicer } from './TimeSlicer';

const getTime = jest.spyOn(Date, 'now');

/** Returns whether a timer that was already due ran during the call. */
async function checkYieldAt(slicer, timeMs) {
  const callback = jest.fn();
  setTimeout(callback, 0);
  getTime.mockReturnValue(timeMs);
  await slicer.yieldIfExpired();
  return callback.mock.calls.length > 0;
}

beforeEach(() => getTime.mockReturnValue(0));

it('does not yield within a slice', async () => {
  expect(await checkYieldAt(new TimeSlicer(), 31)).toBe(false);
});

it('yields to the event loop when the slice is used up', async () => {
  expect(await checkYieldAt(new TimeSlicer(), 32)).toBe(true);
});

it('starts a new slice after yielding', async () => {
  const slicer = new TimeSlicer();
  await checkYieldAt(slicer, 40);

  expect(await checkYieldAt(slicer, 70)).toBe(false);
});
