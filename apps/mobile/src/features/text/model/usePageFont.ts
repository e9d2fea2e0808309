import { useRawData } from '@shopify/react-native-skia';

import { registerPageFont } from '@/engine/text';
import { FONT_ASSETS, fonts } from '@/shared/config';

/** Loads the font of text items into Skia. Returns true once drawings with text can be rendered. */
export function usePageFont(): boolean {
  return useRawData(FONT_ASSETS[fonts.page], registerPageFont) !== null;
}
