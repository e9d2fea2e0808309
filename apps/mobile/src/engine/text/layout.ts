import type { Point, Size } from '@/engine/geometry';

import { getParagraph } from './paragraph';
import type { TextItem } from './textItem';

/** Space between the box and the text, in font sizes. */
const BUBBLE_PADDING = { x: 0.75, y: 0.5 };
const PLAIN_PADDING = { x: 0.4, y: 0.2 };

export function getTextPadding({ bubble, size }: TextItem): Point {
  const padding = bubble ? BUBBLE_PADDING : PLAIN_PADDING;
  return { x: padding.x * size, y: padding.y * size };
}

/** Returns the smallest box that holds the item's text when it wraps inside a box of `maxWidth`. */
export function measureTextBox(item: TextItem, maxWidth: number): Size {
  const padding = getTextPadding(item);
  const paragraph = getParagraph(item, maxWidth - 2 * padding.x);
  // Skia rounds the layout width down, so an exact fit would wrap the last word.
  const textWidth = Math.ceil(Math.max(0, paragraph.getLongestLine())) + 2;
  return { width: textWidth + 2 * padding.x, height: paragraph.getHeight() + 2 * padding.y };
}
