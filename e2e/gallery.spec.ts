import { expect, test } from './support/test';

test('1. First launch shows the empty Gallery and a balance of 2', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('No drawings yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Credits: 2' })).toBeVisible();
  for (const name of ['New blank', 'Describe it', 'Circle a layout', 'Import photo']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
