import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { drawLayers } from '@/engine/layers';
import { drawTransparencyGrid, ExportSheet } from '@/features/export';

import { useCanvasScreen, usePagePreview, useRevealRect, useScreenState } from '../../model';

export function ExportFlow(): ReactElement {
  const { session, setMode } = useCanvasScreen();
  const isOpen = useScreenState(({ mode }) => mode === 'export');
  const layers = useStore(session.store, state => state.layers);
  const title = useStore(session.store, ({ drawing }) => drawing.title);
  const [hasPaper, setHasPaper] = useState(true);
  const [sheetHeight, setSheetHeight] = useState(0);

  const drawTransparentPage = useCallback(
    (canvas: SkCanvas) => {
      drawTransparencyGrid(canvas, layers.size);
      drawLayers(canvas, layers);
    },
    [layers],
  );

  usePagePreview(isOpen && !hasPaper ? drawTransparentPage : null);
  useRevealRect(isOpen ? 'page' : null, sheetHeight);

  return (
    <ExportSheet
      isOpen={isOpen}
      request={{ layers, title, hasPaper }}
      onHasPaperChange={setHasPaper}
      onHeightChange={setSheetHeight}
      onClose={() => setMode('draw')}
    />
  );
}
