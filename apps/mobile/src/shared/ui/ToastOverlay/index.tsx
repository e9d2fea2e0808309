import { View } from 'dripsy';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useActiveToast } from '@/shared/model';

import { FadeIn } from '../FadeIn';
import { Notice } from '../Notice';

const MIN_DURATION_MS = 2500;
const MIN_ACTION_DURATION_MS = 6000;
const DURATION_PER_CHARACTER_MS = 65;
/** Keeps the toast below a screen's header, where neither the tray nor the keyboard covers it. */
const TOP_OFFSET = 48;

export function ToastOverlay(): ReactElement | null {
  const toast = useActiveToast(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const minDurationMs = toast.action ? MIN_ACTION_DURATION_MS : MIN_DURATION_MS;
    const timer = setTimeout(dismissToast, Math.max(minDurationMs, toast.message.length * DURATION_PER_CHARACTER_MS));
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) {
    return null;
  }

  const { message, tone, action } = toast;

  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View
      sx={{
        position: 'absolute',
        top: insets.top + TOP_OFFSET,
        left: 0,
        right: 0,
        flexDirection: 'row',
        justifyContent: 'center',
        px: 'lg',
        pointerEvents: 'box-none',
      }}
    >
      <FadeIn key={message} offsetY={-8} sx={{ flex: 1, maxWidth: 'column' }}>
        <Notice message={message} tone={tone} action={action && { label: action.label, onPress: handleActionPress }} />
      </FadeIn>
    </View>
  );
}
