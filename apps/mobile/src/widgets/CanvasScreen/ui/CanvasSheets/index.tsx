import { useState, type ReactElement } from 'react';

import { ColorSheet, LayerList, ToolOptionsSheet } from '@/features/canvas';
import { Sheet } from '@/shared/ui';

import { useCanvasScreen, useRevealRect, useScreenState } from '../../model';

export function CanvasSheets(): ReactElement {
  const { session, editor, setOpenSheet } = useCanvasScreen();
  const openSheet = useScreenState(state => state.openSheet);
  const [layersSheetHeight, setLayersSheetHeight] = useState(0);
  const closeSheet = (): void => setOpenSheet(null);

  useRevealRect(openSheet === 'layers' ? 'page' : null, layersSheetHeight);

  return (
    <>
      <ToolOptionsSheet
        session={session}
        viewScale={editor.viewport.getViewport().scale}
        isOpen={openSheet === 'toolOptions'}
        onClose={closeSheet}
      />
      <ColorSheet isOpen={openSheet === 'colors'} onClose={closeSheet} />
      <Sheet
        isOpen={openSheet === 'layers'}
        onClose={closeSheet}
        title="Layers"
        backdrop="clear"
        onHeightChange={setLayersSheetHeight}
      >
        <LayerList session={session} editor={editor} />
      </Sheet>
    </>
  );
}
