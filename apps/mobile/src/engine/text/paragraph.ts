import { Skia, TextAlign, type SkParagraph } from '@shopify/react-native-skia';

import { getFontProvider, PAGE_FONT_FAMILY } from './pageFont';
import type { TextItem } from './textItem';

/**
 * A glyph that the page font lacks comes from the sans-serif font of Android or iOS. For one that is missing there too,
 * such as an emoji, a paragraph searches all system fonts, which `drawText` would not.
 */
const FONT_FAMILIES = [PAGE_FONT_FAMILY, 'sans-serif', 'Helvetica Neue'];
const LINE_HEIGHT_RATIO = 1.15;
const MAX_CACHE_SIZE = 128;

/** Every frame of a stroke draws the page's text, and shaping it each time is slow. Least recently used first. */
const paragraphCache = new Map<string, SkParagraph>();

function createParagraph({ text, color, size }: TextItem, width: number): SkParagraph {
  // The native builder has no `dispose` method.
  const builder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, getFontProvider());
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: FONT_FAMILIES,
    fontSize: size,
    heightMultiplier: LINE_HEIGHT_RATIO,
    halfLeading: true,
  });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}

/** Returns the item's text, centered and wrapped at `width`. The caller must neither keep nor dispose it. */
export function getParagraph(item: TextItem, width: number): SkParagraph {
  const key = JSON.stringify([item.text, item.color, item.size, width]);
  const paragraph = paragraphCache.get(key) ?? createParagraph(item, width);
  paragraphCache.delete(key);
  paragraphCache.set(key, paragraph);

  for (const [oldestKey, oldestParagraph] of paragraphCache) {
    if (paragraphCache.size <= MAX_CACHE_SIZE) break;
    paragraphCache.delete(oldestKey);
    oldestParagraph.dispose();
  }
  return paragraph;
}
