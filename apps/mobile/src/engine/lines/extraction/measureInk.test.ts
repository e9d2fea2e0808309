import { MIN_DRAWN_RESPONSE } from './detection';
import { measureInk } from './measureInk';
import { createSparseRow } from './sparseRow';

/** 45 levels below a paper of 200, which with the bias is a ratio of 0.8. */
const LIMIT = [155, 155, 155, 0.8 * 255];

function measureColor(color) {
  const packPixel = channels => new Int32Array(Uint8Array.from(channels).buffer);
  const output = createSparseRow(1);
  measureInk(packPixel([...color, 255]), packPixel(LIMIT), output);
  return [...output.values.subarray(0, output.pixelCount)];
}

it.each([[[155, 155, 155]], [[255, 155, 200]]])('omits %j, which has no channel below its limit', color => {
  expect(measureColor(color)).toEqual([]);
});

it.each([[[110, 255, 255]], [[255, 110, 255]], [[255, 255, 110]], [[130, 110, 130]]])(
  'responds to the darkest channel of %j',
  color => {
    expect(measureColor(color)).toEqual([2 * MIN_DRAWN_RESPONSE]);
  },
);
