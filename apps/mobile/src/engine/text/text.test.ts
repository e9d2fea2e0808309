import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { getBounds, isPointInRect } from '@/engine/geometry';
import { renderImage } from '@/engine/raster';
import { findChangedPixels, findPixels, getAlpha, getPixel } from '@/engine/raster/testing';

import { drawTextItem, findTextItemAt, getTextBox, measureTextBox, textItemSchema } from '.';
import { getFontProvider } from './pageFont';
import { createTestTextItem, registerTestPageFont } from './testing';

const WHITE = [255, 255, 255, 255];

function renderItem(overrides) {
  return renderImage({ width: 200, height: 200 }, canvas => drawTextItem(canvas, createTestTextItem(overrides)));
}

function findPaintedPixels(image) {
  return findPixels(image, pixel => pixel[3] > 0);
}

beforeAll(registerTestPageFont);

describe('plain text', () => {
  it('is drawn in its color only', () => {
    const image = renderItem({ color: '#FF0000' });

    expect(findPaintedPixels(image).length).toBeGreaterThan(100);
    expect(findPixels(image, ([red, green, blue, alpha]) => red !== alpha || green + blue > 0)).toEqual([]);
  });

  it.each([
    ['words', 'The quick brown fox jumps over the dog'],
    ['one long word', 'W'.repeat(30)],
  ])('wraps %s inside its measured box', (_, text) => {
    const { width, height } = measureTextBox(createTestTextItem({ text }), 160);
    const item = createTestTextItem({ text, w: width, h: height });

    const pixels = findPaintedPixels(renderItem(item));

    expect(getBounds(pixels).height).toBeGreaterThan(2 * item.size);
    expect(pixels.filter(point => !isPointInRect(point, getTextBox(item)))).toEqual([]);
  });

  it('takes the glyphs that the page font lacks from a system font', () => {
    // Rubik has Cyrillic glyphs and stands in for a system font. Without fallback, both words are the same boxes.
    const fontBytes = readFileSync(require.resolve('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf'));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(fontBytes)));
    getFontProvider().registerFont(typeface, 'sans-serif');

    const changedPixels = findChangedPixels(renderItem({ text: 'Жук' }), renderItem({ text: 'Дом' }));

    expect(changedPixels.length).toBeGreaterThan(100);
  });

  it('is drawn the same after its paragraph has left the cache', () => {
    const expectedImage = renderItem();
    for (let index = 0; index < 200; index++) measureTextBox(createTestTextItem({ text: `Item ${index}` }), 160);

    expect(findChangedPixels(renderItem(), expectedImage)).toEqual([]);
  });
});

describe('speech bubble', () => {
  it('is white with an outline in the color of the text', () => {
    const image = renderItem({ bubble: true, color: '#0000FF' });

    expect(getPixel(image, { x: 100, y: 24 })).toEqual(WHITE);
    expect(getPixel(image, { x: 100, y: 19 })).toEqual([0, 0, 255, 255]);
  });

  it('is dark behind white text', () => {
    const [red] = getPixel(renderItem({ bubble: true, color: '#FFFFFF' }), { x: 100, y: 24 });

    expect(red).toBeLessThan(64);
  });

  it.each([
    { x: 10, y: 180 },
    { x: 195, y: 50 },
    { x: 150, y: 3 },
  ])('extends its tail to %j', tail => {
    expect(getAlpha(renderItem({ bubble: true, tail }), tail)).toBe(255);
  });

  it('has no outline between the body and the tail', () => {
    const image = renderItem({ bubble: true, tail: { x: 100, y: 160 } });

    expect([78, 79, 80, 81, 82].map(y => getPixel(image, { x: 100, y }))).toEqual(Array(5).fill(WHITE));
  });
});

describe('findTextItemAt', () => {
  const items = [createTestTextItem({ id: 'lower' }), createTestTextItem({ id: 'upper', x: 100 })];

  it('returns the topmost item', () => {
    expect(findTextItemAt(items, { x: 120, y: 40 }, 0)?.id).toBe('upper');
  });

  it('accepts a point within the tolerance only', () => {
    expect([4, 6].map(tolerance => findTextItemAt(items, { x: 15, y: 40 }, tolerance)?.id)).toEqual([
      undefined,
      'lower',
    ]);
  });
});

describe('textItemSchema', () => {
  it('accepts 1 to 200 characters', () => {
    const items = [0, 1, 200, 201].map(length => createTestTextItem({ text: 'a'.repeat(length) }));

    expect(items.map(item => textItemSchema.safeParse(item).success)).toEqual([false, true, true, false]);
  });
});
