import { BlendMode, ClipOp, TileMode, type SkImage } from '@shopify/react-native-skia';

import type { Point, Size } from '@/engine/geometry';
import { drawImageAt, getImageSize, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

/** Averages out paper grain, which would otherwise split a wash into many regions. */
const SMOOTHING_SIGMA = 2.2;
/** A gradient compares the pixels at this distance on either side. */
const GRADIENT_RADIUS = 2;

/** Non-maximum suppression: only the steepest pixel across an edge is kept, however soft the edge is. */
const EDGE_SKSL = `${SKSL_PRELUDE}
  uniform shader horizontalGradient, verticalGradient;

  const float MIN_GRADIENT = 12 * LEVEL;

  float getHorizontal(float2 position) { return getMaxChannel(horizontalGradient.eval(position).rgb); }
  float getVertical(float2 position) { return getMaxChannel(verticalGradient.eval(position).rgb); }

  half4 main(float2 position) {
    float2 gradient = float2(getHorizontal(position), getVertical(position));
    float isEdge = 0;
    if (length(gradient) >= MIN_GRADIENT) {
      float2 neighbors = gradient.x > gradient.y
        ? float2(getHorizontal(position - float2(1, 0)), getHorizontal(position + float2(1, 0)))
        : float2(getVertical(position - float2(0, 1)), getVertical(position + float2(0, 1)));
      isEdge = step(max(neighbors.x, neighbors.y), max(gradient.x, gradient.y));
    }
    return half4(isEdge);
  }
`;

/** Returns the absolute difference between the pixels at `offset` and `-offset`, and 0 where either is missing. */
function renderGradient(pipeline: Pipeline, image: SkImage, offset: Point): Promise<SkImage> {
  const { width, height } = getImageSize(image);
  return pipeline.renderImage({ width, height }, canvas => {
    canvas.clipRect({ ...offset, width: width - 2 * offset.x, height: height - 2 * offset.y }, ClipOp.Intersect, false);
    drawImageAt(canvas, image, offset);
    drawImageAt(canvas, image, { x: -offset.x, y: -offset.y }, { blendMode: BlendMode.Difference });
  });
}

/** Returns a mask of `size` that is opaque along the borders between the areas of the opaque image `colors`. */
export function findColorEdges(pipeline: Pipeline, colors: SkImage, size: Size): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const resized = await stage.resizeImage(colors, size);
    const smoothed = await stage.blurImage(resized, SMOOTHING_SIGMA, TileMode.Clamp);
    const inputs = [
      await renderGradient(stage, smoothed, { x: GRADIENT_RADIUS, y: 0 }),
      await renderGradient(stage, smoothed, { x: 0, y: GRADIENT_RADIUS }),
    ];
    return stage.renderShader(size, { source: EDGE_SKSL, inputs });
  });
}
