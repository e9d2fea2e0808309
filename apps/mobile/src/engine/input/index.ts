export { TouchArbiter } from './TouchArbiter';
export type { Drag, GestureTarget, Pinch, PointerInput } from './types';
