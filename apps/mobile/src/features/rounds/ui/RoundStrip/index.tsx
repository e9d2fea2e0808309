import { View } from 'dripsy';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

  useEffect(() => {
    if (size === null) return;
    const centeredOffset = (currentRound.index - 0.5) * ITEM_WIDTH - size.width / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: false });
  }, [currentRound.index, size]);

  return (
    <View sx={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 }}>
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        aria-label="Round strip"
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onLayout={handleLayout}
        style={styles.scrollView}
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
      {canKeepEdits ? (
        <KeepEditsButton session={session} />
      ) : (
        <Text variant="caption" numberOfLines={1} sx={{ flexShrink: 0 }}>
          {getRoundName(currentRound)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
});
