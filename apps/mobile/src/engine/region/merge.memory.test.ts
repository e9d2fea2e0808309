import { createRect, createRectPolygon } from '@/engine/geometry';
import { BYTES_PER_PIXEL } from '@/engine/raster';
import { inlineBackgroundWork } from '@/engine/raster/testing';
import { trackSkiaMemory } from '@/entities/drawing/testing/skiaMemory';

import { compositeResult } from './composite';
import { mergeResult } from './merge';
import { createMeadowOnBackground, createResultPng, drawPuppy, PAGE_SIZE } from './testing/scene';

/** 450 MB, in images of 4096 x 4096 pixels. */
const MAX_PAGE_IMAGE_COUNT = 450e6 / (4096 * 4096 * BYTES_PER_PIXEL);
const PAGE_BYTE_COUNT = PAGE_SIZE.width * PAGE_SIZE.height * BYTES_PER_PIXEL;
const LAYER_COUNT = 3;

// Reduces the small page by the same factor as a 4096 px one.
jest.mock('./uploadSpace', () => ({
  ...jest.requireActual('./uploadSpace'),
  getUploadScale: () => 3 / 8,
  getUploadSize: ({ width, height }) => ({ width: (width * 3) / 8, height: (height * 3) / 8 }),
}));

it.each([
  ['a generated background', () => createMeadowOnBackground('generated')],
  ['a photo', () => createMeadowOnBackground('photo')],
  ['a hidden photo', () => createMeadowOnBackground('photo', { visibility: { background: false } })],
])('compares and keeps a page-sized lasso on %s within the memory limit', async (_, createPage) => {
  const layers = createPage();
  const resultPng = createResultPng(layers, drawPuppy);
  const lasso = createRectPolygon(createRect(PAGE_SIZE));
  const memory = trackSkiaMemory();

  const composite = await compositeResult(layers, lasso, resultPng, inlineBackgroundWork);
  await mergeResult(layers, composite, inlineBackgroundWork);
  memory.stopTracking();

  expect(LAYER_COUNT + memory.peakByteCount / PAGE_BYTE_COUNT).toBeLessThan(MAX_PAGE_IMAGE_COUNT);
});
