import { ClipOp } from '@shopify/react-native-skia';

import { getBounds, roundRectOutward, type Polygon } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import { BYTES_PER_PIXEL, createPolygonPath, drawPaper, readPixels, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { drawUpload, runLayerPipeline } from './sourceLayers';
import { convertRect, getUploadScale, getUploadSize } from './uploadSpace';
import { getWorkBounds } from './workBounds';

const PAPER_PIXEL = 0xffffffff;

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
    const { buffer, byteOffset, length } = readPixels(image);
    return new Uint32Array(buffer, byteOffset, length / BYTES_PER_PIXEL).every(pixel => pixel === PAPER_PIXEL);
  });
}
