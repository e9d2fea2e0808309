export { FONT_ASSETS, fonts } from './fonts';
export { theme, type TextVariant } from './theme';
export { colors, resolveColor, sizes, space, type ColorToken, type ThemeColor } from './tokens';
export type { IconName } from './icons';
export { CUSTOM_ICON_PATHS, ICON_CODE_POINTS } from './icons';
export { PROGRESS_DELAY_MS } from './progress';
