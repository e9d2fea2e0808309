export { MAX_PAGE_SIDE, MAX_TITLE_LENGTH } from './config/limits';
export { getCurrentRound } from './lib/rounds';
export { DrawingLibrary } from './model/DrawingLibrary';
export type { DrawingSession } from './model/DrawingSession';
export { useDrawingIds, useDrawingLibrary, useDrawingSummary, useHasUnsavedDrawing } from './model/libraryHooks';
export { pictureStyleSchema, type Drawing, type Round, type RoundSource } from './model/records';
export { showRenamePrompt } from './model/showRenamePrompt';
export { useDrawingSession } from './model/useDrawingSession';
export { DrawingLibraryProvider } from './ui/DrawingLibraryProvider';
