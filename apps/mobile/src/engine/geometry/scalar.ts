export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
