export const colors = {
  background: '#17141F',
  backgroundDot: '#2E2840',
  surface: '#231E30',
  surfaceRaised: '#332C47',
  surfaceRaisedEdge: '#100D17',
  surfaceInset: '#0B0910',
  border: '#4B4266',
  scrim: '#0B0910B8',
  hint: '#17141FE6',
  /** Invisible. On Android, only a view with a background keeps a touch from the gesture handlers behind it. */
  touchBlocker: '#00000001',

  text: '#F6F1FF',
  textMuted: '#B9AFD3',
  textPlaceholder: '#8A80A6',
  /** Labels on `text`, `secondary`, `credit` and `danger` fills. */
  onLight: '#17141F',

  primary: '#FF5C8A',
  primaryHighlight: '#FF9DB9',
  primaryEdge: '#A8234F',
  onPrimary: '#1F0610',

  success: '#3DDC97',
  successHighlight: '#8BEAC1',
  successEdge: '#14805A',
  onSuccess: '#04200F',

  danger: '#FF7A6E',
  dangerHighlight: '#FFAFA8',
  dangerEdge: '#A83A30',

  secondary: '#9B82FF',
  credit: '#FFD23F',
  paper: '#FFFFFF',
} as const;

export type ColorToken = keyof typeof colors;

/** A token, or a literal color for content such as a swatch. */
export type ThemeColor = ColorToken | (string & {});

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  /** The smallest width and height of a control. */
  touchTarget: 44,
  /** The largest width of a form, sheet or text column. */
  column: 560,
} as const;

export function resolveColor(color: ThemeColor): string {
  return color in colors ? colors[color as ColorToken] : color;
}
