export { useCanvasScreen, useIsReadOnly, useScreenState } from './screenContext';
export { useAiAction } from './useAiAction';
export { useCanvasLayout } from './useCanvasLayout';
export { useCanvasMenus } from './useCanvasMenus';
export { usePagePreview } from './usePagePreview';
export { useRevealRect } from './useRevealRect';
export { useStagePress } from './useStagePress';
