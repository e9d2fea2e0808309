import { getBalanceChip, getSendButton } from './support/ai';
import { setModelOutcome, startServers } from './support/servers';
import { expect, test } from './support/test';

async function generatePicture(page) {
  await page.goto('/new-picture');
  await page.getByRole('textbox', { name: 'Describe your picture' }).fill('a cat');
  await getSendButton(page).click();
}

test('a result that is lost after the server charged it is refunded', async ({ page }) => {
  await page.route('**/ai/describe', async route => {
    await expect(await route.fetch({ timeout: 0 })).toBeOK();
    await route.abort();
  });
  const cancelResponse = page.waitForResponse('**/ai/cancel');

  await generatePicture(page);

  expect(await (await cancelResponse).json()).toEqual({ balance: 2, charged: false });
  await expect(page.getByText('The connection was lost, not charged')).toBeVisible();
});

test('a request whose server instance is killed is refunded by another', async ({ page }) => {
  const secondServers = await startServers();
  try {
    await setModelOutcome(secondServers, 'hang');
    await page.route('**/ai/describe', route => route.continue({ url: `${secondServers.apiUrl}/ai/describe` }));
    await generatePicture(page);
    await expect(getBalanceChip(page, 1)).toBeVisible();
  } finally {
    secondServers.stopServers();
  }

  await expect(page.getByText('The connection was lost, not charged')).toBeVisible();
  await expect(getBalanceChip(page, 2)).toBeVisible();
});
