import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import type { Layers, RasterLayerKind } from '@/engine/layers';
import { separateLines } from '@/engine/lines';
import {
  drawImageAt,
  drawPaper,
  PAPER_COLOR,
  type DrawCallback,
  type ImagePatch,
  type Pipeline,
} from '@/engine/raster';

import { getBackgroundKind } from './sourceLayers';
import { getUploadScale } from './uploadSpace';

export type RenderedLayers = Partial<Record<RasterLayerKind, SkImage>>;

type LayerTarget = {
  /** Returns the layer `kind` with new content in some area. `drawContent` works in page coordinates. */
  renderLayer(kind: RasterLayerKind, drawContent: DrawCallback): Promise<SkImage>;
  /** The page position of the images from `renderLayer`. */
  origin: Point;
};

export function drawLayerImage(canvas: SkCanvas, image: SkImage | null): void {
  if (image !== null) drawImageAt(canvas, image, { x: 0, y: 0 }, { blendMode: BlendMode.Src });
}

/** Assigns the lines and colors of an opaque patch to layers, such that they restack to it. Disposes its image. */
export async function separateIntoLayers(
  pipeline: Pipeline,
  layers: Layers,
  { image, bounds }: ImagePatch,
  { renderLayer, origin }: LayerTarget,
): Promise<RenderedLayers> {
  const backgroundKind = getBackgroundKind(layers);
  const colorKind = backgroundKind === 'generated' ? 'background' : 'fill';
  const { lines, colors } = await separateLines(pipeline, image, getUploadScale(layers.size), {
    renderLines: drawLines =>
      renderLayer('strokes', canvas => {
        canvas.translate(bounds.x, bounds.y);
        drawLines(canvas);
      }),
    renderColors: drawColors =>
      renderLayer(colorKind, canvas => {
        canvas.translate(bounds.x, bounds.y);
        drawColors(canvas);
        if (backgroundKind === 'photo') canvas.drawColor(Skia.Color(PAPER_COLOR), BlendMode.DstOver);
      }),
  });
  const images: RenderedLayers = { strokes: lines, [colorKind]: colors };
  const { fill } = layers.images;
  if (colorKind === 'background' && fill !== null) {
    // The fill keeps its own alpha, so that what the user colored stays when they erase the background.
    images.fill = await renderLayer('fill', canvas => {
      drawPaper(canvas);
      drawImageAt(canvas, colors, origin);
      drawImageAt(canvas, fill, { x: 0, y: 0 }, { blendMode: BlendMode.DstIn });
    });
  }
  return images;
}

export function detachImages(pipeline: Pipeline, images: RenderedLayers): RenderedLayers {
  Object.values(images).forEach(image => pipeline.detachImage(image));
  return images;
}
