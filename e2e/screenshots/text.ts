import { openBlankDrawing, selectTool, tapPage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('text', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Your text' });
  const doneButton = page.getByRole('button', { name: 'Done' });
  await openBlankDrawing(page);
  await selectTool(page, 'Text');

  await tapPage(page, { x: 700, y: 1000 });
  await field.waitFor();
  await captureScreen(page, 'text-empty');
  await field.fill('Is anybody home? I brought my own ball!');
  await captureScreen(page, 'text-typing');

  await doneButton.click();
  await page.getByRole('radio', { name: 'Bubble' }).click();
  await captureScreen(page, 'text-selected');
});
