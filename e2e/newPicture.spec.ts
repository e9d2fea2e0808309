import { drawNamedLoop, getKeepButton, getSendButton, keepResult } from './support/ai';
import { createCircle, drawStroke, openBlankDrawing, readPageColor } from './support/canvas';
import { expect, test } from './support/test';

const LOOP_CENTERS = { cloud: { x: 0.3, y: 0.2 }, person: { x: 0.7, y: 0.5 }, lake: { x: 0.5, y: 0.8 } };

test('7. Describe it creates a drawing at round 1 that can be drawn on', { tag: '@acceptance' }, async ({ page }) => {
  await openBlankDrawing(page);
  await page.getByRole('button', { name: 'Describe it' }).click();
  await page.getByRole('textbox', { name: 'Describe your picture' }).fill('a lighthouse at dusk');
  await page.getByRole('radio', { name: 'Watercolor' }).click();

  await getSendButton(page).click();
  await keepResult(page);

  await expect(page.getByText('Round 1', { exact: true })).toBeVisible();
  const point = { x: 300, y: 200 };
  const colorBeforeStroke = await readPageColor(page, point);
  await drawStroke(page, [{ ...point, x: 100 }, point, { ...point, x: 500 }], { pressure: 1 });
  await expect.poll(() => readPageColor(page, point)).not.toBe(colorBeforeStroke);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^A lighthouse at dusk/ })).toBeVisible();
});

test('8. Circle a layout sends its named regions and gets one image', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Circle a layout' }).click();
  for (const [name, center] of Object.entries(LOOP_CENTERS)) {
    await drawNamedLoop(page, name, createCircle(center, 0.13));
  }

  const pendingResponse = page.waitForResponse('**/ai/layout');
  await getSendButton(page).click();

  const response = await pendingResponse;
  const { regions, width, height } = response.request().postDataJSON();
  expect(regions.map(({ name, box }) => [name, (box.x + box.w / 2) / width, (box.y + box.h / 2) / height])).toEqual(
    Object.entries(LOOP_CENTERS).map(([name, { x, y }]) => [name, expect.closeTo(x, 1), expect.closeTo(y, 1)]),
  );
  expect((await response.json()).images).toHaveLength(1);
  await expect(page.getByRole('img', { name: 'Cloud, person, lake' })).toBeVisible();
  await expect(getKeepButton(page)).toBeVisible();
});

test("dragging a loop's name moves the loop", async ({ page }) => {
  await page.goto('/new-picture?tab=layout');
  await drawNamedLoop(page, 'cloud', createCircle(LOOP_CENTERS.cloud, 0.13));
  const label = page.getByRole('button', { name: 'cloud' });
  await label.hover();
  const { x, y, width, height } = await label.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 150, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await label.boundingBox()).y).toBeGreaterThan(y + 100);
  await expect(page.getByText('1 of 8 loops')).toBeVisible();
});
