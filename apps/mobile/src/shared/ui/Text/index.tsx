import { Text as ThemedText, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import type { TextVariant } from '@/shared/config';

/** The largest system text scale that every layout fits. */
export const MAX_FONT_SCALE = 1.3;

type Props = TextProps & { variant?: TextVariant; sx?: Sx };

export function Text(props: Props): ReactElement {
  return <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
