import { BlendMode, ClipOp, FilterMode, MipmapMode, TileMode, type SkImage } from '@shopify/react-native-skia';

import { createRect, inflateRect } from '@/engine/geometry';
import { createPaint, drawImageAt, getImageSize, readPixels, withDisposables, type Pipeline } from '@/engine/raster';

import { forEachRowInBatches } from './batching';

/** Returns the luma of row `y` from column `left` on. */
export type GetLumaRow = (left: number, y: number) => Uint8Array;

/** Reads the luma of the opaque `picture`, blurred by `sigma`. Its edge pixels repeat for `margin` pixels around it. */
export async function readLuma(
  pipeline: Pipeline,
  picture: SkImage,
  sigma: number,
  margin: number,
): Promise<GetLumaRow> {
  const pictureRect = createRect(getImageSize(picture));
  const bounds = inflateRect(pictureRect, Math.ceil(margin + 3 * sigma));
  const padded = await pipeline.renderRect(bounds, canvas =>
    withDisposables(track => {
      const shader = track(
        picture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
      );
      drawImageAt(canvas, picture, pictureRect, { blendMode: BlendMode.Src });
      canvas.clipRect(pictureRect, ClipOp.Difference, false);
      canvas.drawPaint(track(createPaint({ shader, blendMode: BlendMode.Src })));
    }),
  );
  const pixels = new Int32Array(readPixels(await pipeline.blurImage(padded, sigma)).buffer);

  const luma = new Uint8Array(pixels.length);
  await forEachRowInBatches(bounds, y => {
    const { width } = bounds;
    const input = pixels.subarray(y * width);
    const output = luma.subarray(y * width);
    for (let x = 0; x < width; x++) {
      const pixel = input[x]!;
      // Red, the low byte, weighs more than in video luma, so that warm objects stand out from dark ones.
      output[x] = ((pixel & 255) * 90 + ((pixel >> 8) & 255) * 115 + ((pixel >> 16) & 255) * 51) >> 8;
    }
  });
  return (left, y) => luma.subarray((y - bounds.y) * bounds.width + left - bounds.x);
}
