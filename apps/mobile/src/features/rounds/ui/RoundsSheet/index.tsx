import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { DrawingSession } from '@/entities/drawing';
import { useLayoutClass, type LayoutClass } from '@/shared/lib';
import { Sheet, Text } from '@/shared/ui';

import { RoundList } from '../RoundList';

/** The list scrolls beyond this fraction of the window. Except in landscape, the page needs room above the sheet. */
const MAX_LIST_HEIGHT_FRACTIONS: Record<LayoutClass, number> = { phone: 0.42, tablet: 0.43, landscape: 0.6 };

const TIPS_BY_ROUND_COUNT: Record<number, string> = {
  1: 'Each AI result you keep becomes a new round.',
  2: 'Hold the Rounds button to see the round before.',
};

type Props = { session: DrawingSession; isOpen: boolean; onClose(): void; onHeightChange(height: number): void };

export function RoundsSheet({ session, ...sheetProps }: Props): ReactElement {
  const tip = useStore(session.store, state => TIPS_BY_ROUND_COUNT[state.rounds.length]);
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTIONS[useLayoutClass()];
  return (
    <Sheet title="Rounds" subtitle="Go back to any round. Later ones are kept." backdrop="clear" {...sheetProps}>
      <RoundList session={session} style={{ maxHeight }} />
      {tip && <Text variant="caption">{tip}</Text>}
    </Sheet>
  );
}
