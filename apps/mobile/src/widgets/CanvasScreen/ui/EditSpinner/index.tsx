import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FloatingSpinner } from '@/shared/ui';

import { useCanvasScreen } from '../../model';

/** Shows that a fill or a redo is still rendering. It leaves the page usable. */
export function EditSpinner(): ReactElement | null {
  const isShown = useStore(useCanvasScreen().session.store, state => state.hasPendingOperation && !state.isBusy);
  return isShown ? <FloatingSpinner label="Working on it" sx={{ bottom: 'lg' }} /> : null;
}
