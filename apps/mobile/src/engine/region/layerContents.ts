import type { SkImage } from '@shopify/react-native-skia';

import { createRect, type Rect } from '@/engine/geometry';
import type { Layers, RasterLayerKind } from '@/engine/layers';
import { findCells, separateLines, type ProceduralImage } from '@/engine/lines';
import { copyPixels, getImageSize, type ImagePatch, type Pipeline } from '@/engine/raster';

import { getBackgroundKind } from './sourceLayers';
import { getUploadScale } from './uploadSpace';
import { getRelativeRect } from './workBounds';

export type LayerOutputs<Output> = Partial<Record<RasterLayerKind, Output>>;

type LayerTarget<Output> = {
  /** The page rect that the images from `renderLayer` cover. */
  renderedRect: Rect;
  /** Returns the layer `kind` with `content`, which is in the pixels of the separated patch, in some area. */
  renderLayer(kind: RasterLayerKind, content: ProceduralImage): Promise<SkImage>;
  /** Receives each image from `renderLayer` as soon as no other layer needs it, and may dispose it. */
  createOutput(image: SkImage): Promise<Output>;
};

/** The fill keeps its own alpha, so that what the user colored stays when they erase the background. */
const RECOLORED_FILL_SKSL = `
  uniform shader fill, colors;

  half4 getPixel(float2 position) {
    half4 color = colors.eval(position);
    return (color + 1 - color.a) * fill.eval(position).a;
  }
`;

async function renderRecoloredFill(
  pipeline: Pipeline,
  fill: SkImage,
  colors: SkImage,
  bounds: Rect,
  { renderedRect, renderLayer }: LayerTarget<unknown>,
): Promise<SkImage> {
  const fillRect = getRelativeRect(createRect(getImageSize(fill)), bounds);
  const croppedFill = await pipeline.renderImage(bounds, canvas => copyPixels(canvas, fill, fillRect));
  const cells = await findCells(pipeline, croppedFill, bounds, { cellSide: 16, condition: 'color.a > 0' });
  pipeline.disposeImage(croppedFill);
  return renderLayer('fill', {
    cells,
    inside: {
      source: RECOLORED_FILL_SKSL,
      inputs: [
        [fill, fillRect],
        [colors, getRelativeRect(renderedRect, bounds)],
      ],
    },
    outside: null,
  });
}

/** Assigns the lines and colors of an opaque patch to layers, such that they restack to it. Disposes its image. */
export async function separateIntoLayers<Output>(
  pipeline: Pipeline,
  layers: Layers,
  { image, bounds }: ImagePatch,
  target: LayerTarget<Output>,
): Promise<LayerOutputs<Output>> {
  const { renderLayer, createOutput } = target;
  const colorKind = getBackgroundKind(layers) === 'generated' ? 'background' : 'fill';
  const { lines, colors } = await separateLines(pipeline, image, getUploadScale(layers.size), {
    renderLines: async part => createOutput(await renderLayer('strokes', part)),
    renderColors: part => renderLayer(colorKind, part),
  });
  const outputs: LayerOutputs<Output> = { strokes: lines };
  if (colorKind === 'background' && layers.images.fill !== null) {
    const fill = await renderRecoloredFill(pipeline, layers.images.fill, colors, bounds, target);
    outputs.fill = await createOutput(fill);
  }
  outputs[colorKind] = await createOutput(colors);
  return outputs;
}
