import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DrawingSession } from '@/entities/drawing';
import { useHardwareBack } from '@/shared/lib';
import { IconButton, Text } from '@/shared/ui';

import { PANEL_SUBTITLE, PANEL_TITLE } from '../../config/panelText';
import { RoundList } from '../RoundList';

/** The screen's header, the column's own header and their margins. */
const RESERVED_HEIGHT = 168;

type Props = { session: DrawingSession; onClose(): void };

/** The Rounds panel of a wide window, where it stands beside the page. */
export function RoundsColumn({ session, onClose }: Props): ReactElement {
  const maxHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  useHardwareBack(onClose);
  return (
    <View sx={{ flexGrow: 1, gap: 'sm' }}>
      <View sx={{ flexDirection: 'row', alignItems: 'center' }}>
        <View sx={{ flex: 1 }}>
          <Text role="heading" variant="title">
            {PANEL_TITLE}
          </Text>
          <Text variant="caption">{PANEL_SUBTITLE}</Text>
        </View>
        <IconButton icon="close" label="Close" color="textMuted" onPress={() => onClose()} sx={{ mr: -10 }} />
      </View>
      <RoundList session={session} style={{ maxHeight }} />
    </View>
  );
}
