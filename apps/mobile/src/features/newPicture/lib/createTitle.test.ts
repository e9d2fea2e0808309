import { createTitle } from './createTitle';

const createDescribeTitle = prompt => createTitle({ mode: 'describe', prompt, regions: null });

it('lists the names of a layout', () => {
  const regions = [{ name: 'cloud' }, { name: 'lake' }];

  expect(createTitle({ mode: 'layout', prompt: null, regions })).toBe('Cloud, lake');
});

it('cuts a long sentence between words', () => {
  const title = createDescribeTitle('a lighthouse on a rock in a storm, with three seagulls circling above it');

  expect(title).toBe('A lighthouse on a rock in a storm, with three seagulls…');
});

it('does not cut an emoji in half', () => {
  expect(createDescribeTitle('🐶'.repeat(40))).toBe(`${'🐶'.repeat(29)}…`);
});
