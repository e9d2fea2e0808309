import { useState, type ReactElement } from 'react';

import { RoundsSheet } from '@/features/rounds';

import { useCanvasScreen, useRevealRect, useScreenState } from '../../model';

export function RoundsFlow(): ReactElement {
  const { session, setMode } = useCanvasScreen();
  const isOpen = useScreenState(state => state.mode === 'rounds');
  const [sheetHeight, setSheetHeight] = useState(0);
  useRevealRect(isOpen ? 'page' : null, sheetHeight);
  return (
    <RoundsSheet session={session} isOpen={isOpen} onClose={() => setMode('draw')} onHeightChange={setSheetHeight} />
  );
}
