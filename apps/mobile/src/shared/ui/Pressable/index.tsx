import { useSx, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import { Pressable as NativePressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { sizes } from '@/shared/config';
import { triggerHaptic, type HapticEvent } from '@/shared/lib';
import { useBusyStore } from '@/shared/model';

export type Props = Omit<PressableProps, 'style'> & {
  /** Null when the action triggers its own haptic. */
  haptic?: HapticEvent | null;
  /** 1 for a control that draws its own pressed state. */
  pressedOpacity?: number;
  sx?: Sx;
};

/** The base of every control: a button role, a full-size touch target, a pressed state and a haptic. */
export function Pressable({ haptic = 'tap', pressedOpacity = 0.6, sx, onPress, ...props }: Props): ReactElement {
  const resolveSx = useSx();
  const style = resolveSx({ minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, bg: 'touchBlocker', ...sx });

  function handlePress(event: GestureResponderEvent): void {
    // The second tap of a double tap can arrive before the busy overlay of the first is on screen.
    if (useBusyStore.getState().tasks.length > 0) {
      return;
    }
    if (haptic !== null) {
      triggerHaptic(haptic);
    }
    onPress?.(event);
  }

  return (
    <NativePressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }]}
    />
  );
}
