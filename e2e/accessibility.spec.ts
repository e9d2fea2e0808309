import sharp from 'sharp';

import { findAccessibilityViolations } from './support/accessibility';
import { getKeepButton, getSendButton, keepResult, openAiSheet } from './support/ai';
import { createCircle, drawStroke, openBlankDrawing, selectTool, tapPage } from './support/canvas';
import { copySelection, openPaste } from './support/clips';
import { clickButton, importPhoto, openDrawingMenu } from './support/gallery';
import { setModelOutcome } from './support/servers';
import { expect, test } from './support/test';

const SHAPE_CENTER = { x: 500, y: 600 };

async function expectAccessibleScreen(page, landmark) {
  await expect(landmark).toBeInViewport();
  await expect.poll(() => findAccessibilityViolations(page), `the screen with ${landmark}`).toEqual([]);
}

test('the screens around the Gallery are accessible', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleScreen(page, page.getByText('No drawings yet'));

  for (const [buttonName, landmark] of [
    ['Describe it', page.getByRole('radio', { name: 'Watercolor' })],
    ['Circle a layout', page.getByRole('img', { name: 'Layout page' })],
    ['Credits: 2', page.getByRole('button', { name: /^Buy 10 credits/ })],
    ['Settings', page.getByRole('switch', { name: 'Haptics' })],
  ]) {
    await clickButton(page, buttonName);
    await expectAccessibleScreen(page, landmark);
    await clickButton(page, 'Back');
  }
});

test('the Canvas, its sheets and the Gallery grid are accessible', async ({ page }) => {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  await openBlankDrawing(page);
  await expectAccessibleScreen(page, page.getByRole('toolbar', { name: 'Tools' }));

  for (const buttonName of ['Draw', 'All colors', 'Save or share']) {
    await clickButton(page, buttonName);
    await expectAccessibleScreen(page, closeButton);
    await closeButton.click();
  }

  await clickButton(page, 'Back');
  await expectAccessibleScreen(page, page.getByRole('button', { name: 'Untitled,' }));
  await openDrawingMenu(page, 'Untitled');
  await expectAccessibleScreen(page, page.getByRole('dialog'));
});

test('the AI Region sheet, Progress, Compare and the Rounds panel are accessible', async ({ page, servers }) => {
  await openBlankDrawing(page);
  await drawStroke(page, createCircle(SHAPE_CENTER, 100));

  await openAiSheet(page, createCircle(SHAPE_CENTER, 200));
  await expectAccessibleScreen(page, getSendButton(page));

  await setModelOutcome(servers, 'hang');
  await getSendButton(page).click();
  await expectAccessibleScreen(page, page.getByRole('button', { name: 'Cancel' }));
  await clickButton(page, 'Cancel');

  await setModelOutcome(servers, 'succeed');
  await getSendButton(page).click();
  await expectAccessibleScreen(page, getKeepButton(page));

  await keepResult(page);
  await clickButton(page, 'Rounds');
  await expectAccessibleScreen(page, page.getByText('Go back to any round'));
});

test('Text is accessible', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Your text' });
  await openBlankDrawing(page);

  await selectTool(page, 'Text');
  await tapPage(page, SHAPE_CENTER);
  await field.fill('Hello');
  await expectAccessibleScreen(page, field);

  await clickButton(page, 'Done');
  await page.getByRole('radio', { name: 'Bubble' }).click();
  await expectAccessibleScreen(page, page.getByRole('radio', { name: 'Bubble', checked: true }));
});

test('Paste is accessible', async ({ page }) => {
  await openBlankDrawing(page);
  await drawStroke(page, createCircle(SHAPE_CENTER, 100));
  await copySelection(page, createCircle(SHAPE_CENTER, 200));

  await openPaste(page);

  await expectAccessibleScreen(page, page.getByRole('switch', { name: 'Remove paper' }));
});

test('Extract lines is accessible', async ({ page }) => {
  const disc = '<svg width="240" height="320"><circle cx="120" cy="160" r="60" fill="teal"/></svg>';
  await page.goto('/');
  await importPhoto(page, await sharp(Buffer.from(disc)).png().toBuffer(), 'disc.png');

  await clickButton(page, 'Make a coloring page');

  await expectAccessibleScreen(page, page.getByRole('button', { name: 'Keep lines', disabled: false }));
});
