import { fillAiSheet, getKeepButton, getSendButton, keepResult, openAiSheet } from '../support/ai';
import { captureScreen } from '../support/captureScreen';
import { addCredits } from '../support/device';
import { clickButton } from '../support/gallery';
import { createDogLasso, openHouseSample } from '../support/sampleDrawings';
import { setModelOutcome } from '../support/servers';
import { test } from '../support/test';

test('region edit', async ({ page, context, servers }) => {
  await addCredits(page, servers);
  await openHouseSample(page, servers);
  await openAiSheet(page, await createDogLasso(page));
  await captureScreen(page, 'ai-sheet-consent');

  await context.setOffline(true);
  await captureScreen(page, 'ai-sheet-offline');
  await context.setOffline(false);

  await fillAiSheet(page, { mode: 'Replace', prompt: 'a puppy', versionCount: 3 });
  await setModelOutcome(servers, 'hang');
  await getSendButton(page).click();
  await page.getByText(/^([6-9]|\d\d) s$/).waitFor();
  await captureScreen(page, 'ai-progress');

  await clickButton(page, 'Cancel');
  await page.getByText('Cancelled, not charged').waitFor({ state: 'detached' });
  await captureScreen(page, 'ai-sheet');

  await setModelOutcome(servers, 'refuse');
  await getSendButton(page).click();
  await page.getByText("This request couldn't be drawn, not charged").waitFor();
  await captureScreen(page, 'ai-sheet-error');

  await setModelOutcome(servers, 'succeed');
  await getSendButton(page).click();
  await page.getByRole('radio', { name: 'Version 3' }).locator('img').waitFor();
  await captureScreen(page, 'compare');

  await clickButton(page, 'Close');
  await captureScreen(page, 'compare-close');

  await clickButton(page, 'Decide later');
  await captureScreen(page, 'gallery-result-waiting');

  await page.reload();
  await getKeepButton(page).waitFor();
  await clickButton(page, 'Report');
  await captureScreen(page, 'compare-report');

  await clickButton(page, 'Something else');
  await keepResult(page);
  await captureScreen(page, 'canvas-after-keep');
});
