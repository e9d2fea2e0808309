import { View } from 'dripsy';
import { useState, type ReactElement } from 'react';

import { RoundsButton, useParentRoundPreview } from '@/features/rounds';
import { Hint } from '@/shared/ui';

import { useCanvasScreen, usePagePreview } from '../../model';
import { Slot } from '../Slot';

function ParentRoundPreview(): ReactElement {
  const { hint, draw } = useParentRoundPreview(useCanvasScreen().session);
  usePagePreview(draw);
  return (
    <Slot name="stage">
      <View aria-live="polite" sx={{ position: 'absolute', top: 'xl', alignSelf: 'center', pointerEvents: 'none' }}>
        <Hint icon="eye" message={hint} />
      </View>
    </Slot>
  );
}

export function RoundsButtonWithPreview(): ReactElement {
  const { setMode } = useCanvasScreen();
  const [isHeld, setIsHeld] = useState(false);

  function openPanel(): void {
    // A screen reader's action has no release that would end the preview.
    setIsHeld(false);
    setMode('rounds');
  }

  return (
    <>
      <RoundsButton isHeld={isHeld} onHoldChange={setIsHeld} onPress={openPanel} />
      {isHeld && <ParentRoundPreview />}
    </>
  );
}
