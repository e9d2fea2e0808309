import { expect } from '@playwright/test';

import { drawLasso } from './canvas';

export async function openAiSheet(page, lasso) {
  await drawLasso(page, lasso);
  await page.getByRole('button', { name: 'AI on the circled part' }).click();
}

export async function fillAiSheet(page, { mode, prompt, versionCount = 1 }) {
  await page.getByRole('radio', { name: mode }).click();
  await page.getByRole('textbox', { name: 'Describe the change' }).fill(prompt ?? '');
  await page.getByRole('switch', { name: '3 versions' }).setChecked(versionCount === 3);
}

/** Send or Generate, with or without the consent wording. */
export function getSendButton(page) {
  return page.getByRole('button', { name: /(send|generate), \d credit/i });
}

export function getBalanceChip(page, balance) {
  return page.getByRole('button', { name: `Credits: ${balance}`, exact: true });
}

export function getKeepButton(page) {
  return page.getByRole('button', { name: 'Keep', exact: true });
}

export async function keepResult(page) {
  await getKeepButton(page).click();
  await expect(page.getByRole('toolbar', { name: 'Tools' })).toBeVisible({ timeout: 120_000 });
}

/** Draws on the page of Circle a layout. Each coordinate of `points` is a fraction of that page's size. */
export async function drawLayoutLine(page, points) {
  const box = await page.getByRole('img', { name: 'Layout page' }).boundingBox();
  for (const [index, { x, y }] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function drawNamedLoop(page, name, points) {
  await drawLayoutLine(page, points);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Done' }).click();
}
