import { constrainClipRect, getInitialClipRect } from './clipPlacement';

const VISIBLE_RECT = { x: 100, y: 100, width: 1000, height: 1000 };

it.each([
  ['keeps the size of a medium clip', { width: 400, height: 200 }, { x: 400, y: 500, width: 400, height: 200 }],
  ['shrinks a clip from a larger page', { width: 4000, height: 2000 }, { x: 200, y: 400, width: 800, height: 400 }],
  ['enlarges a tiny clip', { width: 20, height: 10 }, { x: 500, y: 550, width: 200, height: 100 }],
])('%s and centers it in the view', (_, clipSize, expectedRect) => {
  expect(getInitialClipRect(clipSize, VISIBLE_RECT)).toEqual(expectedRect);
});

it('keeps the center of a dragged clip on the page', () => {
  const rect = constrainClipRect({ x: -900, y: 900, width: 100, height: 60 }, { width: 400, height: 300 });

  expect(rect).toEqual({ x: -50, y: 270, width: 100, height: 60 });
});
