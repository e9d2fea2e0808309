/** The rows from `top` up to, but not including, `bottom`. */
export type RowRange = { top: number; bottom: number };

/** Adds `margin` rows at both ends, within `0..height`. */
export function inflateRows({ top, bottom }: RowRange, margin: number, height: number): RowRange {
  return { top: Math.max(0, top - margin), bottom: Math.min(height, bottom + margin) };
}
