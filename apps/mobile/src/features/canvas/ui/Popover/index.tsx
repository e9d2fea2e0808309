import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/shared/config';
import { useBackHandler } from '@/shared/lib';
import { FadeIn, Frame, IconButton, Pressable, Text } from '@/shared/ui';

export const POPOVER_WIDTH = 364;

export type Props = {
  title: string;
  subtitle?: string;
  headerAccessory?: ReactNode;
  /** Insets and `maxHeight` within the window. */
  position: Sx;
  onClose(): void;
  children: ReactNode;
};

/** A card that closes on a tap outside it. It covers its parent, so render it last in a full-screen view. */
export function Popover({ title, subtitle, headerAccessory, position, onClose, children }: Props): ReactElement {
  useBackHandler(onClose);
  // With any `flexGrow` inside it, Yoga stretches the card to `maxHeight`.
  const flexGrow = 'maxHeight' in position ? 0 : 1;
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} sx={{ position: 'absolute', inset: 0 }}>
      <Pressable aria-hidden tabIndex={-1} haptic={null} onPress={() => onClose()} sx={{ flex: 1 }} />
      <FadeIn offsetY={8} sx={{ position: 'absolute', width: POPOVER_WIDTH, ...position }}>
        <Frame
          role="dialog"
          aria-label={title}
          fill="surface"
          border="border"
          notch="card"
          sx={{ flexGrow, flexShrink: 1, py: 'xs' }}
        >
          <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'xs', pl: 'lg', pr: 'xs' }}>
            <Text role="heading" variant="heading" sx={{ flex: 1 }}>
              {title}
            </Text>
            {headerAccessory}
            <IconButton icon="close" label="Close" color="textMuted" onPress={() => onClose()} />
          </View>
          <ScrollView alwaysBounceVertical={false} style={{ flexGrow }} contentContainerStyle={styles.content}>
            {subtitle && <Text variant="caption">{subtitle}</Text>}
            {children}
          </ScrollView>
        </Frame>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
