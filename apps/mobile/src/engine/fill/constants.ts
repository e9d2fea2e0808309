export const DEFAULT_GAP_TOLERANCE = 3;
export const MAX_GAP_TOLERANCE = 8;

/**
 * A pixel of the strokes layer bounds a fill from this alpha (of 255) on; no other layer does. It is below the
 * opacity of 0.2 at which the Ink brush ends, and low enough for a light pencil.
 */
export const MIN_BOUNDARY_ALPHA = 40;

/** A fill continues under a line while alpha rises by this much per pixel. Smaller steps are the line's texture. */
export const MIN_EDGE_ALPHA_STEP = 6;
