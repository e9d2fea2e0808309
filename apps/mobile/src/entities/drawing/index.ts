export { MAX_PAGE_SIDE, MAX_TITLE_LENGTH } from './config/limits';
export { parseJson } from './lib/parseJson';
export { getCurrentRound } from './lib/rounds';
export { DrawingLibrary } from './model/DrawingLibrary';
export type { DrawingSession } from './model/DrawingSession';
export { useDrawingIds, useDrawingLibrary, useDrawingSummary, useHasUnsavedDrawing } from './model/libraryHooks';
export type { Drawing, Round, RoundSource } from './model/records';
export { useDrawingSession } from './model/useDrawingSession';
export { DrawingLibraryProvider } from './ui/DrawingLibraryProvider';
