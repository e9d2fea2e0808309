import { openBlankDrawing } from '../support/canvas';
import { captureScreen } from '../support/captureScreen';
import { forceOutcomes } from '../support/device';
import { clickButton, importPhoto, openDrawingMenu } from '../support/gallery';
import { openSampleGallery } from '../support/sampleDrawings';
import { test } from '../support/test';

test('empty gallery', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Credits: 2' }).waitFor();
  await captureScreen(page, 'gallery-empty');

  await clickButton(page, 'Choose a page shape');
  await captureScreen(page, 'gallery-page-shape');
  await clickButton(page, 'Cancel');

  await importPhoto(page, Buffer.from('not an image'), 'IMG_2041.jpg');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'import-unreadable');
  await clickButton(page, 'OK');

  await forceOutcomes(page, { permissions: 'denied', disk: 'full' });
  await clickButton(page, 'Import photo');
  await captureScreen(page, 'import-denied');
  await clickButton(page, 'Not now');

  await clickButton(page, 'New blank');
  await captureScreen(page, 'gallery-disk-full');

  await page.goto('/no-such-screen');
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'not-found');
});

test('gallery with drawings', async ({ page, servers }) => {
  await openSampleGallery(page, servers);
  await page.getByRole('button', { name: 'Credits: 2' }).waitFor();
  await captureScreen(page, 'gallery');

  await openDrawingMenu(page, 'Our house');
  await clickButton(page, 'Rename');
  await captureScreen(page, 'gallery-rename');
  await clickButton(page, 'Cancel');

  await openDrawingMenu(page, 'Our house');
  await captureScreen(page, 'gallery-menu');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'gallery-delete');
  await clickButton(page, 'Cancel');

  await page.getByRole('button', { name: 'Our house,' }).click();
  await clickButton(page, 'Save or share');
  await page.getByRole('radio', { name: 'Transparent' }).click();
  await captureScreen(page, 'export');

  await forceOutcomes(page, { permissions: 'denied' });
  await clickButton(page, 'Save to Photos');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'export-denied');
});

test('damaged drawing and error screen', async ({ page }) => {
  await openBlankDrawing(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Choose a page shape');
  await clickButton(page, 'Landscape');
  await clickButton(page, 'Back');
  await page.evaluate(() => {
    const { fileStore } = globalThis.scribloopDev;
    const directory = `drawings/${fileStore.listDirectory('drawings')[0]}`;
    const manifestNames = fileStore.listDirectory(directory).filter(name => name.endsWith('.json'));
    manifestNames.forEach(name => fileStore.writeFile(`${directory}/${name}`, '{}'));
  });
  await captureScreen(page, 'gallery-page-shapes');

  await page.reload();
  await page.getByText('Damaged drawing').waitFor();
  await captureScreen(page, 'gallery-damaged');
  await page.getByText('Damaged drawing').click();
  await captureScreen(page, 'gallery-damaged-dialog');
  await clickButton(page, 'Leave it');

  // Credits formats a date while it renders, which now throws. React logs that error.
  await page.evaluate(() => delete Date.prototype.getDay);
  page.removeAllListeners('console');
  await clickButton(page, 'Credits: 2');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error');
});
