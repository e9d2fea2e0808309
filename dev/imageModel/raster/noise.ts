import { createHash } from 'node:crypto';

const LATTICE_SIZE = 256;
const LATTICE = createHash('shake256', { outputLength: LATTICE_SIZE ** 2 }).digest();

/** Smooth, repeatable value noise from 0 to 1, with features about one unit across. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothStep(0, 1, x - column);
  const top = readLattice(column, row) * (1 - weightX) + readLattice(column + 1, row) * weightX;
  const bottom = readLattice(column, row + 1) * (1 - weightX) + readLattice(column + 1, row + 1) * weightX;
  return (top + (bottom - top) * smoothStep(0, 1, y - row)) / 255;
}

export function smoothStep(low: number, high: number, value: number): number {
  if (value <= low) return 0;
  if (value >= high) return 1;
  const fraction = (value - low) / (high - low);
  return fraction * fraction * (3 - 2 * fraction);
}

function readLattice(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))]!;
}
