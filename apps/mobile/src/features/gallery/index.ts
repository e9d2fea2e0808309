export { useBlankDrawing } from './model/useBlankDrawing';
export type { StartActions } from './model/startActions';
export { DrawingGrid } from './ui/DrawingGrid';
export { EmptyGallery } from './ui/EmptyGallery';
export { StartBar } from './ui/StartBar';
