import type { Size } from '@/engine/geometry';
import { space } from '@/shared/config';

export const GRID_PADDING = space.lg;
export const COLUMN_GAP = space.md;

const MIN_COLUMN_COUNT = 2;
const MAX_TARGET_CARD_WIDTH = 200;
/** Keeps a whole card with its title visible between the header and the start bar of a short window. */
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.34;

export function getGridLayout({ width, height }: Size): { columnCount: number; cardWidth: number } {
  const rowWidth = width - 2 * GRID_PADDING + COLUMN_GAP;
  const targetCardWidth = Math.min(MAX_TARGET_CARD_WIDTH, height * CARD_WIDTH_PER_WINDOW_HEIGHT);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(rowWidth / (targetCardWidth + COLUMN_GAP)));
  return { columnCount, cardWidth: Math.floor(rowWidth / columnCount) - COLUMN_GAP };
}
