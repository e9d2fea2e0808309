import { growRect, resizeRect, scaleRect } from './resizeRect';

const RECT = { x: 100, y: 100, width: 200, height: 100 };
const PROPORTIONAL = { resizeMode: 'proportional', minWidth: 20 };

it('keeps the aspect ratio and the opposite corner when a corner is dragged', () => {
  const rect = resizeRect(RECT, { x: -1, y: -1 }, { x: -100, y: -50 }, PROPORTIONAL);

  expect(rect).toEqual({ x: 0, y: 50, width: 300, height: 150 });
});

it('changes only the width when a side is dragged', () => {
  const rect = resizeRect(RECT, { x: 1, y: 0 }, { x: 50, y: 80 }, { resizeMode: 'width', minWidth: 20 });

  expect(rect).toEqual({ ...RECT, width: 250 });
});

it('stops at minWidth when a corner is dragged past the opposite one', () => {
  const rect = resizeRect(RECT, { x: 1, y: 1 }, { x: -500, y: -500 }, PROPORTIONAL);

  expect(rect).toEqual({ x: 100, y: 100, width: 20, height: 10 });
});

it('scales about the center for a pinch', () => {
  expect(scaleRect(RECT, 2, { x: 0, y: 0 }, PROPORTIONAL)).toEqual({ x: 0, y: 50, width: 400, height: 200 });
});

it('grows only the side that is shorter than the minimum, about the center', () => {
  expect(growRect(RECT, { width: 150, height: 150 })).toEqual({ x: 100, y: 75, width: 200, height: 150 });
});
