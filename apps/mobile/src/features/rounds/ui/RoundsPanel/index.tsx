import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { DrawingSession } from '@/entities/drawing';
import { Sheet, Text } from '@/shared/ui';

import { RoundList } from '../RoundList';

/** The list scrolls beyond this share of the window, so that the selected round stays visible above the sheet. */
const MAX_LIST_HEIGHT_FRACTION = 0.42;

type Props = { session: DrawingSession; isOpen: boolean; onClose(): void; onHeightChange(height: number): void };

export function RoundsPanel({ session, ...sheetProps }: Props): ReactElement {
  const hasOneRound = useStore(session.store, state => state.rounds.length === 1);
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;
  return (
    <Sheet title="Rounds" subtitle="Go back to any round. Later ones are kept." backdrop="clear" {...sheetProps}>
      <RoundList session={session} style={{ maxHeight }} />
      <Text variant="caption">
        {hasOneRound
          ? 'Each AI result you keep becomes a new round.'
          : 'Hold the Rounds button to see the round before.'}
      </Text>
    </Sheet>
  );
}
