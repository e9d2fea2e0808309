import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { Text } from '@/shared/ui';

import { COLUMN_GAP, getGridLayout, GRID_PADDING } from '../../lib/gridLayout';
import { useCurrentTime } from '../../model/useCurrentTime';
import { DrawingCard } from '../DrawingCard';

const INITIAL_ROW_COUNT = 4;
const RENDERED_SCREEN_COUNT = 5;

type Props = { drawingIds: readonly string[]; onOpen(drawingId: string): void };

export function DrawingGrid({ drawingIds, onOpen }: Props): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const { columnCount, cardWidth } = getGridLayout({ width: width - insets.left - insets.right, height });
  const [newestDrawingId] = drawingIds;

  // A new, copied or edited drawing moves to the top, where the user should see it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestDrawingId]);

  return (
    <FlatList
      ref={listRef}
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      data={drawingIds}
      keyExtractor={drawingId => drawingId}
      renderItem={({ item }) => <DrawingCard drawingId={item} width={cardWidth} now={now} onOpen={onOpen} />}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Text variant="caption" sx={{ py: 'lg', textAlign: 'center' }}>
          Hold a drawing to rename, duplicate or delete.
        </Text>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GRID_PADDING, paddingTop: space.sm },
  row: { gap: COLUMN_GAP, paddingBottom: space.lg },
  footer: { marginTop: 'auto' },
});
