import { layOutRoundTree } from './layOutRoundTree';

/** Round ids are their numbers, and `parentIds[0]` belongs to round 1. */
function createRounds(parentIds) {
  return parentIds.map((parentRoundId, index) => ({ id: index + 1, parentRoundId }));
}

it('keeps a chain of rounds in one lane', () => {
  const rows = layOutRoundTree(createRounds([null, 1, 2]), 3);

  expect(rows.map(row => row.lane)).toEqual([0, 0, 0]);
});

it('indents an earlier branch and keeps its rounds together', () => {
  const rows = layOutRoundTree(createRounds([null, 1, 1, 2]), 3);

  expect(rows.map(row => row.round.id)).toEqual([1, 2, 4, 3]);
  expect(rows.map(row => row.lane)).toEqual([0, 1, 1, 0]);
});

it('marks the current round and its ancestors as active', () => {
  const rows = layOutRoundTree(createRounds([null, 1, 2, 1]), 2);

  expect(rows.filter(row => row.isActive).map(row => row.round.id)).toEqual([1, 2]);
});

it('runs the active line past an inactive branch', () => {
  const [, branchRow] = layOutRoundTree(createRounds([null, 1, 1]), 3);

  expect(branchRow.lines).toEqual([
    { part: 'fork', lane: 1, isActive: false },
    { part: 'upper', lane: 1, isActive: false },
    { part: 'upper', lane: 0, isActive: true },
    { part: 'lower', lane: 0, isActive: true },
  ]);
});
