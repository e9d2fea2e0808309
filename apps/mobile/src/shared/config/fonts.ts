import { Jersey15_400Regular } from '@expo-google-fonts/jersey-15/400Regular';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import iconFont from 'pixelarticons/fonts/pixelart-icons-font.ttf';

export const fonts = {
  heading: 'Jersey15_400Regular',
  body: 'Rubik_400Regular',
  bodyMedium: 'Rubik_500Medium',
  page: 'PatrickHand_400Regular',
  icons: 'pixelart-icons-font',
} as const;

/** Font assets by family name, in the form that `useFonts` takes. */
export const FONT_ASSETS = {
  [fonts.heading]: Jersey15_400Regular,
  [fonts.body]: Rubik_400Regular,
  [fonts.bodyMedium]: Rubik_500Medium,
  [fonts.page]: PatrickHand_400Regular,
  [fonts.icons]: iconFont,
};
