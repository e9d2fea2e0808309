/** Returns the next number of a sequence that is uniform in 0..1. */
export type RandomGenerator = () => number;

const UINT32_RANGE = 2 ** 32;
/** 2^32 divided by the golden ratio, the usual increment of a SplitMix generator. */
const STATE_INCREMENT = 0x9e3779b9;

/** The 32-bit finalizer of MurmurHash3. */
function hashInteger(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

export function createSeed(): number {
  return Math.floor(Math.random() * UINT32_RANGE);
}

/** Equal arguments give the same sequence on every platform. Each `streamIndex` selects an independent sequence. */
export function createRandomGenerator(seed: number, streamIndex = 0): RandomGenerator {
  let state = hashInteger(hashInteger(seed) + streamIndex);
  return () => {
    state = (state + STATE_INCREMENT) | 0;
    return hashInteger(state) / UINT32_RANGE;
  };
}
