import { findAccessibilityViolations } from './support/accessibility';
import { getKeepButton, getSendButton, openAiSheet } from './support/ai';
import { createCircle, drawStroke, openBlankDrawing } from './support/canvas';
import { clickButton, openDrawingMenu } from './support/gallery';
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

  for (const buttonName of ['All colors', 'Save or share']) {
    await clickButton(page, buttonName);
    await expectAccessibleScreen(page, closeButton);
    await closeButton.click();
  }

  await clickButton(page, 'Back');
  await expectAccessibleScreen(page, page.getByRole('button', { name: 'Untitled,' }));
  await openDrawingMenu(page, 'Untitled');
  await expectAccessibleScreen(page, page.getByRole('dialog'));
});

test('the AI Region sheet and Compare are accessible', async ({ page }) => {
  await openBlankDrawing(page);
  await drawStroke(page, createCircle(SHAPE_CENTER, 100));

  await openAiSheet(page, createCircle(SHAPE_CENTER, 200));
  await expectAccessibleScreen(page, getSendButton(page));

  await getSendButton(page).click();
  await expectAccessibleScreen(page, getKeepButton(page));
});
