import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DrawingSession } from '@/entities/drawing';
import { selectTool, useToolStore } from '@/features/canvas';
import { BusyOverlay } from '@/shared/ui';

import { ScreenContext } from '../../model/screenContext';
import { createScreenModel } from '../../model/screenModel';
import { useCanvasBack } from '../../model/useCanvasBack';
import { AiFlow } from '../AiFlow';
import { CanvasLayout } from '../CanvasLayout';
import { CanvasSheets } from '../CanvasSheets';
import { ClipFlow } from '../ClipFlow';
import { ExportFlow } from '../ExportFlow';
import { ExtractFlow } from '../ExtractFlow';
import { RoundsFlow } from '../RoundsFlow';
import { TextFlow } from '../TextFlow';

type Props = { session: DrawingSession };

/** An open drawing: the page with its controls, and one flow for each screen mode. */
export function CanvasWorkspace({ session }: Props): ReactElement {
  const model = useMemo(() => createScreenModel(session), [session]);
  const isDrawMode = useStore(model.store, state => state.mode === 'draw');
  // A flow computes its result from the page that it sees, so it takes no input while that page is about to change.
  const isBusy = useStore(session.store, state => state.isBusy || (state.hasPendingOperation && !isDrawMode));
  useCanvasBack(model);

  useEffect(() => {
    const unsubscribe = useToolStore.subscribe(({ activeTool }) => activeTool !== 'lasso' && model.setSelection(null));
    return () => {
      unsubscribe();
      // The next drawing opens ready to draw.
      selectTool('draw');
    };
  }, [model]);

  return (
    <ScreenContext value={model}>
      <CanvasLayout />
      <CanvasSheets />
      <TextFlow />
      <RoundsFlow />
      <ClipFlow />
      <ExtractFlow />
      <ExportFlow />
      <AiFlow />
      {isBusy && <BusyOverlay label="One moment" />}
    </ScreenContext>
  );
}
