import { View } from 'dripsy';
import { useState, type ReactElement } from 'react';

import {
  KeepEditsButton,
  RoundList,
  RoundsButton,
  RoundsSheet,
  RoundStrip,
  useParentRoundPreview,
} from '@/features/rounds';
import { Hint, Text } from '@/shared/ui';

import { useCanvasScreen, usePagePreview, useRevealRect, useScreenState } from '../../model';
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

function RoundsButtonWithPreview(): ReactElement {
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

export function RoundsRow(): ReactElement {
  const { session } = useCanvasScreen();
  return (
    <View sx={{ flex: 1, flexDirection: 'row', alignItems: 'center' }}>
      <RoundsButtonWithPreview />
      <RoundStrip session={session} />
    </View>
  );
}

export function RoundsSidebar(): ReactElement {
  const { session } = useCanvasScreen();
  return (
    <View sx={{ flex: 1, px: 'sm', pt: 'xs', gap: 'xs' }}>
      <View sx={{ flexDirection: 'row', alignItems: 'center', pl: 'sm' }}>
        <Text role="heading" variant="subheading" sx={{ flex: 1 }}>
          Rounds
        </Text>
        <KeepEditsButton session={session} />
        <RoundsButtonWithPreview />
      </View>
      <RoundList session={session} isCompact />
    </View>
  );
}

export function RoundsFlow(): ReactElement {
  const { session, setMode } = useCanvasScreen();
  const isOpen = useScreenState(state => state.mode === 'rounds');
  const [sheetHeight, setSheetHeight] = useState(0);
  useRevealRect(isOpen ? 'page' : null, sheetHeight);
  return (
    <RoundsSheet session={session} isOpen={isOpen} onClose={() => setMode('draw')} onHeightChange={setSheetHeight} />
  );
}
