import { fonts } from './fonts';
import { colors, sizes, space } from './tokens';

export const theme = {
  colors,
  space,
  sizes,
  fonts: { root: fonts.body },
  text: {
    display: { fontFamily: fonts.heading, fontSize: 36, lineHeight: 38 },
    title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 30 },
    heading: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 26 },
    subheading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 24 },
    // dripsy applies `body` under every other variant.
    body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21, color: 'text' },
    bodyMuted: { color: 'textMuted' },
    bodyStrong: { fontFamily: fonts.bodyMedium },
    caption: { fontSize: 13, lineHeight: 18, color: 'textMuted' },
    captionStrong: { fontFamily: fonts.bodyMedium, fontSize: 13, lineHeight: 18 },
    toolLabel: { fontSize: 11, lineHeight: 14, color: 'textMuted' },
  },
  types: { reactNativeTypesOnly: true },
} as const;

type Theme = typeof theme;

export type TextVariant = keyof Theme['text'];

declare module 'dripsy' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- dripsy reads the theme's type from this interface.
  interface DripsyCustomTheme extends Theme {}
}
