import { View } from 'dripsy';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { getCurrentRound, type DrawingSession } from '@/entities/drawing';
import { sizes } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { Pressable, Text } from '@/shared/ui';

import { getRoundName } from '../../lib/describeRound';
import { selectRound } from '../../model/roundActions';
import { KeepEditsButton } from '../KeepEditsButton';
import { RoundThumbnail } from '../RoundThumbnail';

const ITEM_WIDTH = sizes.touchTarget;

type Props = { session: DrawingSession };

/** A row of small thumbnails, followed by the current round's name or, when there are edits to keep, by Keep. */
export function RoundStrip({ session }: Props): ReactElement {
  const rounds = useStore(session.store, state => state.rounds);
  const currentRound = useStore(session.store, getCurrentRound);
  const canKeepEdits = useStore(session.store, state => state.canKeepEdits);
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, handleLayout] = useLayoutSize();
  const visibleItemCount = size === null ? 1 : Math.max(1, Math.floor(Math.round(size.width) / ITEM_WIDTH));
  const unusedWidth = size === null ? 0 : size.width - visibleItemCount * ITEM_WIDTH;

  const centerCurrentRound = useCallback(() => {
    const hiddenItemCount = Math.max(0, currentRound.index - 1 - Math.floor(visibleItemCount / 2));
    scrollViewRef.current?.scrollTo({ x: hiddenItemCount * ITEM_WIDTH, animated: false });
  }, [currentRound.index, visibleItemCount]);

  useEffect(centerCurrentRound, [centerCurrentRound]);

  return (
    <View sx={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 }}>
      <View onLayout={handleLayout} sx={{ width: rounds.length * ITEM_WIDTH, minWidth: ITEM_WIDTH, flexShrink: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          role="radiogroup"
          aria-label="Round strip"
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={centerCurrentRound}
          snapToInterval={ITEM_WIDTH}
          style={{ width: visibleItemCount * ITEM_WIDTH, flexGrow: 0 }}
        >
          {rounds.map(round => (
            <Pressable
              key={round.id}
              role="radio"
              aria-label={getRoundName(round)}
              aria-checked={round === currentRound}
              haptic="select"
              onPress={() => void selectRound(session, round)}
              sx={{ width: ITEM_WIDTH, alignItems: 'center', justifyContent: 'center' }}
            >
              <RoundThumbnail
                uri={session.getThumbnailUri(round)}
                size={round === currentRound ? 'medium' : 'small'}
                isCurrent={round === currentRound}
                matte="background"
              />
            </Pressable>
          ))}
        </ScrollView>
      </View>
      {canKeepEdits ? (
        <KeepEditsButton session={session} />
      ) : (
        <Text variant="caption" numberOfLines={1} sx={{ flexShrink: 0 }} style={{ right: unusedWidth }}>
          {getRoundName(currentRound)}
        </Text>
      )}
    </View>
  );
}
