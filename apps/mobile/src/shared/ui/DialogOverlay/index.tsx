import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/shared/config';
import { useBackHandler, useLayoutClass } from '@/shared/lib';
import { closeDialog, useActiveDialog } from '@/shared/model';

import { FadeIn } from '../FadeIn';
import { Frame } from '../Frame';
import { Text } from '../Text';
import { MenuContent } from './MenuContent';
import { MessageContent } from './MessageContent';
import { PromptContent } from './PromptContent';

const MAX_WIDTH = 400;

export function DialogOverlay(): ReactElement | null {
  const dialog = useActiveDialog(state => state.dialog);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isPhone = useLayoutClass() === 'phone';

  useBackHandler(closeDialog, dialog !== null);

  if (dialog === null) {
    return null;
  }

  return (
    <View
      onAccessibilityEscape={closeDialog}
      sx={{
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: dialog.kind === 'menu' && isPhone ? 'flex-end' : 'center',
        px: 'lg',
        pt: insets.top + space.sm,
        pb: Math.max(insets.bottom, keyboardHeight, space.sm) + space.sm,
      }}
    >
      <FadeIn sx={{ position: 'absolute', inset: 0 }}>
        <Pressable
          aria-hidden
          // A stray tap must not discard typed text.
          onPress={dialog.kind === 'prompt' ? undefined : closeDialog}
          style={styles.scrim}
        />
      </FadeIn>
      <FadeIn key={dialog.title} offsetY={space.md} sx={{ width: '100%', maxWidth: MAX_WIDTH, flexShrink: 1 }}>
        <Frame
          role="dialog"
          aria-label={dialog.title}
          fill="surface"
          border="border"
          notch="card"
          sx={{ flexShrink: 1, py: 'xs' }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {dialog.title}
            </Text>
            {dialog.message && <Text variant="bodyMuted">{dialog.message}</Text>}
            {dialog.kind === 'message' && <MessageContent {...dialog} />}
            {dialog.kind === 'menu' && <MenuContent {...dialog} />}
            {dialog.kind === 'prompt' && <PromptContent {...dialog} />}
          </ScrollView>
        </Frame>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { gap: space.sm, paddingHorizontal: 20, paddingVertical: space.lg },
});
