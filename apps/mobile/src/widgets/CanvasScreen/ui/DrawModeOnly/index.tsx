import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { useIsReadOnly } from '../../model';

type Props = { sx?: Sx; children: ReactNode };

/** Dims and disables its children while the drawing is read-only. */
export function DrawModeOnly({ sx, children }: Props): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <View aria-hidden={isReadOnly} sx={isReadOnly ? { ...sx, opacity: 0.4, pointerEvents: 'none' } : sx}>
      {children}
    </View>
  );
}
