import fc from 'fast-check';

import { TimeSlicer } from '@/engine/scheduling';

import { Flood } from './Flood';
import { LazyMask } from './LazyMask';
import { createMask, getFlags, sampleArbitrary } from './testing/maskSamples';
import { DIAGONAL_STEP, getPoint, growRegion } from './testing/referenceFill';

it.each([
  [4, 1],
  [8, DIAGONAL_STEP],
])('collects the %i-connected component of a seed', async (connectivity, stepLength) => {
  const property = fc.asyncProperty(sampleArbitrary, fc.nat(), async ({ size, flags }, seedNumber) => {
    const seedIndex = seedNumber % flags.length;
    const { x, y } = getPoint(seedIndex, size);
    const passable = new LazyMask(size, (mask, rows) => mask.setDilated(createMask(flags, size), 0, rows));
    const slicer = new TimeSlicer();
    await passable.prepareRows({ top: y, bottom: y + 1 }, slicer);
    const flood = new Flood(passable, connectivity);

    flood.addSeed(x, y);
    await flood.expandSeeds(slicer);

    const expected = flags.map((isSet, index) => isSet && index === seedIndex);
    growRegion(expected, size, stepLength, (_, to) => flags[to]);
    expect(getFlags(flood.mask)).toEqual(expected);
  });
  await fc.assert(property, { seed: 20270108, numRuns: 80 });
});
