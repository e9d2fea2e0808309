import fc from 'fast-check';

import { BitMask } from './BitMask';
import { DIAGONAL_STEP, dilateFlags, getPoint, growRegion, keepBlocks } from './testing/referenceFill';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 80 };

const sizeArbitrary = fc.record({
  width: fc.oneof(fc.constantFrom(1, 31, 32, 33, 64, 96, 128), fc.integer({ min: 1, max: 140 })),
  height: fc.integer({ min: 1, max: 16 }),
});

/** Rectangles that toggle their pixels give both full words and ragged edges. */
function createFlagsArbitrary({ width, height }) {
  const rectArbitrary = fc.tuple(fc.nat(width), fc.nat(width), fc.nat(height), fc.nat(height));
  return fc.tuple(fc.boolean(), fc.array(rectArbitrary, { maxLength: 8 })).map(([isInitiallySet, rects]) =>
    Array.from({ length: width * height }, (_, index) => {
      const { x, y } = getPoint(index, { width, height });
      const covering = rects.filter(([x1, x2, y1, y2]) => x < x1 !== x < x2 && y < y1 !== y < y2);
      return isInitiallySet !== (covering.length % 2 === 1);
    }),
  );
}

const sampleArbitrary = sizeArbitrary.chain(size =>
  fc.record({ size: fc.constant(size), flags: createFlagsArbitrary(size), otherFlags: createFlagsArbitrary(size) }),
);

function createMask(flags, size) {
  const mask = new BitMask(size);
  flags.forEach((isSet, index) => {
    const { x, y } = getPoint(index, size);
    if (isSet) mask.addRun(y, x, x + 1);
  });
  return mask;
}

function getFlags(runs, size) {
  const flags = new Array(size.width * size.height).fill(false);
  runs.forEach(({ y, left, right }) => flags.fill(true, y * size.width + left, y * size.width + right));
  return flags;
}

it('returns its pixels as runs', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags }) => {
    expect(getFlags(createMask(flags, size).getRuns(), size)).toEqual(flags);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('inverts the union of two masks', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags, otherFlags }) => {
    const mask = createMask(flags, size);

    mask.invertUnion(createMask(otherFlags, size), { top: 0, bottom: size.height });

    expect(getFlags(mask.getRuns(), size)).toEqual(flags.map((isSet, index) => !isSet && !otherFlags[index]));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('dilates by a disc, in the given rows only', () => {
  const property = fc.property(sampleArbitrary, fc.nat(8), fc.nat(3), ({ size, flags }, radius, inset) => {
    const rows = { top: inset, bottom: size.height - inset };
    fc.pre(rows.top < rows.bottom);
    const mask = new BitMask(size);

    mask.setDilated(createMask(flags, size), radius, rows);

    const isInRows = index => index >= rows.top * size.width && index < rows.bottom * size.width;
    const expected = dilateFlags(flags, radius, size).map((isSet, index) => isSet && isInRows(index));
    expect(getFlags(mask.getRuns(), size)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the pixels that belong to a 2x2 block', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags }) => {
    const mask = new BitMask(size);

    mask.setBlocks(createMask(flags, size), { top: 0, bottom: size.height });

    expect(getFlags(mask.getRuns(), size)).toEqual(keepBlocks(flags, size));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [4, 1],
  [8, DIAGONAL_STEP],
])('adds the %i-connected component of a seed', (connectivity, stepLength) => {
  const property = fc.property(sampleArbitrary, fc.nat(), ({ size, flags }, seedNumber) => {
    const seedIndex = seedNumber % flags.length;
    const mask = new BitMask(size);

    mask.addComponent(createMask(flags, size), getPoint(seedIndex, size), { connectivity });

    const expected = flags.map((isSet, index) => isSet && index === seedIndex);
    growRegion(expected, size, stepLength, (_, to) => flags[to]);
    expect(getFlags(mask.getRuns(), size)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('finds the candidates that share a side with it', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags, otherFlags }) => {
    const neighbors = createMask(flags, size).findNeighbors(createMask(otherFlags, size));

    const expected = dilateFlags(flags, 1, size).flatMap((isSet, index) =>
      isSet && !flags[index] && otherFlags[index] ? [getPoint(index, size)] : [],
    );
    expect(neighbors).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
