import { Skia } from '@shopify/react-native-skia';

import type { Polygon } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import { createPaint, createPolygonPath, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { runLayerPipeline } from './exclusivePipeline';
import { measureStyle, type StyleHints } from './measureStyle';
import { drawUpload } from './sourceLayers';
import { getUploadSize } from './uploadSpace';

/** The PNGs have the same size. The mask is white where the model may draw and black elsewhere. */
export type Upload = StyleHints & { imagePng: Uint8Array; maskPng: Uint8Array };

export function prepareUpload(layers: Layers, lasso: Polygon, backgroundWork: BackgroundWork): Promise<Upload> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const size = getUploadSize(layers.size);
    const image = await pipeline.renderImage(size, canvas => drawUpload(canvas, layers));
    const styleHints = await measureStyle(pipeline, layers, image, lasso);
    const imagePng = await backgroundWork.encodePng(image);
    pipeline.disposeImage(image);
    const mask = await pipeline.renderImage(size, canvas =>
      withDisposables(track => {
        const paint = track(createPaint({ color: 'white' }));
        paint.setAntiAlias(false);
        canvas.clear(Skia.Color('black'));
        canvas.scale(size.width / layers.size.width, size.height / layers.size.height);
        canvas.drawPath(track(createPolygonPath(lasso)), paint);
      }),
    );
    return { ...styleHints, imagePng, maskPng: await backgroundWork.encodePng(mask) };
  });
}
