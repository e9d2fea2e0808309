import type { ReactElement } from 'react';

import { IconButton } from '@/shared/ui';

import { useCanvasScreen, useScreenState } from '../../model';

export function TrayToggle(): ReactElement {
  const { store } = useCanvasScreen();
  const isTrayCollapsed = useScreenState(state => state.isTrayCollapsed);
  return (
    <IconButton
      icon={isTrayCollapsed ? 'collapse' : 'expand'}
      label={isTrayCollapsed ? 'Show tools' : 'Hide tools'}
      onPress={() => store.setState({ isTrayCollapsed: !isTrayCollapsed })}
    />
  );
}
