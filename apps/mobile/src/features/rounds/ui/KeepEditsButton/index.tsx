import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DrawingSession } from '@/entities/drawing';
import { Button } from '@/shared/ui';

import { keepEdits } from '../../model/roundActions';

type Props = { session: DrawingSession };

/** Appears once the user has changed a round that later rounds were made from. */
export function KeepEditsButton({ session }: Props): ReactElement | null {
  const canKeepEdits = useStore(session.store, state => state.canKeepEdits);
  if (!canKeepEdits) return null;
  return (
    <Button
      label="Keep"
      accessibilityHint="Moves your changes into a new round and restores this one"
      variant="success"
      size="small"
      haptic={null}
      onPress={() => void keepEdits(session)}
    />
  );
}
