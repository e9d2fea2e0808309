import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { KeepEditsButton, RoundList } from '@/features/rounds';
import { Text } from '@/shared/ui';

import { useCanvasScreen } from '../../model';
import { RoundsButtonWithPreview } from '../RoundsButtonWithPreview';

export function RoundsSidebar(): ReactElement {
  const { session } = useCanvasScreen();
  return (
    <View sx={{ flex: 1, px: 'sm', pt: 'xs', gap: 'xs' }}>
      <View sx={{ flexDirection: 'row', alignItems: 'center', pl: 'sm' }}>
        <Text role="heading" variant="subheading" sx={{ flex: 1 }}>
          Rounds
        </Text>
        <KeepEditsButton session={session} />
        <RoundsButtonWithPreview />
      </View>
      <RoundList session={session} isCompact />
    </View>
  );
}
