import { measurePage, openBlankDrawing, selectTool, tapPage } from './support/canvas';
import { expect, test } from './support/test';

test('text is typed without a second tap and follows a drag', async ({ page }) => {
  await openBlankDrawing(page);
  await selectTool(page, 'Text');
  await tapPage(page, { x: 500, y: 400 });
  await expect(page.getByRole('textbox', { name: 'Your text' })).toBeFocused();
  await page.keyboard.type('Hello there');
  await page.getByRole('button', { name: 'Done' }).click();

  const box = page.getByLabel('Move text');
  await box.hover();
  const target = (await measurePage(page)).toWindowPoint({ x: 700, y: 1000 });
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await page.mouse.up();

  // The drag starts at the first step past its threshold, so the box trails the pointer by up to one step.
  await expect
    .poll(async () => {
      const { x, y, width, height } = await box.boundingBox();
      return Math.hypot(x + width / 2 - target.x, y + height / 2 - target.y);
    })
    .toBeLessThan(20);
});
