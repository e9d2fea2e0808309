import type { Run } from '@/engine/fill';

/**
 * Labels the 8-connected components of `runs`, which are in reading order. Returns, per run, the index of one run of
 * its component, the same for all of them.
 */
export function labelComponents(runs: readonly Run[]): number[] {
  const parents = runs.map((_, index) => index);
  const findRoot = (index: number): number => {
    let root = index;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]!]!;
      root = parents[root]!;
    }
    return root;
  };

  // The first run that can touch the current one from the row above. It only ever moves forward.
  let candidateIndex = 0;
  runs.forEach(({ y, left, right }, index) => {
    let above = runs[candidateIndex]!;
    while (above.y < y - 1 || (above.y < y && above.right < left)) above = runs[++candidateIndex]!;
    for (let aboveIndex = candidateIndex; above.y < y && above.left <= right; above = runs[++aboveIndex]!) {
      parents[findRoot(aboveIndex)] = index;
    }
  });
  return parents.map(findRoot);
}
