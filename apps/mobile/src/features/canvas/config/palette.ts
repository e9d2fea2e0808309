export const PALETTE = [
  { name: 'Black', color: '#2B2238' },
  { name: 'Red', color: '#FF7A6E' },
  { name: 'Yellow', color: '#FFD23F' },
  { name: 'Green', color: '#BDE88A' },
  { name: 'Blue', color: '#8FB8FF' },
  { name: 'Pink', color: '#FF8AC0' },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Gray', color: '#8E8A99' },
  { name: 'Crimson', color: '#D7263D' },
  { name: 'Orange', color: '#FF9F45' },
  { name: 'Forest green', color: '#2E8B57' },
  { name: 'Navy', color: '#2F4BC4' },
  { name: 'Purple', color: '#8E5BE8' },
  { name: 'Brown', color: '#9A6238' },
] as const;

/** Translucent white, which outlines a color that is as dark as the tray and only tints the others. */
export const SWATCH_BORDER_COLOR = '#FFFFFF59';

export const MAX_RECENT_COLOR_COUNT = 7;
