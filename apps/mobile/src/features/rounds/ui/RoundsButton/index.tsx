import type { ReactElement } from 'react';

import { triggerHaptic } from '@/shared/lib';
import { IconButton } from '@/shared/ui';

const HOLD_DELAY_MS = 300;

type Props = { isHeld: boolean; onHoldChange(isHeld: boolean): void; onPress(): void };

/** A tap opens the Rounds panel, and a hold shows the previous round. */
export function RoundsButton({ isHeld, onHoldChange, onPress }: Props): ReactElement {
  function handleLongPress(): void {
    triggerHaptic('hold');
    onHoldChange(true);
  }

  return (
    <IconButton
      icon="git-branch"
      label="Rounds"
      color={isHeld ? 'primary' : 'textMuted'}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onPress}
      onLongPress={handleLongPress}
      onPressOut={() => onHoldChange(false)}
      accessibilityActions={[{ name: 'toggleParent', label: isHeld ? 'Show current round' : 'Show previous round' }]}
      onAccessibilityAction={() => onHoldChange(!isHeld)}
    />
  );
}
