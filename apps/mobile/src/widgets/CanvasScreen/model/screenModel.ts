import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Polygon } from '@/engine/geometry';
import type { CanvasEditor } from '@/engine/tools';
import type { ViewportController } from '@/engine/viewport';
import type { DrawingSession } from '@/entities/drawing';
import { createEditor, selectTool } from '@/features/canvas';

/** Every mode but `draw` belongs to one flow and makes the drawing read-only. */
type ScreenMode = 'draw' | 'ai' | 'text' | 'paste' | 'extract' | 'export' | 'rounds';

type SheetName = 'toolOptions' | 'colors' | 'layers';

export type SlotName = 'header' | 'tray' | 'stage' | 'page';

export type ScreenState = {
  mode: ScreenMode;
  /** The lasso, in page pixels. */
  selection: Polygon | null;
  openSheet: SheetName | null;
  isTrayCollapsed: boolean;
  /** Set when the AI button started the lasso. */
  isLassoHintForced: boolean;
  /** How many flows show a preview instead of the layers. */
  previewCount: number;
  slotEntries: Record<string, { name: SlotName; node: ReactNode }>;
};

/** What the parts of the Canvas screen share. It never changes identity while a drawing is open. */
export type ScreenModel = {
  session: DrawingSession;
  editor: CanvasEditor;
  viewport: ViewportController;
  store: StoreApi<ScreenState>;
  setMode(mode: ScreenMode): void;
  setSelection(selection: Polygon | null): void;
  setOpenSheet(openSheet: SheetName | null): void;
};

export function createScreenModel(session: DrawingSession): ScreenModel {
  const store = createStore<ScreenState>(() => ({
    mode: 'draw',
    selection: null,
    openSheet: null,
    isTrayCollapsed: false,
    isLassoHintForced: false,
    previewCount: 0,
    slotEntries: {},
  }));

  function setSelection(selection: Polygon | null): void {
    if (selection !== null) selectTool('lasso');
    store.setState({ selection, isLassoHintForced: false });
  }

  const editor = createEditor(session, () => store.getState().mode !== 'draw');
  editor.subscribe(event => event.type === 'selectionChanged' && setSelection(event.selection));

  return {
    session,
    editor,
    viewport: editor.viewport,
    store,
    setMode: mode => store.setState({ mode, openSheet: null }),
    setSelection,
    setOpenSheet: openSheet => store.setState({ openSheet }),
  };
}
