import { fillAiSheet, getKeepButton, getSendButton, keepResult, openAiSheet } from '../support/ai';
import { createCircle, selectColor, selectTool, tapPage, measurePage } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { createDogLasso, openHouseSample } from '../support/sampleDrawings';
import { expect, test } from '../support/test';

test('rounds', async ({ page, servers }) => {
  const roundsButton = page.getByRole('button', { name: 'Rounds' });
  const firstRoundRadio = page.getByRole('radio', { name: /^Round 1/ });
  await openHouseSample(page, servers);
  const { width, height } = await measurePage(page);
  for (const [mode, prompt, lasso] of [
    ['Replace', 'a puppy', await createDogLasso(page)],
    ['Add', 'a bird', createCircle({ x: 0.76 * width, y: 0.4 * height }, 0.13 * width)],
  ]) {
    await openAiSheet(page, lasso);
    await fillAiSheet(page, { mode, prompt });
    await getSendButton(page).click();
    await keepResult(page);
  }
  await selectTool(page, 'Draw');
  await captureScreen(page, 'rounds-strip');

  await roundsButton.hover();
  await page.mouse.down();
  await page.getByText('Showing round 2').waitFor();
  await captureScreen(page, 'rounds-hold');
  await page.mouse.up();

  await firstRoundRadio.click();
  await expect(firstRoundRadio).toBeChecked();
  await selectTool(page, 'Fill');
  await selectColor(page, 'Blue');
  await tapPage(page, { x: 0.5 * width, y: 0.03 * height });
  await captureScreen(page, 'rounds-keep');

  await getKeepButton(page).click();
  await expect(page.getByText('Kept as round 4')).toBeVisible();
  await expect(page.getByText('Kept as round 4')).toBeHidden();
  await roundsButton.click();
  await captureScreen(page, 'rounds-panel');
});
