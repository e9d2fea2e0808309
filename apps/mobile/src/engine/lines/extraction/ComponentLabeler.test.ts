import { ComponentLabeler } from './ComponentLabeler';

/** Counts the `#` pixels of the components that have fewer than `minPixelCount` of them. */
function countWeakPixels(rows, minPixelCount) {
  const labeler = new ComponentLabeler();
  for (const row of rows) {
    labeler.startRow();
    for (const { 0: run, index } of row.matchAll(/#+/g)) labeler.addRun(index, index + run.length, run.length);
  }
  return rows
    .flatMap((_, y) => labeler.findWeakRuns(y, minPixelCount))
    .reduce((count, { left, right }) => count + right - left, 0);
}

it.each([
  ['runs that share a corner', ['#...#', '.#.#.', '..#..'], 5],
  ['branches that split', ['#####', '#.#.#', '#.#.#'], 11],
  ['branches that meet later', ['#.#.#', '###.#', '..###'], 10],
  ['a loop', ['###', '#.#', '###'], 8],
])('adds up the strength of %s', (_, rows, expectedStrength) => {
  expect(countWeakPixels(rows, expectedStrength)).toBe(0);
  expect(countWeakPixels(rows, expectedStrength + 1)).toBe(expectedStrength);
});

it.each([
  ['one column to the right', ['##....', '...###']],
  ['one column to the left', ['....##', '###...']],
  ['one row below', ['##.', '...', '###']],
])('separates a run after a gap of %s', (_, rows) => {
  expect(countWeakPixels(rows, 3)).toBe(2);
});
