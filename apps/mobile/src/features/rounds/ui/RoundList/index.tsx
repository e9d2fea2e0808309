import { View } from 'dripsy';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { clampValue } from '@/engine/geometry';
import type { DrawingSession } from '@/entities/drawing';
import { useLayoutSize } from '@/shared/lib';

import { layOutRoundTree } from '../../lib/layOutRoundTree';
import { BranchLines } from '../BranchLines';
import { RoundRow } from '../RoundRow';

type Props = {
  session: DrawingSession;
  /** Leaves out the branch lines and the badge, for a narrow column. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every round with its origin. It scrolls just enough to keep the current one in view. */
export function RoundList({ session, isCompact = false, style }: Props): ReactElement {
  const rounds = useStore(session.store, state => state.rounds);
  const currentRoundId = useStore(session.store, state => state.drawing.currentRoundId);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [size, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);

  const rows = layOutRoundTree(rounds, currentRoundId);
  const lastLane = Math.max(...rows.map(row => row.lane));
  const currentRowIndex = rows.findIndex(row => row.round.id === currentRoundId);
  const rowHeight = contentHeight / rows.length;

  useEffect(() => {
    if (size === null) return;
    const rowTop = currentRowIndex * rowHeight;
    const y = clampValue(scrollOffset.current, rowTop + rowHeight - size.height, rowTop);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [currentRowIndex, rowHeight, size]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={isCompact ? 'Round list' : 'Round branches'}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={style}
    >
      {rows.map((row, rowIndex) => (
        <View key={row.round.id} sx={{ flexDirection: 'row', gap: 'md', pl: isCompact ? 0 : 'xs' }}>
          {!isCompact && <BranchLines row={row} lastLane={lastLane} />}
          <RoundRow
            session={session}
            round={row.round}
            isCurrent={rowIndex === currentRowIndex}
            hasBadge={!isCompact}
          />
        </View>
      ))}
    </ScrollView>
  );
}
