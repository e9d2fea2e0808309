import sharp from 'sharp';

import {
  createCircle,
  drawLasso,
  drawStroke,
  measurePage,
  moveFingers,
  openBlankDrawing,
  selectTool,
} from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { forceOutcomes } from '../support/device';
import { clickButton, importPhoto } from '../support/gallery';
import { createDogLasso, openHouseSample } from '../support/sampleDrawings';
import { test } from '../support/test';

const MIN_WINDOW_WIDTH = 320;

test('blank canvas', async ({ page }) => {
  await openBlankDrawing(page);
  await captureScreen(page, 'canvas-blank');

  await clickButton(page, 'Drawing options');
  await captureScreen(page, 'canvas-options');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Left' }).click();
  await clickButton(page, 'Back');
  await clickButton(page, 'New blank');
  await selectTool(page, 'In lines');
  await captureScreen(page, 'canvas-left-handed');
});

test('canvas', async ({ page, servers }) => {
  await openHouseSample(page, servers);
  await captureScreen(page, 'canvas');

  await page.getByRole('radio', { name: 'Pen', exact: true }).click();
  await captureScreen(page, 'canvas-brush-options');
  await clickButton(page, 'Close');
  await clickButton(page, 'All colors');
  await captureScreen(page, 'canvas-colors');
  await clickButton(page, 'Close');
  await clickButton(page, 'More');
  await captureScreen(page, 'canvas-more-tools');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Ruler');
  await captureScreen(page, 'canvas-ruler');
  await clickButton(page, 'Ruler');
  await clickButton(page, 'Hide tools');
  await captureScreen(page, 'canvas-tools-hidden');
  await clickButton(page, 'Show tools');

  await clickButton(page, 'AI');
  await captureScreen(page, 'canvas-lasso-hint');
  await drawLasso(page, await createDogLasso(page));
  await captureScreen(page, 'canvas-lasso');

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: Math.max(MIN_WINDOW_WIDTH, width / 2), height });
  await captureScreen(page, 'canvas-split-view');
  await page.setViewportSize({ width, height });

  await selectTool(page, 'Draw');
  await forceOutcomes(page, { disk: 'full' });
  await drawStroke(page, [
    { x: 560, y: 330 },
    { x: 590, y: 350 },
    { x: 620, y: 326 },
  ]);
  await captureScreen(page, 'canvas-save-failed');
});

test('tracing a photo', async ({ page }) => {
  const sunset = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6A4FD9"/><stop offset="0.7" stop-color="#FF9F45"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/><circle cx="760" cy="520" r="130" fill="#FFE9A8"/>
    <path d="M0 900V620L300 380L620 660L900 540L1200 700V900z" fill="#2B2238"/></svg>`;
  await page.goto('/');
  await importPhoto(page, await sharp(Buffer.from(sunset)).jpeg().toBuffer());
  await clickButton(page, 'More');
  await clickButton(page, 'Erase background');
  await drawStroke(page, createCircle({ x: 760, y: 400 }, 280).slice(12));
  await captureScreen(page, 'canvas-erase-background');

  await clickButton(page, 'More');
  await clickButton(page, 'Layers');
  await page.getByRole('slider', { name: 'Background opacity' }).last().click();
  await captureScreen(page, 'canvas-layers');
  await clickButton(page, 'Close');

  await selectTool(page, 'Fill');
  const { x, y } = (await measurePage(page)).toWindowPoint({ x: 600, y: 450 });
  await moveFingers(page, [
    [
      { x: x - 30, y },
      { x: x + 30, y },
    ],
    [
      { x: x - 50, y: y + 30 },
      { x: x + 50, y: y - 30 },
    ],
  ]);
  await captureScreen(page, 'canvas-zoomed');
});

test('missing drawing', async ({ page }) => {
  await page.goto('/drawing/unknown');
  await page.getByText('Drawing not found').waitFor();
  await captureScreen(page, 'canvas-missing');
});
