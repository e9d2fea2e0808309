import type { SkCanvas } from '@shopify/react-native-skia';

import { drawBubble } from './bubble';
import { getTextPadding } from './layout';
import { getParagraph } from './paragraph';
import type { TextItem } from './textItem';

export function drawTextItem(canvas: SkCanvas, item: TextItem): void {
  if (item.bubble) {
    drawBubble(canvas, item);
  }
  const padding = getTextPadding(item);
  const paragraph = getParagraph(item, item.w - 2 * padding.x);
  // Centering, rather than the top padding, tolerates a system font whose metrics differ from those at layout.
  paragraph.paint(canvas, item.x + padding.x, item.y + (item.h - paragraph.getHeight()) / 2);
}
