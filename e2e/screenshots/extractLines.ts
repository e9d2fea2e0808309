import sharp from 'sharp';

import { openBlankDrawing, selectColor, selectTool, tapPage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { clickButton, importPhoto } from '../support/gallery';
import { test } from '../support/test';

const STILL_LIFE = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900">
  <radialGradient id="apple" cx="0.35" cy="0.3" r="0.8"><stop stop-color="#F0604A"/><stop offset="1" stop-color="#7A1018"/></radialGradient>
  <rect width="720" height="900" fill="#E6DCC8"/><rect y="620" width="720" height="280" fill="#A8764A"/>
  <path d="M250 330Q220 200 150 130M270 330Q280 200 360 120" stroke="#38602C" stroke-width="9" fill="none"/>
  <path d="M150 130Q60 130 50 40Q150 30 150 130M360 120Q370 20 470 30Q460 130 360 120M292 214Q340 150 420 200Q360 260 292 214" fill="#5C9A40"/>
  <path d="M205 320H315Q300 400 370 500Q410 660 330 740H190Q110 660 150 500Q220 400 205 320" fill="#2C4C90"/>
  <path d="M141 530H379L385 590H135z" fill="#C0508A"/>
  <path d="M530 610Q640 560 645 690Q630 810 530 790Q430 810 415 690Q420 560 530 610" fill="url(#apple)"/>
  <path d="M530 620Q530 570 556 546" stroke="#402814" stroke-width="9" fill="none"/></svg>`;

test('extract lines without a picture', async ({ page }) => {
  await openBlankDrawing(page);
  await clickButton(page, 'More');
  await clickButton(page, 'Extract lines');
  await captureScreen(page, 'extract-empty');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a picture');
  const wall = sharp({ create: { width: 300, height: 400, channels: 3, background: '#C8C0B0' } });
  await (await fileChooser).setFiles({ name: 'wall.png', mimeType: 'image/png', buffer: await wall.png().toBuffer() });
  await page.getByText('No lines found').waitFor();
  await captureScreen(page, 'extract-no-lines');
});

test('extract lines from a photo', async ({ page }) => {
  await page.goto('/');
  await importPhoto(page, await sharp(Buffer.from(STILL_LIFE)).jpeg().toBuffer());
  await page.getByText('Draw on it, or extract its lines').waitFor();
  await captureScreen(page, 'canvas-photo');

  await clickButton(page, 'Make a coloring page');
  await page.locator('[aria-label="Keep lines"]:not([aria-busy="true"])').waitFor();
  await captureScreen(page, 'extract');

  await clickButton(page, 'Keep lines');
  await selectTool(page, 'Fill');
  for (const [colorName, point] of [
    ['Red', { x: 540, y: 700 }],
    ['Blue', { x: 260, y: 450 }],
    ['Yellow', { x: 600, y: 400 }],
  ]) {
    await selectColor(page, colorName);
    await tapPage(page, point);
  }
  await captureScreen(page, 'extract-colored');
});
