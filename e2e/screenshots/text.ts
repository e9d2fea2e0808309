import { measurePage, selectTool, tapPage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { openSampleDrawing, SAMPLE_DRAWINGS } from '../support/sampleDrawings';
import { test } from '../support/test';

test('text', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Your text' });
  const doneButton = page.getByRole('button', { name: 'Done' });
  await openSampleDrawing(page, SAMPLE_DRAWINGS.house);
  await selectTool(page, 'Text');

  const { width } = await measurePage(page);
  await tapPage(page, { x: 0.75 * width, y: 0.6 * width });
  await field.waitFor();
  await captureScreen(page, 'text-empty');
  await field.fill('Anybody home?');
  await captureScreen(page, 'text-typing');

  await doneButton.click();
  await page.getByRole('radio', { name: 'Bubble' }).click();
  await captureScreen(page, 'text-selected');
});
