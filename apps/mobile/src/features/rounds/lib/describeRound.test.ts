import { describeRound } from './describeRound';

const rounds = [
  { id: 'a', index: 1, parentRoundId: null, source: 'manual', prompt: null },
  { id: 'b', index: 2, parentRoundId: 'a', source: 'aiReplace', prompt: 'a puppy' },
  { id: 'c', index: 3, parentRoundId: 'a', source: 'manual', prompt: null },
  { id: 'd', index: 4, parentRoundId: 'b', source: 'aiFix', prompt: null },
];

it.each([
  [1, 'Your drawing'],
  [2, 'Replaced with “a puppy”'],
  [3, 'From round 1'],
  [4, 'From round 2 · Fixed a part'],
])('describes round %i as %s', (roundIndex, expectedDescription) => {
  expect(describeRound(rounds[roundIndex - 1], rounds)).toBe(expectedDescription);
});
