import { BlendMode, type SkImage } from '@shopify/react-native-skia';

import { drawImageAt, getImageSize, type Pipeline } from '@/engine/raster';

/**
 * Blending an image with shifted copies of itself dilates or erodes it, many times faster than Skia's morphology
 * filters do on a CPU. These shifts dilate over 4 pixels, then erode over the mirrored 4 and 1 more on each side.
 */
const PASSES = [
  { blendMode: BlendMode.Lighten, shift: 1 },
  { blendMode: BlendMode.Lighten, shift: -2 },
  { blendMode: BlendMode.Darken, shift: 1 },
  { blendMode: BlendMode.Darken, shift: -2 },
  { blendMode: BlendMode.Darken, shift: 2 },
];

/**
 * Returns the morphological closing of an opaque image: dark features narrower than 4 pixels take the color around
 * them. Wider dark areas grow by 1 pixel, so that an enlarged result is not brighter than the original along them.
 */
export function closeImage(pipeline: Pipeline, image: SkImage): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    let result = image;
    for (const { blendMode, shift } of PASSES) {
      for (const offset of [
        { x: shift, y: 0 },
        { x: 0, y: shift },
      ]) {
        const source = result;
        result = await stage.renderImage(getImageSize(image), canvas => {
          drawImageAt(canvas, source, { x: 0, y: 0 });
          drawImageAt(canvas, source, offset, { blendMode });
        });
        if (source !== image) stage.disposeImage(source);
      }
    }
    return result;
  });
}
