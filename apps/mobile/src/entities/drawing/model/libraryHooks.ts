import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { DrawingSummary } from './DrawingCatalog';
import type { DrawingLibrary } from './DrawingLibrary';

export const DrawingLibraryContext = createContext<DrawingLibrary | null>(null);

export function useDrawingLibrary(): DrawingLibrary {
  const library = useContext(DrawingLibraryContext);
  if (library === null) {
    throw new Error('useDrawingLibrary requires a DrawingLibraryProvider');
  }
  return library;
}

/** Returns the id of every drawing, most recently edited first. */
export function useDrawingIds(): string[] {
  return useStore(useDrawingLibrary().catalog.store, state => state.drawingIds);
}

export function useDrawingSummary(drawingId: string): DrawingSummary {
  const { catalog } = useDrawingLibrary();
  return useStore(catalog.store, () => catalog.getSummary(drawingId));
}

/** Whether some drawing, open or already closed, has work that could not be written yet. */
export function useHasUnsavedDrawing(): boolean {
  return useStore(useDrawingLibrary().saveStatusStore, state => state.unsavedDrawingIds.length > 0);
}
