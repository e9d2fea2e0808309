import { Skia } from '@shopify/react-native-skia';

import { BYTES_PER_PIXEL, createPaint, Pipeline, renderImage } from '@/engine/raster';
import { inlineBackgroundWork } from '@/engine/raster/testing';

import { readLuma } from './readLuma';

const MARGIN = 3;

/** Returns the luma of the picture and its margin, as an array for each row. */
async function readLumaRows(size, draw) {
  const getLumaRow = await Pipeline.run(inlineBackgroundWork, pipeline =>
    readLuma(pipeline, renderImage(size, draw), 1.2, MARGIN),
  );
  return Array.from({ length: size.height + 2 * MARGIN }, (_, rowIndex) => {
    const row = getLumaRow(-MARGIN, rowIndex - MARGIN);
    return Array.from({ length: size.width + 2 * MARGIN }, (_, x) => row[x * BYTES_PER_PIXEL]);
  });
}

it.each([1, 2, 30, 31])('keeps a flat picture of %i rows flat up to the end of its margin', async height => {
  const rows = await readLumaRows({ width: 5, height }, canvas => canvas.drawColor(Skia.Color('#646464')));

  expect(new Set(rows.flat())).toEqual(new Set([100]));
});

it('blurs a line alike within a band and across two', async () => {
  const readLineProfile = async y => {
    const rows = await readLumaRows({ width: 5, height: 60 }, canvas => {
      canvas.drawColor(Skia.Color('white'));
      canvas.drawRect({ x: 0, y, width: 5, height: 1 }, createPaint());
    });
    return rows.slice(y, y + 2 * MARGIN + 1).map(row => row[MARGIN]);
  };

  const expectedProfile = await readLineProfile(10);

  expect(expectedProfile[MARGIN]).toBeLessThan(expectedProfile[0]);
  for (const y of [19, 20, 39, 40]) expect(await readLineProfile(y)).toEqual(expectedProfile);
});
