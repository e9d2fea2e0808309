import type { Raster } from './raster';

export type Color = readonly [red: number, green: number, blue: number];

export const PAPER: Color = [255, 255, 255];
export const DEFAULT_INK: Color = [36, 32, 48];

/** Accepts #rgb and #rrggbb. */
export function parseColor(hex: string): Color {
  const value = parseInt(hex.length === 4 ? hex.slice(1).replace(/./g, '$&$&') : hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function formatColor(color: Color): string {
  return `#${Buffer.from(Uint8ClampedArray.from(color)).toString('hex')}`;
}

export function readColor({ data }: Raster, pixelIndex: number): Color {
  return [data[4 * pixelIndex]!, data[4 * pixelIndex + 1]!, data[4 * pixelIndex + 2]!];
}

/** An `amount` above 1 continues past `to`. */
export function mixColors(from: Color, to: Color, amount: number): Color {
  return [
    from[0] + (to[0] - from[0]) * amount,
    from[1] + (to[1] - from[1]) * amount,
    from[2] + (to[2] - from[2]) * amount,
  ];
}

export function getLuma(color: Color): number {
  return 0.3 * color[0] + 0.59 * color[1] + 0.11 * color[2];
}

/** The largest difference in any channel. */
export function getColorDistance(first: Color, second: Color): number {
  return Math.max(Math.abs(first[0] - second[0]), Math.abs(first[1] - second[1]), Math.abs(first[2] - second[2]));
}
