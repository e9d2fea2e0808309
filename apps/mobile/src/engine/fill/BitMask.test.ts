import fc from 'fast-check';

import { BitMask } from './BitMask';
import { createMask, getFlags, sampleArbitrary } from './testing/maskSamples';
import { dilateFlags, getPoint, keepBlocks } from './testing/referenceFill';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 80 };

it('returns its pixels as runs', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags }) => {
    expect(getFlags(createMask(flags, size))).toEqual(flags);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('adds the pixels that reach a minimum alpha', () => {
  const property = fc.property(sampleArbitrary, fc.integer({ min: 1, max: 255 }), ({ size, flags }, minAlpha) => {
    const rgba = Uint8Array.from(flags.flatMap(isSet => [255, 255, 255, isSet ? minAlpha : minAlpha - 1]));
    const mask = new BitMask(size);

    mask.addOpaquePixels(rgba, minAlpha, { top: 0, bottom: size.height }, new Uint8Array(mask.stride * size.height));

    expect(getFlags(mask)).toEqual(flags);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('adds a half-transparent black pixel, whose bytes also encode the float -0', () => {
  const mask = new BitMask({ width: 2, height: 1 });

  mask.addOpaquePixels(Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 128), 40, { top: 0, bottom: 1 }, new Uint8Array(mask.stride));

  expect(getFlags(mask)).toEqual([false, true]);
});

it('inverts the union of two masks', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags, otherFlags }) => {
    const mask = createMask(flags, size);

    mask.invertUnion(createMask(otherFlags, size), { top: 0, bottom: size.height });

    expect(getFlags(mask)).toEqual(flags.map((isSet, index) => !isSet && !otherFlags[index]));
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
    expect(getFlags(mask)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the pixels that belong to a 2x2 block', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags }) => {
    const mask = new BitMask(size);

    mask.setBlocks(createMask(flags, size), { top: 0, bottom: size.height });

    expect(getFlags(mask)).toEqual(keepBlocks(flags, size));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('visits the candidates that share a side with it', () => {
  const property = fc.property(sampleArbitrary, ({ size, flags, otherFlags }) => {
    const rows = { top: 0, bottom: size.height };
    const neighbors = [];

    createMask(flags, size).forEachNeighbor(createMask(otherFlags, size), rows, (x, y) => neighbors.push({ x, y }));

    const expected = dilateFlags(flags, 1, size).flatMap((isSet, index) =>
      isSet && !flags[index] && otherFlags[index] ? [getPoint(index, size)] : [],
    );
    expect(neighbors).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
