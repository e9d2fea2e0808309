import { TimeSlicer } from '@/engine/scheduling';

import { forEachRow } from './forEachRow';

const SIZE = { width: 1024, height: 100 };

/** Returns whether a timer that was due before the first row had run by the last. */
async function checkTimerRuns(rowDurationMs) {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => timeMs);
  const callback = jest.fn();
  setTimeout(callback, 0);
  await forEachRow(new TimeSlicer(), SIZE, () => (timeMs += rowDurationMs));
  return callback.mock.calls.length > 0;
}

afterEach(() => jest.restoreAllMocks());

it('yields to the event loop between slow rows', async () => {
  expect(await checkTimerRuns(1)).toBe(true);
});

it('does not yield when all rows fit in one slice', async () => {
  expect(await checkTimerRuns(0.1)).toBe(false);
});
