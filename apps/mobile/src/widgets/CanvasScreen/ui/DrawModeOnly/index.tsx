import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { useScreenState } from '../../model';

type Props = { sx?: Sx; children: ReactNode };

/** Dims and disables its children while the drawing is read-only. */
export function DrawModeOnly({ sx, children }: Props): ReactElement {
  const isReadOnly = useScreenState(state => state.mode !== 'draw');
  return (
    <View aria-hidden={isReadOnly} sx={isReadOnly ? { ...sx, opacity: 0.4, pointerEvents: 'none' } : sx}>
      {children}
    </View>
  );
}
