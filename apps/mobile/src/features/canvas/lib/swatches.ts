import { PALETTE } from '../config/palette';

type NamedColor = { name: string; color: string };

export function toSwatch(color: string): NamedColor {
  return PALETTE.find(swatch => swatch.color === color) ?? { name: `Color ${color}`, color };
}

/** Returns the first `count` palette colors. If `selectedColor` is not among them, it replaces the last. */
export function listQuickSwatches(selectedColor: string, count: number): NamedColor[] {
  const swatches = PALETTE.slice(0, count);
  const hasSelectedColor = swatches.some(swatch => swatch.color === selectedColor);
  return hasSelectedColor ? swatches : [...swatches.slice(0, -1), toSwatch(selectedColor)];
}
