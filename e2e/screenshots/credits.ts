import { captureScreen } from '../support/captureScreen';
import { forceOutcomes } from '../support/device';
import { test } from '../support/test';

test('credits', async ({ page, context }) => {
  const buyButton = page.getByRole('button', { name: /^Buy 10 credits/ });
  await page.goto('/credits');
  await buyButton.click();
  await page.getByText('10-credit pack').waitFor();
  await captureScreen(page, 'credits-bought');

  for (const purchase of ['cancelled', 'failed', 'pending', 'storeUnreachable']) {
    await forceOutcomes(page, { purchase });
    await buyButton.click();
    await captureScreen(page, `credits-${purchase}`);
  }

  await forceOutcomes(page, { purchase: 'paid' });
  const pendingRoutes = [];
  await page.route('**/credits/redeem', route => pendingRoutes.push(route));
  await buyButton.click();
  await captureScreen(page, 'credits-buying');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await captureScreen(page, 'credits-unredeemed');

  await context.setOffline(true);
  await captureScreen(page, 'credits-offline');
});

test('credits before the server answers', async ({ page }) => {
  const pendingRoutes = [];
  await page.route('**/credits?*', route => pendingRoutes.push(route));
  await page.goto('/credits');
  await page.getByText('Loading packs').waitFor();
  await captureScreen(page, 'credits-loading');

  await page.route('**/credits?*', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'credits-error');
});
