export { BRUSH_GROUPS, BRUSH_IDS, BRUSHES, type BrushId } from './brushTable';
export { drawStroke, drawStrokeInSteps } from './drawStroke';
export { createLiveStroke, type LiveStroke } from './liveStroke';
export { preloadPaperTexture } from './paperTexture';
export { createPreviewStroke } from './previewStroke';
export { DEFAULT_SMOOTHING, type StrokeSample } from './sampleFilter';
export { strokeSchema, type Stroke, type StrokeStyle } from './stroke';
export { getStrokeBounds } from './strokeGeometry';
