import { createInlineBackgroundWork } from '@scribloop/dev/standIns/inlineBackgroundWork';
import sharp from 'sharp';

import { readPixels } from '@/engine/raster';
import { getPixel } from '@/engine/raster/testing';

import { decodePhoto } from './decodePhoto';

const backgroundWork = createInlineBackgroundWork();

function createFlatImage(background) {
  return sharp({ create: { width: 4, height: 4, channels: 4, background } });
}

async function decodeAsPng(image) {
  return decodePhoto(new Uint8Array(await image.png().toBuffer()), backgroundWork);
}

it.each([
  { width: 2051, height: 3 },
  { width: 3, height: 4096 },
  { width: 1, height: 1 },
])('keeps every pixel of a $width x $height sRGB image', async ({ width, height }) => {
  const pixels = Buffer.from(
    Array.from({ length: width * height * 4 }, (_, index) => (index % 4 === 3 ? 255 : (index * 37) % 251)),
  );

  const image = await decodeAsPng(sharp(pixels, { raw: { width, height, channels: 4 } }));

  expect(pixels.equals(readPixels(image))).toBe(true);
});

it('converts Display P3 to sRGB', async () => {
  const image = await decodeAsPng(createFlatImage('#FF0000').withIccProfile('p3'));

  expect(getPixel(image, { x: 0, y: 0 })).toEqual([255, 0, 0, 255]);
});

it('decodes 16-bit channels', async () => {
  const image = await decodeAsPng(createFlatImage('#204060').toColourspace('rgb16'));

  expect(getPixel(image, { x: 0, y: 0 })).toEqual([0x20, 0x40, 0x60, 255]);
});

it('keeps transparency', async () => {
  const image = await decodeAsPng(createFlatImage('#00000000'));

  expect(getPixel(image, { x: 0, y: 0 })).toEqual([0, 0, 0, 0]);
});

it('drops the location', async () => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const image = await decodeAsPng(createFlatImage('#FF0000').withExif({ IFD3: location }));

  const metadata = await sharp(Buffer.from(await backgroundWork.encodePng(image))).metadata();

  expect(metadata.exif).toBeUndefined();
});
