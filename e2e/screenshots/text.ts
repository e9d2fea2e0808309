import { measurePage, selectTool, tapPage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { openHouseSample } from '../support/sampleDrawings';
import { test } from '../support/test';

test('text', async ({ page, servers }) => {
  const field = page.getByRole('textbox', { name: 'Your text' });
  const doneButton = page.getByRole('button', { name: 'Done' });
  await openHouseSample(page, servers);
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
