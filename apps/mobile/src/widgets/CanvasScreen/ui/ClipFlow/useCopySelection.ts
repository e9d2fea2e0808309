import { useCopyClip } from '@/features/clips';
import { showToast } from '@/shared/model';

import { useCanvasScreen } from '../../model';

/** Returns the action of the Copy button beside a lasso. */
export function useCopySelection(): () => Promise<void> {
  const { session, store, setMode, setSelection } = useCanvasScreen();
  const copyClip = useCopyClip(session);

  function startPaste(): void {
    if (store.getState().mode === 'draw') setMode('paste');
  }

  return async () => {
    const { selection } = store.getState();
    if (selection !== null && (await copyClip(selection))) {
      setSelection(null);
      showToast('Copied', { tone: 'success', action: { label: 'Paste now', onPress: startPaste } });
    }
  };
}
