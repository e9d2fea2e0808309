import type { Dayjs } from 'dayjs';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDrawingSummary } from '@/entities/drawing';
import { colors } from '@/shared/config';
import { formatRelativeTime, triggerHaptic } from '@/shared/lib';
import { showActionMenu } from '@/shared/model';

import { useDrawingActions } from '../../model/useDrawingActions';
import { Card } from '../Card';
import { UnreadableCard } from '../UnreadableCard';

type Props = { drawingId: string; width: number; now: Dayjs; onOpen(drawingId: string): void };

export function DrawingCard({ drawingId, width, now, onOpen }: Props): ReactElement | null {
  const summary = useDrawingSummary(drawingId);
  const { listActions } = useDrawingActions();

  if (summary.status !== 'ready') {
    return summary.status === 'missing' ? null : (
      <UnreadableCard drawingId={drawingId} cause={summary.status} width={width} />
    );
  }

  const { drawing, thumbnailUri } = summary;
  const actions = listActions(drawing);

  function showActions(): void {
    triggerHaptic('hold');
    showActionMenu({ title: drawing.title, items: actions });
  }

  return (
    <Card
      width={width}
      title={drawing.title}
      caption={formatRelativeTime(drawing.updatedAt, now)}
      onPress={() => onOpen(drawingId)}
      onLongPress={showActions}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
    >
      {/* A disk cache would keep a copy of the thumbnail after the drawing is deleted. */}
      <Image source={thumbnailUri} contentFit="contain" cachePolicy="memory" style={styles.thumbnail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, backgroundColor: colors.surface },
});
