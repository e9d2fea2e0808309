import { OFFLINE_MESSAGE } from '@/entities/aiRequest';
import { selectTool } from '@/features/canvas';
import { useIsOnline } from '@/shared/api';
import { showToast } from '@/shared/model';

import { useCanvasScreen } from './screenContext';

/** Returns the action of the AI buttons, which starts the lasso when nothing is circled yet. */
export function useAiAction(): () => void {
  const { store, setMode } = useCanvasScreen();
  const isOnline = useIsOnline();
  return () => {
    if (!isOnline) {
      showToast(OFFLINE_MESSAGE, { tone: 'warning' });
    } else if (store.getState().selection === null) {
      selectTool('lasso');
      store.setState({ isLassoHintForced: true });
    } else {
      setMode('ai');
    }
  };
}
