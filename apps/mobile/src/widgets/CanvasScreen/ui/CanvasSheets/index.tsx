import { useState, type ReactElement } from 'react';

import { ColorSheet, LayerList, SettingsSheet, ToolOptionsSheet } from '@/features/canvas';
import { useLayoutClass } from '@/shared/lib';

import { useCanvasScreen, useRevealRect, useScreenState } from '../../model';

export function CanvasSheets(): ReactElement {
  const { session, editor, viewport, setOpenSheet } = useCanvasScreen();
  const openSheet = useScreenState(state => state.openSheet);
  const isPhone = useLayoutClass() === 'phone';
  const [layersSheetHeight, setLayersSheetHeight] = useState(0);
  const sheetProps = { viewport, onClose: (): void => setOpenSheet(null) };

  useRevealRect(isPhone && openSheet === 'layers' ? 'page' : null, layersSheetHeight);

  return (
    <>
      <ToolOptionsSheet {...sheetProps} isOpen={openSheet === 'toolOptions'} session={session} />
      <ColorSheet {...sheetProps} isOpen={openSheet === 'colors'} />
      <SettingsSheet
        {...sheetProps}
        isOpen={openSheet === 'layers'}
        title="Layers"
        trayEnd="left"
        onHeightChange={setLayersSheetHeight}
      >
        <LayerList session={session} editor={editor} />
      </SettingsSheet>
    </>
  );
}
