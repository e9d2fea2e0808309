import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DrawingSession, Round } from '@/entities/drawing';
import { Badge, Frame, Pressable, Text } from '@/shared/ui';

import { describeRound, getRoundName } from '../../lib/describeRound';
import { selectRound } from '../../model/roundActions';
import { RoundThumbnail } from '../RoundThumbnail';

type Props = { session: DrawingSession; round: Round; isCurrent: boolean; hasBadge: boolean };

export function RoundRow({ session, round, isCurrent, hasBadge }: Props): ReactElement {
  const description = useStore(session.store, state => describeRound(round, state.rounds));
  const fill = isCurrent ? 'surfaceRaised' : 'surface';
  return (
    <Pressable
      role="radio"
      aria-label={`${getRoundName(round)}, ${description}`}
      aria-checked={isCurrent}
      haptic="select"
      onPress={() => void selectRound(session, round)}
      sx={{ flex: 1, py: 2 }}
    >
      <Frame fill={fill} sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md', p: 'sm' }}>
        <RoundThumbnail uri={session.getThumbnailUri(round)} size="large" isCurrent={isCurrent} matte={fill} />
        <View sx={{ flex: 1 }}>
          <View sx={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' }}>
            <Text variant="subheading">{getRoundName(round)}</Text>
            {isCurrent && hasBadge && <Badge label="Current" />}
          </View>
          <Text variant="caption" numberOfLines={2}>
            {description}
          </Text>
        </View>
      </Frame>
    </Pressable>
  );
}
