import { Text as ThemedText, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import type { TextVariant } from '@/shared/config';

/** The largest system text scale that every layout fits. */
export const MAX_FONT_SCALE = 1.3;

/** iOS shrinks text that has a fixed line height to 4 pt when its frame rounds to less than that height. */
const SHRINKABLE_STYLE = { lineHeight: undefined };

type Props = TextProps & { variant?: TextVariant; sx?: Sx };

export function Text({ style, ...props }: Props): ReactElement {
  return (
    <ThemedText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[props.adjustsFontSizeToFit && SHRINKABLE_STYLE, style]}
      {...props}
    />
  );
}
