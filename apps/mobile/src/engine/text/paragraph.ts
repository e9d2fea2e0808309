import { Skia, TextAlign, type SkParagraph } from '@shopify/react-native-skia';

import { getFontProvider, PAGE_FONT_FAMILY } from './pageFont';
import type { TextItem } from './textItem';

const LINE_HEIGHT_RATIO = 1.15;

/**
 * Lays out the item's text, centered and wrapped at `width`. The caller disposes the result.
 * Unlike `drawText`, a paragraph takes the glyphs that the page font lacks from the system's fonts.
 */
export function createParagraph({ text, color, size }: TextItem, width: number): SkParagraph {
  // The native builder has no `dispose` method.
  const builder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, getFontProvider());
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: [PAGE_FONT_FAMILY],
    fontSize: size,
    heightMultiplier: LINE_HEIGHT_RATIO,
    halfLeading: true,
  });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}
