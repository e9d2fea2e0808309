import type { ReactElement } from 'react';

import { Button, IconButton } from '@/shared/ui';

import { useCanvasScreen, useScreenState } from '../../model';

export function TrayToggle(): ReactElement {
  const { store } = useCanvasScreen();
  const isTrayCollapsed = useScreenState(state => state.isTrayCollapsed);
  const toggleTray = (): void => store.setState({ isTrayCollapsed: !isTrayCollapsed });
  return isTrayCollapsed ? (
    <Button label="Tools" aria-label="Show tools" icon="pencil" variant="secondary" size="small" onPress={toggleTray} />
  ) : (
    <IconButton icon="scale" label="Hide tools" color="textMuted" onPress={toggleTray} />
  );
}
