import { Text as ThemedText, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';

import type { TextVariant } from '@/shared/config';

/** The largest system text scale that every layout fits. */
export const MAX_FONT_SCALE = 1.3;

/** Headings and button labels fill the narrowest window unscaled, so they grow only as far as the window is wider. */
const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading', 'subheading'];
const MIN_WINDOW_WIDTH = 320;

/** iOS shrinks text that has a fixed line height to 4 pt when its frame rounds to less than that height. */
const SHRINKABLE_STYLE = { lineHeight: undefined };

type Props = TextProps & { variant?: TextVariant; sx?: Sx };

export function Text({ variant = 'body', style, ...props }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const maxHeadingScale = Math.min(MAX_FONT_SCALE, Math.max(1, width / MIN_WINDOW_WIDTH));

  return (
    <ThemedText
      variant={variant}
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? maxHeadingScale : MAX_FONT_SCALE}
      style={[props.adjustsFontSizeToFit && SHRINKABLE_STYLE, style]}
      {...props}
    />
  );
}
