import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { View, type Sx } from 'dripsy';
import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, space } from '@/shared/config';

import { Frame } from '../Frame';
import { IsInSheetContext } from '../Sheet/context';
import { MAX_FONT_SCALE, Text } from '../Text';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** The accessible name. */
  label: string;
  value: string;
  hint?: string;
  /** Replaces the hint and colors the frame. */
  error?: string | null;
  sx?: Sx;
};

/** Shows a character counter when `maxLength` is set. */
export function TextField({ label, hint, error, sx, ...inputProps }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const { value, maxLength, multiline } = inputProps;
  const validBorder = isFocused ? 'secondary' : 'border';

  return (
    <View sx={{ gap: 6, ...sx }}>
      <Frame fill="surfaceInset" border={error ? 'danger' : validBorder}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.secondary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, multiline && styles.multilineInput]}
        />
      </Frame>
      <View sx={{ flexDirection: 'row', gap: 'md' }}>
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          sx={{ flex: 1, color: error ? 'danger' : 'textMuted' }}
        >
          {error ?? hint}
        </Text>
        {maxLength !== undefined && <Text variant="caption">{`${value.length}/${maxLength}`}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'relative',
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 100, maxHeight: 160, paddingTop: 14, textAlignVertical: 'top' },
});
