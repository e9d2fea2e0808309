export { getDirection, measurePinch, rotateVector, snapAngle, type PointPair } from './vector';
export { toPagePoint, toPageVector, toScreenPoint, type Viewport } from './viewport';
export { ViewportController, type ViewportState } from './ViewportController';
