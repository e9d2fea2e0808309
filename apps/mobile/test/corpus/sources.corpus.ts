import { drawFill, RegionFinder } from '@/engine/fill';
import { loadLineArt } from '@/engine/fill/testing/loadLineArt';
import { limitSize } from '@/engine/geometry';
import { getImageSize, renderImage } from '@/engine/raster';
import { getAlpha, inlineBackgroundWork } from '@/engine/raster/testing';
import { MAX_PAGE_SIDE } from '@/entities/drawing/config/limits';
import { decodePhoto } from '@/features/photoImport/lib/decodePhoto';

import { readSourceRows } from './readSourceRows';

function parseNumbers(expectation, pattern) {
  const match = expectation.match(pattern);
  if (match === null) {
    throw new Error(`Expected the row to match ${pattern}, got "${expectation}"`);
  }
  return match.slice(1).map(Number);
}

async function doesFillReach(strokes, start, target, gapTolerance) {
  const size = getImageSize(strokes);
  const region = await new RegionFinder(size).findRegion(strokes, start, gapTolerance);
  return (
    region !== null &&
    getAlpha(
      renderImage(size, canvas => drawFill(canvas, region, 'black')),
      target,
    ) > 0
  );
}

/** HEIC and AVIF files are ISO base media files, for which only a phone has a decoder. */
function isBaseMediaFile(bytes) {
  return Buffer.from(bytes.subarray(4, 8)).toString('latin1') === 'ftyp';
}

describe('line-art', () => {
  for (const { fileName, bytes, expectation } of readSourceRows('line-art')) {
    const defineTest = /Gap pair: none/i.test(expectation) ? it.skip : it;

    defineTest(`${fileName}: a fill crosses the gap at tolerance 0 and not at 4`, async () => {
      const [startX, startY, targetX, targetY] = parseNumbers(
        expectation,
        /Gap pair: \((\d+), (\d+)\) and \((\d+), (\d+)\)/,
      );
      const [start, target] = [
        { x: startX, y: startY },
        { x: targetX, y: targetY },
      ];
      const strokes = loadLineArt(bytes);

      expect(await doesFillReach(strokes, start, target, 0)).toBe(true);
      expect(await doesFillReach(strokes, start, target, 4)).toBe(false);
    });
  }
});

// A phone passes each file through the system's codecs first. Here Skia's own codecs stand in for them.
describe('import', () => {
  for (const { fileName, bytes, expectation } of readSourceRows('import')) {
    const defineTest = isBaseMediaFile(bytes) ? it.skip : it;

    defineTest(`${fileName}: has its upright size`, async () => {
      const [width, height] = parseNumbers(expectation, /^(\d+)\s*[×x]\s*(\d+)/);

      const image = await decodePhoto(bytes, inlineBackgroundWork);

      expect(limitSize(getImageSize(image), MAX_PAGE_SIDE)).toEqual(limitSize({ width, height }, MAX_PAGE_SIDE));
      image.dispose();
    });
  }
});
