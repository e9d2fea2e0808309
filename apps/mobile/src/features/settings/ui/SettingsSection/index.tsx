import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { Frame, Text } from '@/shared/ui';

type Props = { title: string; children: ReactNode };

export function SettingsSection({ title, children }: Props): ReactElement {
  return (
    <View sx={{ gap: 'sm' }}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Frame fill="surface" notch="card" sx={{ p: 'lg', gap: 'lg' }}>
        {children}
      </Frame>
    </View>
  );
}
