import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useBackHandler } from '@/shared/lib';
import { showToast } from '@/shared/model';

import type { ScreenModel } from './screenModel';

/** How long after it cancels a touch Android's back swipe can still complete. */
const BACK_SWIPE_TIMEOUT_MS = 2000;
const CONFIRMATION_TIMEOUT_MS = 4000;

/** Android's back action clears the lasso and expands a collapsed tray before it leaves the drawing. */
export function useCanvasBack({ store, editor, setSelection }: ScreenModel): void {
  const canShowTools = useStore(store, state => state.mode === 'draw' && state.isTrayCollapsed);
  const canClearSelection = useStore(store, state => state.mode === 'draw' && state.selection !== null);
  useBackHandler(() => store.setState({ isTrayCollapsed: false }), canShowTools);
  useBackHandler(() => setSelection(null), canClearSelection);
  useBackSwipeConfirmation(editor);
}

/** Android takes a stroke from the edge of the screen for a back swipe, so such a swipe has to be repeated. */
function useBackSwipeConfirmation(editor: ScreenModel['editor']): void {
  const [isStrokeInterrupted, setIsStrokeInterrupted] = useState(false);
  const confirmationDeadlineMs = useRef(0);

  useEffect(
    () =>
      editor.subscribe(({ type }) => {
        if (type === 'strokeInterrupted' && Date.now() > confirmationDeadlineMs.current) setIsStrokeInterrupted(true);
      }),
    [editor],
  );

  useEffect(() => {
    if (!isStrokeInterrupted) return undefined;
    const timer = setTimeout(() => setIsStrokeInterrupted(false), BACK_SWIPE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStrokeInterrupted]);

  useBackHandler(() => {
    confirmationDeadlineMs.current = Date.now() + CONFIRMATION_TIMEOUT_MS;
    setIsStrokeInterrupted(false);
    showToast('Swipe back again to leave');
  }, isStrokeInterrupted);
}
