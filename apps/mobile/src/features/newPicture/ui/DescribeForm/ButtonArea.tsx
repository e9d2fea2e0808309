import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { useLayoutClass } from '@/shared/lib';
import { Frame, Panel } from '@/shared/ui';

type Props = { children: ReactNode };

/** Holds Generate outside the scrolling fields, so that it stays above the keyboard. */
export function ButtonArea({ children }: Props): ReactElement {
  switch (useLayoutClass()) {
    case 'phone':
      return <Panel>{children}</Panel>;
    case 'landscape':
      return (
        <Frame fill="surface" notch="card" sx={{ alignSelf: 'flex-start', width: '40%', mr: 'lg', p: 'md' }}>
          {children}
        </Frame>
      );
    case 'tablet':
      return <View sx={{ px: 'lg', pb: 'xl' }}>{children}</View>;
  }
}
