import sharp from 'sharp';

import { fillAiSheet, getBalanceChip, getKeepButton, getSendButton, keepResult, openAiSheet } from './support/ai';
import {
  createCircle,
  drawStroke,
  exportDrawing,
  measurePage,
  openBlankDrawing,
  readPageColor,
} from './support/canvas';
import { addCredits, listAppDirectory, readAppFile, waitForFileWrites } from './support/device';
import { setModelOutcome } from './support/servers';
import { expect, test } from './support/test';

const CENTER = { x: 576, y: 700 };
const LASSO = createCircle(CENTER, 220);
/** Crosses the lasso's edge on both sides. */
const ZIGZAG = Array.from({ length: 15 }, (_, index) => ({ x: 156 + 60 * index, y: index % 2 === 0 ? 670 : 730 }));

async function openSheetOnSketch(page) {
  await openBlankDrawing(page);
  await drawStroke(page, ZIGZAG);
  await openAiSheet(page, LASSO);
}

async function exportPixels(page) {
  return sharp(await exportDrawing(page))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Returns one byte per pixel, which is 0 outside the lasso of the stored request. */
async function renderStoredLasso(page, { width, height }) {
  const [requestId] = await listAppDirectory(page, 'ai-requests');
  const log = await readAppFile(page, `ai-requests/${requestId}/request.ndjson`);
  const { lasso } = JSON.parse(log.toString().split('\n').at(-1)).request;
  const svg = `<svg width="${width}" height="${height}"><polygon points="${lasso.join(' ')}"/></svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

test(
  '2. A region fix costs 1 credit and changes no byte outside the lasso',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openBlankDrawing(page);
    await drawStroke(page, ZIGZAG);
    const before = await exportPixels(page);
    await openAiSheet(page, LASSO);
    await fillAiSheet(page, { mode: 'Fix' });

    await getSendButton(page).click();

    await expect(page.getByRole('heading', { name: 'Compare' })).toBeVisible();
    await expect(getBalanceChip(page, 1)).toBeVisible();
    const lassoMask = await renderStoredLasso(page, before.info);
    await keepResult(page);
    const after = await exportPixels(page);
    const changedByteCounts = { inside: 0, outside: 0 };
    before.data.forEach((byte, offset) => {
      if (byte !== after.data[offset]) changedByteCounts[lassoMask[offset >> 2] === 0 ? 'outside' : 'inside'] += 1;
    });
    expect(changedByteCounts.outside).toBe(0);
    expect(changedByteCounts.inside).toBeGreaterThan(0);
  },
);

test('3. Three versions with a balance of 1 open Credits', { tag: '@acceptance' }, async ({ page }) => {
  await openSheetOnSketch(page);
  await getSendButton(page).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'AI on the circled part' }).click();
  await expect(getBalanceChip(page, 1)).toBeVisible();

  await page.getByRole('switch', { name: '3 versions' }).check();
  await expect(getSendButton(page)).toHaveAccessibleName('Send, 3 credits');
  await getSendButton(page).click();

  await expect(page.getByRole('heading', { name: 'Credits', exact: true })).toBeVisible();
});

test('4. Three versions cost 3 credits and Keep adds a round', { tag: '@acceptance' }, async ({ page, servers }) => {
  await addCredits(page, servers);
  await openSheetOnSketch(page);
  await expect(getBalanceChip(page, 12)).toBeVisible();
  await fillAiSheet(page, { mode: 'Replace', prompt: 'a puppy', versionCount: 3 });

  await getSendButton(page).click();

  await expect(page.getByRole('radio', { name: /^Version/ }).locator('img')).toHaveCount(3);
  await expect(getBalanceChip(page, 9)).toBeVisible();
  await page.getByRole('radio', { name: 'Version 2' }).click();
  await keepResult(page);
  await expect(page.getByText('Round 2', { exact: true })).toBeVisible();
});

test('5. A failed request shows an error and costs nothing', { tag: '@acceptance' }, async ({ page, servers }) => {
  await setModelOutcome(servers, 'fail');
  await openSheetOnSketch(page);

  await getSendButton(page).click();

  await expect(page.getByText('Something went wrong, not charged')).toBeVisible();
  await expect(getBalanceChip(page, 2)).toBeVisible();
});

test('6. Offline, AI shows its message and drawing works', { tag: '@acceptance' }, async ({ page, context }) => {
  await openBlankDrawing(page);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'AI', exact: true }).click();

  await expect(page.getByText("You're offline – AI needs a connection")).toBeVisible();
  await drawStroke(page, [{ ...CENTER, x: 300 }, CENTER, { ...CENTER, x: 850 }], { pressure: 1 });
  await expect.poll(() => readPageColor(page, CENTER)).not.toBe('#FFFFFF');
});

test('a kept result is in the Gallery after a restart, with the same pixels', async ({ page }) => {
  await openSheetOnSketch(page);
  await fillAiSheet(page, { mode: 'Replace', prompt: 'a puppy' });
  await getSendButton(page).click();
  await keepResult(page);
  const expectedPixels = await exportPixels(page);

  await waitForFileWrites(page);
  await page.goto('/');
  await page.getByRole('button', { name: /^Untitled,/ }).click();

  expect((await exportPixels(page)).data.equals(expectedPixels.data)).toBe(true);
});

test('holding the page in Compare shows the original', async ({ page }) => {
  await openBlankDrawing(page);
  await openAiSheet(page, LASSO);
  await fillAiSheet(page, { mode: 'Add', prompt: 'a puppy' });
  await getSendButton(page).click();
  await expect(getKeepButton(page)).toBeVisible();
  const { toWindowPoint, scale } = await measurePage(page);
  const { x, y } = toWindowPoint(CENTER);
  const clip = { x: x - 150 * scale, y: y - 150 * scale, width: 300 * scale, height: 300 * scale };
  const readDarkestLevel = async () => (await sharp(await page.screenshot({ clip })).stats()).channels[0].min;
  await expect.poll(readDarkestLevel).toBeLessThan(200);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect.poll(readDarkestLevel).toBe(255);

  await page.mouse.up();
  await expect.poll(readDarkestLevel).toBeLessThan(200);
});
