export const DEFAULT_GAP_TOLERANCE = 3;
export const MAX_GAP_TOLERANCE = 8;

/** A pixel of the strokes layer bounds a fill from this alpha (of 255) on. No other layer does. */
export const MIN_BOUNDARY_ALPHA = 64;
