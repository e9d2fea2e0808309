import { Skia, type SkData, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

export const PAGE_FONT_FAMILY = 'Page';

let fontProvider: SkTypefaceFontProvider | undefined;

/** Makes the font file in `data` the typeface of all text items. Call it before any is measured or drawn. */
export function registerPageFont(data: SkData): SkTypeface {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (typeface === null) {
    throw new Error('Failed to decode the page font');
  }
  fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, PAGE_FONT_FAMILY);
  return typeface;
}

export function getFontProvider(): SkTypefaceFontProvider {
  if (fontProvider === undefined) {
    throw new Error('registerPageFont must be called before a text item is measured or drawn');
  }
  return fontProvider;
}
