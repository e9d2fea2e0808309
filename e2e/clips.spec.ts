import {
  createCircle,
  drawStroke,
  measurePage,
  openBlankDrawing,
  readPageColor,
  readPageColors,
  selectColor,
  selectTool,
  tapPage,
} from './support/canvas';
import { confirmPaste, copySelection, dragClipControl, openPaste, removeClipPaper } from './support/clips';
import { waitForFileWrites } from './support/device';
import { expect, test } from './support/test';

const WHITE = '#FFFFFF';

test('12. A resized clip on another drawing has no white surround', { tag: '@acceptance' }, async ({ page }) => {
  await openBlankDrawing(page);
  await drawStroke(page, createCircle({ x: 400, y: 400 }, 100));
  await copySelection(page, createCircle({ x: 400, y: 400 }, 200));
  await waitForFileWrites(page);
  await openBlankDrawing(page);
  await selectTool(page, 'Fill');
  await selectColor(page, 'Blue');
  await tapPage(page, { x: 100, y: 400 });
  await expect.poll(() => readPageColor(page, { x: 100, y: 400 })).not.toBe(WHITE);
  const groundColor = await readPageColor(page, { x: 100, y: 400 });

  await openPaste(page);
  await dragClipControl(page, 'Resize clip, bottom right', { x: 240, y: 240 });
  // The clip starts centered and grows 1.6 times from its top left corner.
  const { width, height } = await measurePage(page);
  const center = { x: width / 2 + 120, y: height / 2 + 120 };
  const [insideRing, surround] = [90, 230].map(distance => ({ x: center.x + distance, y: center.y }));
  await expect.poll(() => readPageColors(page, [insideRing, surround])).toEqual([WHITE, WHITE]);
  await removeClipPaper(page);
  await confirmPaste(page);

  await expect.poll(() => readPageColors(page, [insideRing, surround])).toEqual([WHITE, groundColor]);
});
