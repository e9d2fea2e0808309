import { useEffect } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import type { Rect } from '@/engine/geometry';

import { useCanvasScreen } from './screenContext';

type Target = Rect | 'page' | null;

/** Moves the view so that `target`, in page pixels, shows above a sheet that covers `sheetHeight` of the window. */
export function useRevealRect(target: Target, sheetHeight: number): void {
  const { editor } = useCanvasScreen();
  const maxY = useSafeAreaFrame().height - sheetHeight;
  const rect = useShallow((value: Target) => value)(target);

  useEffect(() => (rect === null ? undefined : editor.viewport.keepRectVisible({ rect, maxY })), [editor, rect, maxY]);
}
