import * as Haptics from 'expo-haptics';

import { usePreferences } from '@/shared/model';

const HAPTIC_PLAYERS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  select: () => Haptics.selectionAsync(),
  hold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  fill: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEvent = keyof typeof HAPTIC_PLAYERS;

export function triggerHaptic(event: HapticEvent): void {
  if (usePreferences.getState().isHapticsEnabled) {
    // A device without a vibrator rejects, which needs no handling.
    HAPTIC_PLAYERS[event]().catch(() => undefined);
  }
}
