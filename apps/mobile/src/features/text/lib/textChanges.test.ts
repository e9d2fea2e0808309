import { createRect, getRectCenter, intersectRects } from '@/engine/geometry';
import { getTextBox, getTextPadding, textItemSchema } from '@/engine/text';
import { registerTestPageFont } from '@/engine/text/testing';

import { changeBox, changeStyle, changeText, createTextItem, moveTail } from './textChanges';

const PAGE_SIZE = { width: 1152, height: 1536 };
const SENTENCE = 'The quick brown fox jumps over the lazy dog';

function createItem({ text = 'Hi', center = { x: 576, y: 700 }, pageSize = PAGE_SIZE } = {}) {
  return createTextItem({ id: 'text-1', color: '#000000', text, center }, pageSize);
}

function countLines(item) {
  return Math.round((item.h - 2 * getTextPadding(item).y) / (1.15 * item.size));
}

beforeAll(registerTestPageFont);

describe('createTextItem', () => {
  it('centers the item on the tap', () => {
    expect(getRectCenter(getTextBox(createItem()))).toEqual({ x: 576, y: 700 });
  });

  it('points the tail up at the bottom of the page', () => {
    const item = createItem({ center: { x: 576, y: 1500 } });

    expect(item.tail.y).toBeLessThan(item.y);
  });

  it('gives a valid item on a 1x1 page', () => {
    const item = createItem({ center: { x: 0, y: 0 }, pageSize: { width: 1, height: 1 } });

    expect(textItemSchema.safeParse(item).success).toBe(true);
  });
});

describe('changeText', () => {
  it('widens a short line and wraps a long one', () => {
    const items = ['Hello there', SENTENCE].map(text => changeText(createItem(), text, PAGE_SIZE));

    expect(items.map(countLines)).toEqual([1, 2]);
  });

  it('keeps 200 characters typed in a corner on the page', () => {
    const box = getTextBox(changeText(createItem({ center: { x: 1150, y: 2 } }), 'word '.repeat(40).trim(), PAGE_SIZE));

    expect(intersectRects(box, createRect(PAGE_SIZE))).toEqual(box);
  });

  it('keeps a width that the user narrowed', () => {
    const item = createItem({ text: SENTENCE });
    const narrowItem = changeBox(item, { ...getTextBox(item), width: 360 }, PAGE_SIZE);

    expect(changeText(narrowItem, `${SENTENCE} again`, PAGE_SIZE).w).toBeLessThan(365);
  });
});

describe('changeStyle', () => {
  it.each([{ size: 28 }, { size: 101.5 }, { bubble: true }])('keeps the number of lines for %j', changes => {
    const items = ['Hello there', SENTENCE].map(text => changeStyle(createItem({ text }), changes, PAGE_SIZE));

    expect(items.map(countLines)).toEqual([1, 2]);
  });

  it('wraps text that becomes wider than the page', () => {
    const item = changeStyle(createItem({ text: SENTENCE }), { size: 200 }, PAGE_SIZE);

    expect(item.w).toBeLessThanOrEqual(PAGE_SIZE.width);
  });
});

describe('changeBox', () => {
  it('moves the tail with the box', () => {
    const item = createItem();

    const { tail } = changeBox(item, { ...getTextBox(item), x: item.x + 30, y: item.y - 50 }, PAGE_SIZE);

    expect(tail).toEqual({ x: item.tail.x + 30, y: item.tail.y - 50 });
  });

  it('adds lines when the box narrows', () => {
    const item = createItem({ text: SENTENCE });

    expect(countLines(changeBox(item, { ...getTextBox(item), width: 360 }, PAGE_SIZE))).toBeGreaterThan(3);
  });

  it('keeps the center on the page', () => {
    const item = createItem();

    const movedItem = changeBox(item, { ...getTextBox(item), x: -5000, y: 5000 }, PAGE_SIZE);

    expect(getRectCenter(getTextBox(movedItem))).toEqual({ x: 0, y: PAGE_SIZE.height });
  });
});

describe('moveTail', () => {
  it('keeps the tip on the page', () => {
    expect(moveTail(createItem(), { x: 2000, y: -10 }, PAGE_SIZE).tail).toEqual({ x: PAGE_SIZE.width, y: 0 });
  });
});
