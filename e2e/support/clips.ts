import { drawLasso, measurePage } from './canvas';
import { clickButton } from './gallery';

export async function copySelection(page, lasso) {
  await drawLasso(page, lasso);
  await clickButton(page, 'Copy');
  await page.getByRole('toolbar', { name: 'Circled part', includeHidden: true }).waitFor({ state: 'detached' });
}

export async function openPaste(page) {
  await clickButton(page, 'More');
  await clickButton(page, 'Paste');
}

/** Drags the clip's outline or one of its handles by `offset`, in page pixels. */
export async function dragClipControl(page, label, offset) {
  const { scale } = await measurePage(page);
  const box = await page.getByLabel(label).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x * scale, y + offset.y * scale, { steps: 10 });
  await page.mouse.up();
}

export async function removeClipPaper(page) {
  await page.getByRole('switch', { name: 'Remove paper' }).check();
  await page.locator('[aria-label="Paste here"]:not([aria-busy="true"])').waitFor();
}

export async function confirmPaste(page) {
  await clickButton(page, 'Paste here');
  await page.getByRole('toolbar', { name: 'Tools' }).waitFor();
}
