import sharp from 'sharp';

import { readColor } from '../raster/color';
import { readRaster } from '../raster/raster';
import { drawPicture } from './drawPicture';

const SIZE = { width: 150, height: 200 };

it('draws a named thing inside its box, scaled from the page to the picture', async () => {
  const prompt = 'Draw on a page of 600x800 px\n- red heart inside box (360,80,200,200)\nStyle: watercolor';

  const picture = await readRaster(sharp(await drawPicture(prompt, SIZE, 0)));

  const [red, green, blue] = readColor(picture, 45 * SIZE.width + 115);
  expect(red - Math.max(green, blue)).toBeGreaterThan(60);
});

it('draws a different picture in each style', async () => {
  const styleNames = ['simple', 'pencil', 'watercolor', 'crayon', 'manga'];

  const pngs = await Promise.all(styleNames.map(name => drawPicture(`Draw "a lighthouse"\nStyle: ${name}`, SIZE, 0)));

  expect(new Set(pngs.map(png => png.toString('base64'))).size).toBe(styleNames.length);
});
