import { createCircle, measurePage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { confirmPaste, copySelection, dragClipControl, openPaste, removeClipPaper } from '../support/clips';
import { clickButton } from '../support/gallery';
import { openHouseSample } from '../support/sampleDrawings';
import { test } from '../support/test';

test('copy and paste', async ({ page, servers }) => {
  await openHouseSample(page, servers);
  await openPaste(page);
  await captureScreen(page, 'paste-empty');
  await clickButton(page, 'Circle a part');

  const { width } = await measurePage(page);
  await copySelection(page, createCircle({ x: 0.8 * width, y: 0.2 * width }, 0.19 * width));
  await copySelection(page, createCircle({ x: 0.23 * width, y: 0.21 * width }, 0.19 * width));
  await captureScreen(page, 'copied');

  await openPaste(page);
  await dragClipControl(page, 'Move clip', { x: 0.22 * width, y: -0.31 * width });
  await captureScreen(page, 'paste');
  await removeClipPaper(page);
  await captureScreen(page, 'paste-without-paper');
  await confirmPaste(page);
  await captureScreen(page, 'pasted');
});
