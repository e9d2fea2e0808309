import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/shared/ui';

import { useCanvasScreen, useIsReadOnly } from '../../model';

export function HistoryButtons(): ReactElement {
  const { session } = useCanvasScreen();
  const canUndo = useStore(session.store, state => state.canUndo);
  const canRedo = useStore(session.store, state => state.canRedo);
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <IconButton icon="undo" label="Undo" disabled={isReadOnly || !canUndo} onPress={() => session.undo()} />
      <IconButton icon="redo" label="Redo" disabled={isReadOnly || !canRedo} onPress={() => session.redo()} />
    </>
  );
}
