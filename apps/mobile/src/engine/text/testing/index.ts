import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { registerPageFont } from '../pageFont';
import type { TextItem } from '../textItem';

/** Registers the app's page font from its package, since Jest cannot load bundled assets. */
export function registerTestPageFont() {
  const path = require.resolve('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf');
  registerPageFont(Skia.Data.fromBytes(new Uint8Array(readFileSync(path))));
}

export function createTestTextItem(overrides: Partial<TextItem> = {}): TextItem {
  const box = { x: 20, y: 20, w: 160, h: 60 };
  const style = { bubble: false, color: '#000000', size: 24 };
  return { id: 'text-1', text: 'Hello', tail: { x: 60, y: 130 }, ...box, ...style, ...overrides };
}
