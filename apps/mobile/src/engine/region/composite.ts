import { BlendMode, ClipOp, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { createRect, getBounds, roundRectOutward, type Polygon, type Rect } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import {
  drawImageAt,
  drawImageScaled,
  drawPaper,
  openEncodedImage,
  SKSL_PRELUDE,
  type Pipeline,
} from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import { runLayerPipeline } from './exclusivePipeline';
import { clipToLasso, drawFeatheredMask } from './feather';
import { drawSource, drawUpload } from './sourceLayers';
import { convertRect, getUploadSize } from './uploadSpace';
import { getWorkBounds } from './workBounds';

/**
 * What a result changes on the page: `image`, which is in upload pixels and transparent where the page stays, stretched
 * over the page rect `destination` and clipped to `lasso`.
 */
export type Composite = { image: SkImage; destination: Rect; lasso: Polygon };

/** Spreads a change over its antialiased edge, so that no residue of an erased line remains. */
const CHANGE_SIGMA = 1.5;
/** Covers that blur around the lasso, in upload pixels. */
const CHANGE_MARGIN = 4 * CHANGE_SIGMA;

/**
 * Where the model changed nothing but a few levels, the original pixels stay. They keep the detail that the upload
 * lost, and a leftover tint cannot add up over many rounds.
 */
const COMPOSITE_SKSL = `${SKSL_PRELUDE}
  uniform shader result, change, featheredMask;

  half4 main(float2 position) {
    float weight = smoothstep(3 * LEVEL, 7 * LEVEL, getMaxChannel(unpremul(change.eval(position)).rgb));
    return weight > 0 ? result.eval(position) * weight * featheredMask.eval(position).a : half4(0);
  }
`;

/** Returns `uploadBounds` of the result, on paper, and how much each of those pixels differs from the upload. */
async function compareWithUpload(
  pipeline: Pipeline,
  layers: Layers,
  resultPng: Uint8Array,
  uploadBounds: Rect,
): Promise<{ result: SkImage; change: SkImage }> {
  const encodedResult = pipeline.trackImage(openEncodedImage(resultPng));
  const result = await pipeline.renderRect(uploadBounds, canvas => {
    drawPaper(canvas);
    drawImageScaled(canvas, encodedResult, createRect(getUploadSize(layers.size)));
  });
  pipeline.disposeImage(encodedResult);
  const difference = await pipeline.renderRect(uploadBounds, canvas => {
    drawUpload(canvas, layers);
    drawImageAt(canvas, result, uploadBounds, { blendMode: BlendMode.Difference });
  });
  const change = await pipeline.blurImage(difference, CHANGE_SIGMA);
  pipeline.disposeImage(difference);
  return { result, change };
}

/** Blends a result of the model into the page inside `lasso`. The caller disposes the image of the composite. */
export function compositeResult(
  layers: Layers,
  lasso: Polygon,
  resultPng: Uint8Array,
  backgroundWork: BackgroundWork,
  signal?: AbortSignal,
): Promise<Composite> {
  const renderComposite = async (pipeline: Pipeline): Promise<Composite> => {
    const uploadSize = getUploadSize(layers.size);
    const bounds = getWorkBounds(getBounds(lasso), layers.size, CHANGE_MARGIN);
    const uploadBounds = roundRectOutward(convertRect(bounds, layers.size, uploadSize));
    const { result, change } = await compareWithUpload(pipeline, layers, resultPng, uploadBounds);
    const featheredMask = await pipeline.renderRect(uploadBounds, canvas => {
      canvas.scale(uploadSize.width / layers.size.width, uploadSize.height / layers.size.height);
      drawFeatheredMask(canvas, lasso);
    });
    const inputs = [result, change, featheredMask];
    const image = await pipeline.renderShader(uploadBounds, { source: COMPOSITE_SKSL, inputs });
    const destination = convertRect(uploadBounds, uploadSize, layers.size);
    return { image: pipeline.detachImage(image), destination, lasso };
  };
  return runLayerPipeline(layers, backgroundWork, renderComposite, signal);
}

/** Draws the page as the model saw it, with `composite` in place if there is one, in page coordinates. */
export function drawComposite(canvas: SkCanvas, layers: Layers, composite: Composite | null): void {
  canvas.save();
  canvas.clipRect(createRect(layers.size), ClipOp.Intersect, true);
  drawSource(canvas, layers);
  if (composite !== null) {
    clipToLasso(canvas, composite.lasso);
    drawImageScaled(canvas, composite.image, composite.destination);
  }
  canvas.restore();
}
