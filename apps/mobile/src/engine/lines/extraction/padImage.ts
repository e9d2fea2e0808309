import { BlendMode, ClipOp, FilterMode, MipmapMode, TileMode, type SkImage } from '@shopify/react-native-skia';

import { createRect, inflateRect } from '@/engine/geometry';
import { copyPixels, createPaint, getImageSize, withDisposables, type Pipeline } from '@/engine/raster';

/** Repeats the edge pixels of `image` for `padding` whole pixels on each side. */
export function padImage(pipeline: Pipeline, image: SkImage, padding: number): Promise<SkImage> {
  const imageRect = createRect(getImageSize(image));
  return pipeline.renderRect(inflateRect(imageRect, padding), canvas =>
    withDisposables(track => {
      const shader = track(
        image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
      );
      copyPixels(canvas, image);
      canvas.clipRect(imageRect, ClipOp.Difference, false);
      canvas.drawPaint(track(createPaint({ shader, blendMode: BlendMode.Src })));
    }),
  );
}
