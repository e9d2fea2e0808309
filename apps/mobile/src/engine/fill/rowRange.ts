const MAX_BAND_HEIGHT = 64;

/** The rows from `top` up to, but not including, `bottom`. */
export type RowRange = { top: number; bottom: number };

/** Adds `margin` rows at both ends, within `0..height`. */
export function inflateRows({ top, bottom }: RowRange, margin: number, height: number): RowRange {
  return { top: Math.max(0, top - margin), bottom: Math.min(height, bottom + margin) };
}

/** Returns how many rows of `width` pixels to process at once, so that they hold about `maxPixelCount` at most. */
export function getBandHeight(width: number, maxPixelCount: number): number {
  return Math.min(MAX_BAND_HEIGHT, Math.ceil(maxPixelCount / width));
}
