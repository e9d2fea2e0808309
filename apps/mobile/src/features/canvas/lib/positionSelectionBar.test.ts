import { positionSelectionBar } from './positionSelectionBar';

const BAR_SIZE = { width: 200, height: 60 };
const STAGE_SIZE = { width: 400, height: 600 };

it.each([
  ['above the selection', { x: 150, y: 300, width: 100, height: 100 }, { x: 100, y: 228 }],
  ['below a selection at the top', { x: 150, y: 20, width: 100, height: 100 }, { x: 100, y: 132 }],
  ['on the stage for a selection at the edge', { x: 380, y: 300, width: 20, height: 20 }, { x: 192, y: 228 }],
  ['on the stage for a selection that covers it', { x: -50, y: -50, width: 500, height: 700 }, { x: 100, y: 532 }],
])('puts the bar %s', (_description, selectionBounds, expectedPosition) => {
  expect(positionSelectionBar(selectionBounds, BAR_SIZE, STAGE_SIZE)).toEqual(expectedPosition);
});
