import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/gallery';
import { test } from '../support/test';

test('settings', async ({ page }) => {
  await page.goto('/settings');
  await page.getByText('Recovery code').waitFor();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Licenses' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy');

  await clickButton(page, 'Licenses');
  await clickButton(page, '@expo/vector-icons');
  await captureScreen(page, 'licenses');
});
