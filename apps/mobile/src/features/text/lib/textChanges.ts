import { clampValue, getRectCenter, type Point, type Rect, type Size } from '@/engine/geometry';
import { getTextBox, getTextPadding, measureTextBox, type TextItem } from '@/engine/text';

/** About 22 points when the page fills a phone's screen, at any page resolution. */
const DEFAULT_SIZE_TO_PAGE_RATIO = 1 / 22;
const MIN_DEFAULT_SIZE = 6;

/** Lengths in font sizes. */
const DEFAULT_WRAP_WIDTH = 10;
const MIN_BOX_WIDTH = 2.5;
const DEFAULT_TAIL_OFFSET = { x: 1.2, y: 1.3 };

/** Glyph advances do not scale exactly with the font size. This much extra width keeps the line breaks. */
const RESCALE_TOLERANCE = 1.03;

type NewTextItem = Pick<TextItem, 'id' | 'text' | 'color'> & { center: Point };
export type TextStyle = Pick<TextItem, 'bubble' | 'color' | 'size'>;

export function getDefaultTextSize({ width, height }: Size): number {
  return Math.max(MIN_DEFAULT_SIZE, Math.round(Math.max(width, height) * DEFAULT_SIZE_TO_PAGE_RATIO));
}

export function getMinBoxWidth({ size }: TextItem): number {
  return MIN_BOX_WIDTH * size;
}

function clampToPage({ x, y }: Point, pageSize: Size): Point {
  return { x: clampValue(x, 0, pageSize.width), y: clampValue(y, 0, pageSize.height) };
}

/** The tail keeps its offset from the nearest point of the box. */
function setBox(item: TextItem, { x, y, width, height }: Rect, pageSize: Size): TextItem {
  const fractionX = clampValue((item.tail.x - item.x) / item.w, 0, 1);
  const fractionY = clampValue((item.tail.y - item.y) / item.h, 0, 1);
  const tail = {
    x: item.tail.x + (x - item.x) + fractionX * (width - item.w),
    y: item.tail.y + (y - item.y) + fractionY * (height - item.h),
  };
  return { ...item, x, y, w: width, h: height, tail: clampToPage(tail, pageSize) };
}

/** Fits the box around its text, wrapped at `maxWidth`. The center stays, unless the box would leave the page. */
function fitBox(item: TextItem, maxWidth: number, pageSize: Size): TextItem {
  const { width, height } = measureTextBox(item, Math.max(getMinBoxWidth(item), Math.min(maxWidth, pageSize.width)));
  const center = getRectCenter(getTextBox(item));
  const x = Math.max(0, Math.min(center.x - width / 2, pageSize.width - width));
  const y = Math.max(0, Math.min(center.y - height / 2, pageSize.height - height));
  return setBox(item, { x, y, width, height }, pageSize);
}

/** Creates plain text. Its tail points down toward the middle of the page, or up when there is no room below. */
export function createTextItem({ center, ...content }: NewTextItem, pageSize: Size): TextItem {
  const size = getDefaultTextSize(pageSize);
  const unmeasuredItem = {
    ...content,
    bubble: false,
    size,
    x: center.x - 1,
    y: center.y - 1,
    w: 2,
    h: 2,
    tail: center,
  };
  const item = fitBox(unmeasuredItem, DEFAULT_WRAP_WIDTH * size, pageSize);

  const [offsetX, offsetY] = [DEFAULT_TAIL_OFFSET.x * size, DEFAULT_TAIL_OFFSET.y * size];
  const lowerY = item.y + item.h + offsetY;
  const tail = {
    x: item.x + item.w / 2 + (center.x < pageSize.width / 2 ? offsetX : -offsetX),
    y: lowerY < pageSize.height ? lowerY : item.y - offsetY,
  };
  return moveTail(item, tail, pageSize);
}

/** Text that already wraps keeps its width. A single line grows up to the default width first. */
export function changeText(item: TextItem, text: string, pageSize: Size): TextItem {
  if (text === item.text) return item;
  const isWrapped = measureTextBox(item, pageSize.width).width > item.w;
  return fitBox({ ...item, text }, isWrapped ? item.w : Math.max(item.w, DEFAULT_WRAP_WIDTH * item.size), pageSize);
}

/** Keeps the line breaks as long as the text fits the page. */
export function changeStyle(item: TextItem, changes: Partial<TextStyle>, pageSize: Size): TextItem {
  const changedItem = { ...item, ...changes };
  if (changedItem.size === item.size && changedItem.bubble === item.bubble) return changedItem;
  const textWidth = ((item.w - 2 * getTextPadding(item).x) * changedItem.size) / item.size;
  return fitBox(changedItem, textWidth * RESCALE_TOLERANCE + 2 * getTextPadding(changedItem).x, pageSize);
}

/** Moves the item to `box` and wraps its text at that width. The center stays on the page, where it can be tapped. */
export function changeBox(item: TextItem, box: Rect, pageSize: Size): TextItem {
  const { width } = box;
  const { height } = measureTextBox(item, width);
  const center = clampToPage(getRectCenter(box), pageSize);
  return setBox(item, { x: center.x - width / 2, y: center.y - height / 2, width, height }, pageSize);
}

export function moveTail(item: TextItem, tip: Point, pageSize: Size): TextItem {
  return { ...item, tail: clampToPage(tip, pageSize) };
}
