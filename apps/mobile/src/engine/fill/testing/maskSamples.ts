import fc from 'fast-check';

import type { Size } from '@/engine/geometry';

import { BitMask } from '../BitMask';
import { getPoint, type PixelFlags } from './referenceFill';

const sizeArbitrary = fc.record({
  width: fc.oneof(fc.constantFrom(1, 31, 32, 33, 64, 96, 128), fc.integer({ min: 1, max: 140 })),
  height: fc.integer({ min: 1, max: 16 }),
});

/** Rectangles that toggle their pixels give both full words and ragged edges. */
function createFlagsArbitrary({ width, height }: Size): fc.Arbitrary<PixelFlags> {
  const rectArbitrary = fc.tuple(fc.nat(width), fc.nat(width), fc.nat(height), fc.nat(height));
  return fc.tuple(fc.boolean(), fc.array(rectArbitrary, { maxLength: 8 })).map(([isInitiallySet, rects]) =>
    Array.from({ length: width * height }, (_, index) => {
      const { x, y } = getPoint(index, { width, height });
      const covering = rects.filter(([x1, x2, y1, y2]) => x < x1 !== x < x2 && y < y1 !== y < y2);
      return isInitiallySet !== (covering.length % 2 === 1);
    }),
  );
}

export const sampleArbitrary = sizeArbitrary.chain(size =>
  fc.record({ size: fc.constant(size), flags: createFlagsArbitrary(size), otherFlags: createFlagsArbitrary(size) }),
);

export function createMask(flags: PixelFlags, size: Size): BitMask {
  const mask = new BitMask(size);
  flags.forEach((isSet, index) => {
    const { x, y } = getPoint(index, size);
    if (isSet) mask.addPixel(x, y);
  });
  return mask;
}

export function getFlags(mask: BitMask): PixelFlags {
  const { width, height } = mask;
  const flags = new Array<boolean>(width * height).fill(false);
  mask.forEachRun({ top: 0, bottom: height }, (y, left, right) =>
    flags.fill(true, y * width + left, y * width + right),
  );
  return flags;
}
