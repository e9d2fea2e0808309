import { expect, test } from './support/test';

test('11. Buying a pack raises the balance and adds to the history', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Credits: 2' }).click();

  await page.getByRole('button', { name: 'Buy 10 credits for $1.99' }).click();

  await expect(page.getByRole('status', { name: 'Credits: 12' })).toBeVisible();
  await expect(page.getByText('10-credit pack')).toBeVisible();
});
