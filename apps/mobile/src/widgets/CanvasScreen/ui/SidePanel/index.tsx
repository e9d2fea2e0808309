import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { Frame } from '@/shared/ui';

type Props = { width: number; children: ReactNode };

export function SidePanel({ width, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Frame
      fill="surface"
      notch="card"
      sx={{ justifyContent: 'center', width, mx: 'sm', mb: Math.max(insets.bottom, space.sm), py: 'sm' }}
    >
      {children}
    </Frame>
  );
}
