import { BlendMode, ClipOp, TileMode, type SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import { drawImageAt, drawShader, getImageSize, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { drawClippedToCells, findCells } from '../cells';

/** Averages out paper grain, which would otherwise split a wash into many regions. */
const SMOOTHING_SIGMA = 2.2;
/** A gradient compares the pixels at this distance on either side. */
const GRADIENT_RADIUS = 2;
/** The magnitude of the weakest edge, in levels. */
const MIN_GRADIENT = 12;
/** An edge is several pixels wide after smoothing, so it meets this condition along at least one axis. */
const GRADIENT_QUERY = {
  cellSide: 8,
  sampleSpacing: 4,
  condition: `getMaxChannel(color.rgb) > ${MIN_GRADIENT / 4} * LEVEL`,
};

/** Non-maximum suppression: only the steepest pixel across an edge is kept, however soft the edge is. */
const EDGE_SKSL = `${SKSL_PRELUDE}
  uniform shader horizontalGradient, verticalGradient;

  float getHorizontal(float2 position) { return getMaxChannel(horizontalGradient.eval(position).rgb); }
  float getVertical(float2 position) { return getMaxChannel(verticalGradient.eval(position).rgb); }

  half4 suppressNonMaximum(float2 position, float2 gradient) {
    float2 neighbors = gradient.x > gradient.y
      ? float2(getHorizontal(position - float2(1, 0)), getHorizontal(position + float2(1, 0)))
      : float2(getVertical(position - float2(0, 1)), getVertical(position + float2(0, 1)));
    return half4(step(max(neighbors.x, neighbors.y), max(gradient.x, gradient.y)));
  }

  half4 main(float2 position) {
    float2 gradient = float2(getHorizontal(position), getVertical(position));
    return length(gradient) >= ${MIN_GRADIENT} * LEVEL ? suppressNonMaximum(position, gradient) : half4(0);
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

/** Returns a mask that is white along the borders between the areas of the opaque image `colors`, which it disposes. */
export function findColorEdges(pipeline: Pipeline, colors: SkImage): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const size = getImageSize(colors);
    const smoothed = await stage.blurImage(colors, SMOOTHING_SIGMA, TileMode.Clamp);
    pipeline.disposeImage(colors);
    const horizontal = await renderGradient(stage, smoothed, { x: GRADIENT_RADIUS, y: 0 });
    const vertical = await renderGradient(stage, smoothed, { x: 0, y: GRADIENT_RADIUS });
    stage.disposeImage(smoothed);
    const horizontalCells = await findCells(stage, horizontal, size, GRADIENT_QUERY);
    const verticalCells = await findCells(stage, vertical, size, GRADIENT_QUERY);
    return stage.renderImage(size, canvas =>
      drawClippedToCells(canvas, horizontalCells + verticalCells, () =>
        drawShader(canvas, size, { source: EDGE_SKSL, inputs: [horizontal, vertical] }),
      ),
    );
  });
}
