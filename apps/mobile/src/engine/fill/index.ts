export type { Run } from './BitMask';
export { DEFAULT_GAP_TOLERANCE, MAX_GAP_TOLERANCE, MIN_BOUNDARY_ALPHA } from './constants';
export { drawFill } from './drawFill';
export { findOpaqueRuns } from './findOpaqueRuns';
export { RegionFinder } from './RegionFinder';
