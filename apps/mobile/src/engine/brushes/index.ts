export { BRUSHES, type BrushId } from './brushTable';
export { drawStroke } from './drawStroke';
export { createLiveStroke, type LiveStroke } from './liveStroke';
export { createPreviewStroke } from './previewStroke';
export { DEFAULT_SMOOTHING, type StrokeSample } from './sampleFilter';
export { brushIdSchema, strokeSchema, type Stroke, type StrokeStyle } from './stroke';
export { getStrokeBounds } from './strokeGeometry';
