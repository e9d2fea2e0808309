import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { getBounds, roundRectOutward, type Polygon } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import {
  BYTES_PER_PIXEL,
  createPolygonPath,
  drawPaper,
  getImageSize,
  readPixels,
  withDisposables,
} from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';
import type { BackgroundWork } from '@/shared/services';

import { runLayerPipeline } from './exclusivePipeline';
import { drawUpload } from './sourceLayers';
import { convertRect, getUploadScale, getUploadSize } from './uploadSpace';
import { getWorkBounds } from './workBounds';

const PAPER_PIXEL = 0xffffffff;
const BAND_HEIGHT = 64;

async function isImageBlank(image: SkImage): Promise<boolean> {
  const slicer = new TimeSlicer();
  const { width, height } = getImageSize(image);
  for (let y = 0; y < height; y += BAND_HEIGHT) {
    const band = readPixels(image, { x: 0, y, width, height: Math.min(BAND_HEIGHT, height - y) });
    const pixels = new Uint32Array(band.buffer, band.byteOffset, band.length / BYTES_PER_PIXEL);
    if (pixels.some(pixel => pixel !== PAPER_PIXEL)) return false;
    await slicer.yieldIfExpired();
  }
  return true;
}

/** Whether the upload would have only paper inside `lasso`. */
export function isLassoBlank(layers: Layers, lasso: Polygon, backgroundWork: BackgroundWork): Promise<boolean> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const scale = getUploadScale(layers.size);
    const uploadLasso = lasso.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
    const pageBounds = getWorkBounds(getBounds(lasso), layers.size, 0);
    const uploadBounds = roundRectOutward(convertRect(pageBounds, layers.size, getUploadSize(layers.size)));
    const image = await pipeline.renderRect(uploadBounds, canvas => {
      drawPaper(canvas);
      withDisposables(track => canvas.clipPath(track(createPolygonPath(uploadLasso)), ClipOp.Intersect, false));
      drawUpload(canvas, layers);
    });
    return isImageBlank(image);
  });
}
