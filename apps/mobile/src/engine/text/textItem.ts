import { z } from 'zod';

import { hexColorSchema } from '@/engine/color';
import { inflateRect, isPointInRect, type Point, type Rect } from '@/engine/geometry';

export const MAX_TEXT_LENGTH = 200;

export const textItemSchema = z.object({
  id: z.string().min(1),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  bubble: z.boolean(),
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  color: hexColorSchema,
  size: z.number().positive(),
  tail: z.object({ x: z.number(), y: z.number() }),
});

/**
 * Text on the page, in page pixels. `x`, `y`, `w` and `h` are its box, padding included, and `size` is the font size.
 * `tail` is the tip of the speech bubble's tail; it is kept while `bubble` is false.
 */
export type TextItem = z.infer<typeof textItemSchema>;

export function getTextBox({ x, y, w, h }: TextItem): Rect {
  return { x, y, width: w, height: h };
}

/** Returns the topmost item whose box is within `tolerance` of `point`. `items` are ordered bottom to top. */
export function findTextItemAt(items: readonly TextItem[], point: Point, tolerance: number): TextItem | undefined {
  return items.findLast(item => isPointInRect(point, inflateRect(getTextBox(item), tolerance)));
}

/** Replaces the item that has the id of `newItem`, or adds `newItem` on top. */
export function upsertTextItem(items: readonly TextItem[], newItem: TextItem): TextItem[] {
  const isExisting = items.some(item => item.id === newItem.id);
  return isExisting ? items.map(item => (item.id === newItem.id ? newItem : item)) : [...items, newItem];
}
