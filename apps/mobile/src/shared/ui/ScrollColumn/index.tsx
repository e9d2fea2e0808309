import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';

/** Keeps a focused field's hint and the button after it above the keyboard. */
const KEYBOARD_OFFSET = 112;

type Props = { children: ReactNode };

/** A centered column that scrolls clear of the keyboard and the bottom safe area. */
export function ScrollColumn({ children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        sx={{
          flexGrow: 1,
          alignSelf: 'center',
          width: '100%',
          maxWidth: 'column',
          gap: 'xl',
          px: 'lg',
          pt: 'sm',
          pb: bottom + space.lg,
        }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
