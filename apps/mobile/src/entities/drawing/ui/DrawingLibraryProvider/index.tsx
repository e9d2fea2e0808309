import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { preloadPaperTexture } from '@/engine/brushes';
import { setYieldingEnabled } from '@/engine/scheduling';
import { useServices } from '@/shared/services';

import { DrawingLibrary } from '../../model/DrawingLibrary';
import { DrawingLibraryContext } from '../../model/libraryHooks';

/** Recovery lists every drawing's directory, so it waits until the first screen is showing. */
const RECOVERY_DELAY_MS = 200;

type Props = { children: ReactNode };

export function DrawingLibraryProvider({ children }: Props): ReactElement {
  const services = useServices();
  const [library] = useState(() => new DrawingLibrary(services));

  useEffect(() => void preloadPaperTexture(services.backgroundWork), [services]);

  useEffect(() => {
    const recoveryTimer = setTimeout(() => void library.recoverAfterLaunch(), RECOVERY_DELAY_MS);
    const subscription = AppState.addEventListener('change', appState => {
      setYieldingEnabled(appState !== 'background');
      if (appState === 'background') void library.saveOpenDrawings();
    });
    return () => {
      clearTimeout(recoveryTimer);
      subscription.remove();
    };
  }, [library]);

  return <DrawingLibraryContext value={library}>{children}</DrawingLibraryContext>;
}
