import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { RoundStrip } from '@/features/rounds';

import { useCanvasScreen } from '../../model';
import { RoundsButtonWithPreview } from '../RoundsButtonWithPreview';

export function RoundsRow(): ReactElement {
  const { session } = useCanvasScreen();
  return (
    <View sx={{ flex: 1, flexDirection: 'row', alignItems: 'center' }}>
      <RoundsButtonWithPreview />
      <RoundStrip session={session} />
    </View>
  );
}
