import { createInlineBackgroundWork } from '@scribloop/dev/standIns/inlineBackgroundWork';
import { createMemoryFileStore } from '@scribloop/dev/standIns/memoryFileStore';

import { createRectPolygon } from '@/engine/geometry';
import { changeLayers, createEmptyLayers } from '@/engine/layers';
import { getImageSize, renderImage } from '@/engine/raster';
import { decodeImage, drawPolygon, getPixel } from '@/engine/raster/testing';

import { createExportFileName, writeExportFile } from './exportFile';

const PAGE_SIZE = { width: 60, height: 80 };
const DRAWN_POINT = { x: 10, y: 10 };
const EMPTY_POINT = { x: 50, y: 70 };

function createExporter() {
  const services = { backgroundWork: createInlineBackgroundWork(), fileStore: createMemoryFileStore() };
  const strokes = renderImage(PAGE_SIZE, canvas =>
    drawPolygon(canvas, createRectPolygon({ x: 0, y: 0, width: 20, height: 20 }), { color: '#FF0000' }),
  );
  const layers = changeLayers(createEmptyLayers(PAGE_SIZE), { images: { strokes } });

  async function exportImage({ title = 'House', hasPaper = true } = {}) {
    await writeExportFile(services, { layers, title, hasPaper });
    return decodeImage(services.fileStore.readBytes(`exports/${title}.png`));
  }

  return { fileStore: services.fileStore, exportImage };
}

it('exports at the full page size', async () => {
  const image = await createExporter().exportImage();

  expect(getImageSize(image)).toEqual(PAGE_SIZE);
});

it.each([
  { hasPaper: true, expectedEmptyPixel: [255, 255, 255, 255] },
  { hasPaper: false, expectedEmptyPixel: [0, 0, 0, 0] },
])('draws the layers over $expectedEmptyPixel when hasPaper is $hasPaper', async ({ hasPaper, expectedEmptyPixel }) => {
  const image = await createExporter().exportImage({ hasPaper });

  expect(getPixel(image, DRAWN_POINT)).toEqual([255, 0, 0, 255]);
  expect(getPixel(image, EMPTY_POINT)).toEqual(expectedEmptyPixel);
});

it('keeps only the latest export', async () => {
  const { fileStore, exportImage } = createExporter();

  await exportImage({ title: 'First' });
  await exportImage({ title: 'Second' });

  expect(fileStore.listDirectory('exports')).toEqual(['Second.png']);
});

it.each([
  ['Our house', 'Our house.png'],
  ['../../drawings/a', 'drawings a.png'],
  ['50% cat? #1', '50 cat 1.png'],
  ['猫', '猫.png'],
  ['???', 'Drawing.png'],
])('names the export of "%s" "%s"', (title, expectedFileName) => {
  expect(createExportFileName(title)).toBe(expectedFileName);
});
