import fc from 'fast-check';

import { getBounds, inflateRect } from '@/engine/geometry';
import { readPixels, renderImage } from '@/engine/raster';
import { drawPolygon } from '@/engine/raster/testing';

import { MAX_GAP_TOLERANCE } from './constants';
import { drawFill } from './drawFill';
import { RegionFinder } from './RegionFinder';
import { findReferenceRegion } from './testing/referenceFill';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };

/** Widths around the word size; heights that span up to three lazily computed bands. */
const sizeArbitrary = fc.record({
  width: fc.oneof(fc.constantFrom(1, 31, 32, 33, 64), fc.integer({ min: 2, max: 110 })),
  height: fc.oneof(fc.constantFrom(64, 65, 130), fc.integer({ min: 1, max: 140 })),
});

const sceneArbitrary = fc.noBias(
  sizeArbitrary.chain(size => {
    const point = fc.record({ x: fc.nat(size.width - 1), y: fc.nat(size.height - 1) });
    const outline = fc.record({
      polygon: fc.array(point, { minLength: 2, maxLength: 5 }),
      strokeWidth: fc.constantFrom(1, 2.5, 6),
      color: fc.constantFrom('#000000', '#2040FF80', '#00000020'),
    });
    return fc.record({
      size: fc.constant(size),
      outlines: fc.array(outline, { minLength: 1, maxLength: 4 }),
      point,
      gapTolerance: fc.nat(MAX_GAP_TOLERANCE),
    });
  }),
);

function renderOutlines(outlines, size) {
  return renderImage(size, canvas => outlines.forEach(({ polygon, ...style }) => drawPolygon(canvas, polygon, style)));
}

function getAlphas(image) {
  return [...readPixels(image)].filter((_, offset) => offset % 4 === 3);
}

async function findMismatches(finder, strokes, { size, point, gapTolerance }) {
  const region = await finder.findRegion(strokes, point, gapTolerance);
  const alphas = getAlphas(renderImage(size, canvas => region && drawFill(canvas, region, 'red')));
  const expected = findReferenceRegion(getAlphas(strokes), size, point, gapTolerance);
  return expected.flatMap((isFilled, index) => (alphas[index] === (isFilled ? 255 : 0) ? [] : [index]));
}

it('equals the per-pixel reference at any page width', async () => {
  const property = fc.asyncProperty(sceneArbitrary, async scene => {
    const strokes = renderOutlines(scene.outlines, scene.size);

    expect(await findMismatches(new RegionFinder(scene.size), strokes, scene)).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('equals the reference after an edit invalidates some cached rows', async () => {
  const property = fc.asyncProperty(sceneArbitrary, fc.boolean(), async (scene, isOutlineErased) => {
    const [editedOutline, ...otherOutlines] = scene.outlines;
    const versions = [renderOutlines(otherOutlines, scene.size), renderOutlines(scene.outlines, scene.size)];
    const [before, after] = isOutlineErased ? versions.reverse() : versions;
    const finder = new RegionFinder(scene.size);
    await finder.findRegion(before, scene.point, scene.gapTolerance);

    finder.invalidate(inflateRect(getBounds(editedOutline.polygon), editedOutline.strokeWidth));

    expect(await findMismatches(finder, after, scene)).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
