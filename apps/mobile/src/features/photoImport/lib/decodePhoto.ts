import { FilterMode, TileMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { createRect, type Rect } from '@/engine/geometry';
import {
  createPaint,
  drawImageAt,
  getImageSize,
  openEncodedImage,
  recordPicture,
  renderImageAsync,
  withDisposables,
  withDisposablesAsync,
} from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

/** Skia rasterizes a picture shader at reduced resolution above 2048 x 2048 pixels. */
const TILE_SIDE = 2048;

/**
 * A phone's raster surface has no color space, so drawing an image on it ignores the image's color profile and a
 * Display P3 photo turns dull. A picture shader is rasterized in sRGB, which applies the profile.
 */
function drawTileInSrgb(canvas: SkCanvas, image: SkImage, tile: Rect): void {
  withDisposables(track => {
    const picture = track(recordPicture(tile, recording => drawImageAt(recording, image, { x: -tile.x, y: -tile.y })));
    const shader = track(picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest));
    canvas.save();
    canvas.translate(tile.x, tile.y);
    canvas.drawRect(createRect(tile), track(createPaint({ shader })));
    canvas.restore();
  });
}

/** Decodes an image file to sRGB pixels off the JavaScript thread. No metadata survives. The caller disposes the result. */
export function decodePhoto(bytes: Uint8Array, backgroundWork: BackgroundWork): Promise<SkImage> {
  return withDisposablesAsync(track => {
    const encodedImage = track(openEncodedImage(bytes));
    const { width, height } = getImageSize(encodedImage);
    return renderImageAsync(backgroundWork, { width, height }, canvas => {
      for (let y = 0; y < height; y += TILE_SIDE) {
        for (let x = 0; x < width; x += TILE_SIDE) {
          drawTileInSrgb(canvas, encodedImage, {
            x,
            y,
            width: Math.min(TILE_SIDE, width - x),
            height: Math.min(TILE_SIDE, height - y),
          });
        }
      }
    });
  });
}
