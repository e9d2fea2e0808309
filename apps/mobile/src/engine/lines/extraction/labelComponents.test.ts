import { labelComponents } from './labelComponents';

function countComponents(rows) {
  const runs = rows.flatMap((row, y) =>
    [...row.matchAll(/#+/g)].map(match => ({ y, left: match.index, right: match.index + match[0].length })),
  );
  return new Set(labelComponents(runs)).size;
}

it.each([
  ['joins runs that share a corner', ['#...#', '.#.#.', '..#..'], 1],
  ['joins branches that split', ['#####', '#.#.#', '#.#.#'], 1],
  ['joins branches that meet later', ['#.#.#', '###.#', '..###'], 1],
  ['separates runs one column apart', ['##...', '...##'], 2],
  ['separates runs one row apart', ['###', '...', '###'], 2],
])('%s', (_, rows, expectedCount) => {
  expect(countComponents(rows)).toBe(expectedCount);
});
