import { createRect, createRectPolygon, scaleSize } from '@/engine/geometry';
import { BYTES_PER_PIXEL, renderImage } from '@/engine/raster';
import { inlineBackgroundWork } from '@/engine/raster/testing';
import { trackSkiaMemory } from '@/entities/drawing/testing/skiaMemory';

import { copyClip, mergeClip } from './clip';
import { loadClipPreview } from './clipImage';
import { compositeResult } from './composite';
import { mergeResult } from './merge';
import { createLayers, createResultPng, drawPuppy } from './testing/scene';
import { prepareUpload } from './upload';

/** Pages and size limits are reduced by this factor, and byte counts are scaled back. */
const REDUCTION_FACTOR = 16;
const LAYER_COUNT = 3;
const SPARE_BYTES = 3e6;
const UPLOAD_IMAGE_BYTES = 1536 * 1536 * BYTES_PER_PIXEL;

jest.mock('./sizeLimits', () => {
  const { MAX_UPLOAD_SIDE, MAX_PREVIEW_PIXEL_COUNT, SEPARATION_MARGIN } = jest.requireActual('./sizeLimits');
  return {
    MAX_UPLOAD_SIDE: MAX_UPLOAD_SIDE / REDUCTION_FACTOR,
    MAX_PREVIEW_PIXEL_COUNT: MAX_PREVIEW_PIXEL_COUNT / REDUCTION_FACTOR ** 2,
    SEPARATION_MARGIN: SEPARATION_MARGIN / REDUCTION_FACTOR,
  };
});
jest.mock('../lines/sizeLimits', () => ({
  MAX_FLOOD_SIDE: jest.requireActual('../lines/sizeLimits').MAX_FLOOD_SIDE / REDUCTION_FACTOR,
}));

const BACKGROUNDS = {
  'a photo': { backgroundKind: 'photo' },
  'a hidden photo': { backgroundKind: 'photo', visibility: { background: false } },
  'a generated picture': { backgroundKind: 'generated' },
};

const OPERATIONS = {
  Copy: ({ layers, lasso }) => copyClip(layers, lasso, inlineBackgroundWork),
  Send: ({ layers, lasso }) => prepareUpload(layers, lasso, inlineBackgroundWork),
  'Remove paper and Paste': async ({ layers, area, clipPng }) => {
    const previous = await loadClipPreview({ png: clipPng, paperRemoved: false }, inlineBackgroundWork);
    const preview = await loadClipPreview({ png: clipPng, paperRemoved: true }, inlineBackgroundWork);
    previous.image.dispose();
    await mergeClip(layers, preview, area, inlineBackgroundWork);
  },
  'a version change and Keep': async ({ layers, lasso, resultPng }) => {
    const loadComposite = () => compositeResult(layers, lasso, resultPng, inlineBackgroundWork);
    const [previous, composite] = await Promise.all([loadComposite(), loadComposite()]);
    previous.image.dispose();
    await mergeResult(layers, composite, inlineBackgroundWork);
  },
};

async function createScene(pageSize, background, sideFraction) {
  const size = scaleSize(pageSize, 1 / REDUCTION_FACTOR);
  const renderLayer = () => renderImage(size, drawPuppy);
  const images = { background: renderLayer(), fill: renderLayer(), strokes: renderLayer() };
  const layers = createLayers({ images, ...background }, size);
  const area = createRect(scaleSize(size, sideFraction));
  const lasso = createRectPolygon(area);
  const clipPng = (await copyClip(layers, lasso, inlineBackgroundWork)).encodeToBytes();
  return { layers, area, lasso, clipPng, resultPng: createResultPng(layers, drawPuppy) };
}

/** Returns the most that `runOperation` holds beside the layers, in bytes at the real page size. */
async function measurePeakByteCount(runOperation, scene) {
  const memory = trackSkiaMemory();
  await runOperation(scene).finally(memory.stopTracking);
  return memory.peakByteCount * REDUCTION_FACTOR ** 2;
}

describe.each([
  { width: 1152, height: 1536, maxByteCount: 100e6 },
  { width: 1536, height: 2048, maxByteCount: 100e6 },
  { width: 4096, height: 4096, maxByteCount: 450e6 },
])('a $width x $height page', ({ maxByteCount, ...pageSize }) => {
  const layerByteCount = pageSize.width * pageSize.height * BYTES_PER_PIXEL;

  describe.each(Object.entries(BACKGROUNDS))('with %s', (_, background) => {
    it.each(Object.entries(OPERATIONS))('stays within its limit through %s on the whole page', async (_, operation) => {
      const byteCount = await measurePeakByteCount(operation, await createScene(pageSize, background, 1));

      expect(LAYER_COUNT * layerByteCount + byteCount).toBeLessThan(maxByteCount - SPARE_BYTES);
    });

    it.each(Object.entries(OPERATIONS))(
      'leaves room for the undo cache in %s on a quarter of it',
      async (_, operation) => {
        const byteCount = await measurePeakByteCount(operation, await createScene(pageSize, background, 1 / 2));

        expect(byteCount).toBeLessThanOrEqual(3 * layerByteCount + UPLOAD_IMAGE_BYTES);
      },
    );
  });
});

it("previews the largest clip in what applying a paste to every layer leaves on a tablet's page", async () => {
  const { clipPng } = await createScene({ width: 4096, height: 4096 }, {}, 1);
  const applyByteCount = (2 * LAYER_COUNT + 1) * 1536 * 2048 * BYTES_PER_PIXEL;
  const memory = trackSkiaMemory();

  await loadClipPreview({ png: clipPng, paperRemoved: true }, inlineBackgroundWork).finally(memory.stopTracking);

  expect(applyByteCount + memory.byteCount * REDUCTION_FACTOR ** 2).toBeLessThan(100e6 - SPARE_BYTES);
});
