import { getGridLayout } from './gridLayout';

it.each([
  { width: 320, height: 568, expectedLayout: { columnCount: 2, cardWidth: 138 } },
  { width: 390, height: 844, expectedLayout: { columnCount: 2, cardWidth: 173 } },
  { width: 750, height: 390, expectedLayout: { columnCount: 5, cardWidth: 134 } },
  { width: 820, height: 1180, expectedLayout: { columnCount: 4, cardWidth: 188 } },
  { width: 1180, height: 820, expectedLayout: { columnCount: 5, cardWidth: 220 } },
])('lays out $expectedLayout.columnCount columns at $width x $height', ({ width, height, expectedLayout }) => {
  expect(getGridLayout({ width, height })).toEqual(expectedLayout);
});
