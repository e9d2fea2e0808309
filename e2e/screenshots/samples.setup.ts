import { getSendButton, keepResult } from '../support/ai';
import { clickButton } from '../support/gallery';
import { drawSample, SAMPLE_DRAWINGS, SAMPLE_STATE_PATH } from '../support/sampleDrawings';
import { expect, test } from '../support/test';

/** Covers writing the layers and thumbnail of a drawing that was just closed. */
const CHECKPOINT_DURATION_MS = 3000;

async function createSample(page, sample) {
  await clickButton(page, 'New blank');
  await drawSample(page, sample);
  await clickButton(page, 'Drawing options');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(sample.title);
  await clickButton(page, 'Rename');
  await clickButton(page, 'Back');
}

async function generateWatercolor(page, prompt) {
  await clickButton(page, 'Describe it');
  await page.getByRole('textbox', { name: 'Describe your picture' }).fill(prompt);
  await page.getByRole('radio', { name: 'Watercolor' }).click();
  await getSendButton(page).click();
  await keepResult(page);
  await clickButton(page, 'Back');
}

test('draw the samples', async ({ page, context }) => {
  const { boat, cactus, cat, house } = SAMPLE_DRAWINGS;
  await page.goto('/');
  for (const sample of [boat, cactus, cat]) {
    await createSample(page, sample);
  }
  await generateWatercolor(page, 'a lighthouse at dusk');
  await createSample(page, house);
  await expect(page.getByRole('button', { name: `${house.title},` }).locator('img')).toHaveCount(1);
  await page.waitForTimeout(CHECKPOINT_DURATION_MS);

  // Without the installId, consent and seen hints, each scenario starts as a fresh install.
  await page.evaluate(() => localStorage.clear());
  await context.storageState({ path: SAMPLE_STATE_PATH, indexedDB: true });
});
