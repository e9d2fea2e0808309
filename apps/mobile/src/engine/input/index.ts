export { TouchArbiter } from './TouchArbiter';
export type { Drag, Pinch, PointerInput } from './types';
