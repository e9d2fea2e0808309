import { ClipOp } from '@shopify/react-native-skia';

import {
  clampValue,
  createRect,
  getBounds,
  getRectCenter,
  type Polygon,
  type Rect,
  type Size,
} from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import { createPolygonPath, drawImageScaled, openEncodedImage, withDisposables } from '@/engine/raster';
import { drawComposite, runLayerPipeline } from '@/engine/region';
import type { BackgroundWork } from '@/shared/services';

const THUMBNAIL_SIZE = { width: 256, height: 256 };
/** The side of the cropped square relative to the lasso's long side. */
const CROP_SCALE = 1.1;

/** Returns the square around `lasso` that lies inside the page. */
function getCropRect(lasso: Polygon, pageSize: Size): Rect {
  const bounds = getBounds(lasso);
  const center = getRectCenter(bounds);
  const side = Math.min(CROP_SCALE * Math.max(bounds.width, bounds.height), pageSize.width, pageSize.height);
  return {
    x: clampValue(center.x - side / 2, 0, pageSize.width - side),
    y: clampValue(center.y - side / 2, 0, pageSize.height - side),
    width: side,
    height: side,
  };
}

/** Returns a data URI of the circled part with `resultPng` in it. The feather is invisible at this size. */
export function renderThumbnail(
  layers: Layers,
  lasso: Polygon,
  resultPng: Uint8Array,
  backgroundWork: BackgroundWork,
): Promise<string> {
  return runLayerPipeline(layers, backgroundWork, async pipeline => {
    const result = pipeline.trackImage(openEncodedImage(resultPng));
    const cropRect = getCropRect(lasso, layers.size);
    const scale = THUMBNAIL_SIZE.width / cropRect.width;
    const thumbnail = await pipeline.renderImage(THUMBNAIL_SIZE, canvas => {
      canvas.scale(scale, scale);
      canvas.translate(-cropRect.x, -cropRect.y);
      drawComposite(canvas, layers, null);
      withDisposables(track => canvas.clipPath(track(createPolygonPath(lasso)), ClipOp.Intersect, true));
      drawImageScaled(canvas, result, createRect(layers.size));
    });
    return `data:image/png;base64,${thumbnail.encodeToBase64()}`;
  });
}
