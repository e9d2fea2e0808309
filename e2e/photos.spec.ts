import sharp from 'sharp';

import { exportDrawing, getStage, measurePage, readPageColor, readPageColors } from './support/canvas';
import { clickButton, importPhoto } from './support/gallery';
import { expect, test } from './support/test';

/** The corner of the stored pixels that each EXIF orientation shows at the top left. From 5 on, the axes are swapped. */
const STORED_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

function createFlatImage(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Upright, the photo is 96 x 64 and white, with a black square in its top left corner. */
async function createOrientedJpeg(orientation) {
  const square = await createFlatImage(32, 32, 'black').png().toBuffer();
  return (orientation < 5 ? createFlatImage(96, 64, 'white') : createFlatImage(64, 96, 'white'))
    .composite([{ input: square, gravity: STORED_CORNERS[orientation - 1] }])
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

test('imports all eight EXIF orientations upright', async ({ page }) => {
  await page.goto('/');

  for (let orientation = 1; orientation <= 8; orientation += 1) {
    await importPhoto(page, await createOrientedJpeg(orientation));

    expect(await measurePage(page), `orientation ${orientation}`).toMatchObject({ width: 96, height: 64 });
    await expect
      .poll(
        () =>
          readPageColors(page, [
            { x: 16, y: 16 },
            { x: 80, y: 48 },
          ]),
        `orientation ${orientation}`,
      )
      .toEqual(['#000000', '#FFFFFF']);
    await clickButton(page, 'Back');
  }
});

test('shows a rotated, transparent WebP upright and on paper', async ({ page }) => {
  const webp = await createFlatImage(64, 96, '#00000000').withMetadata({ orientation: 6 }).webp().toBuffer();
  await page.goto('/');

  await importPhoto(page, webp, 'clear.webp');

  expect(await measurePage(page)).toMatchObject({ width: 96, height: 64 });
  await expect.poll(() => readPageColor(page, { x: 32, y: 32 })).toBe('#FFFFFF');
});

test('exports an imported panorama at 4096 px and without its location', async ({ page }) => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  await page.goto('/');
  await importPhoto(page, await createFlatImage(8192, 512, 'teal').withExif({ IFD3: location }).jpeg().toBuffer());
  await expect(getStage(page)).toBeVisible();

  const { width, height, exif } = await sharp(await exportDrawing(page)).metadata();
  expect({ width, height, exif }).toEqual({ width: 4096, height: 256, exif: undefined });
});
