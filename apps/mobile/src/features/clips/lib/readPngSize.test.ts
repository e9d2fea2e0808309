import { drawPaper, renderImage } from '@/engine/raster';

import { readPngSize } from './readPngSize';

it('reads the size of an encoded image', () => {
  const size = { width: 300, height: 7 };

  expect(readPngSize(renderImage(size, drawPaper).encodeToBytes())).toEqual(size);
});
