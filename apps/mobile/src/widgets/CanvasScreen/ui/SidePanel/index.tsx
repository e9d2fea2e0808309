import type { Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { Frame } from '@/shared/ui';

type Props = { width: number; sx?: Sx; children: ReactNode };

export function SidePanel({ width, sx, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Frame fill="surface" notch="card" sx={{ width, mx: 'sm', mb: Math.max(insets.bottom, space.sm), py: 'sm', ...sx }}>
      {children}
    </Frame>
  );
}
