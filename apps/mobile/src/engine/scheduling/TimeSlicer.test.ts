import { setYieldingEnabled, TimeSlicer } from './TimeSlicer';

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
afterEach(() => setYieldingEnabled(true));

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

it('does not yield while yielding is disabled', async () => {
  setYieldingEnabled(false);

  expect(await checkYieldAt(new TimeSlicer(), 40)).toBe(false);
});

it('resumes without its timer when yielding becomes disabled', async () => {
  const hasTimerRun = checkYieldAt(new TimeSlicer(), 40);

  setYieldingEnabled(false);

  expect(await hasTimerRun).toBe(false);
});

it('yields between the steps of a generator', async () => {
  const events = [];
  function* runTwoSteps() {
    getTime.mockReturnValue(40);
    yield;
    events.push('second step');
  }
  setTimeout(() => events.push('timer'), 0);

  await new TimeSlicer().runSteps(runTwoSteps());

  expect(events).toEqual(['timer', 'second step']);
});
