import { BlendMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Layers, RasterLayerKind } from '@/engine/layers';
import { separateLines } from '@/engine/lines';
import { drawImageAt, drawPaper, getImageSize, SKSL_PRELUDE, type ImagePatch, type Pipeline } from '@/engine/raster';

import { getBackgroundKind } from './sourceLayers';
import { getUploadScale } from './uploadSpace';

/** What each listed layer is to hold in some rect. Null clears it. */
export type LayerContents = [kind: RasterLayerKind, content: SkImage | null][];
export type RenderedLayers = Partial<Record<RasterLayerKind, SkImage>>;

const REPLACE_SKSL = `${SKSL_PRELUDE}
  uniform shader kept, replacement, mask;
  uniform float minAlpha;

  half4 main(float2 position) {
    if (mask.eval(position).a > (minAlpha - 0.5) * LEVEL) return replacement.eval(position);
    return kept.eval(position);
  }
`;

export function drawLayerImage(canvas: SkCanvas, image: SkImage | null): void {
  if (image !== null) drawImageAt(canvas, image, { x: 0, y: 0 }, { blendMode: BlendMode.Src });
}

/** Assigns the lines and colors of an opaque patch to layers, such that they restack to the patch. */
export async function separateIntoLayers(
  pipeline: Pipeline,
  layers: Layers,
  { image, bounds }: ImagePatch,
): Promise<LayerContents> {
  const { lines, colors } = await separateLines(pipeline, image, getUploadScale(layers.size));
  const { fill } = layers.images;
  const drawOpaqueColors = (canvas: SkCanvas): void => {
    drawPaper(canvas);
    drawImageAt(canvas, colors, bounds);
  };
  const contents: LayerContents = [['strokes', lines]];
  switch (getBackgroundKind(layers)) {
    case null:
      return [...contents, ['fill', colors]];
    case 'photo':
      return [...contents, ['fill', await pipeline.renderRect(bounds, drawOpaqueColors)]];
    case 'generated': {
      // The fill keeps its own alpha, so that what the user colored stays when they erase the background.
      const recoloredFill =
        fill &&
        (await pipeline.renderRect(bounds, canvas => {
          drawOpaqueColors(canvas);
          drawImageAt(canvas, fill, { x: 0, y: 0 }, { blendMode: BlendMode.DstIn });
        }));
      return [...contents, ['fill', recoloredFill], ['background', colors]];
    }
  }
}

/** Returns `replacement` where the alpha of `mask` is at least `minAlpha` (of 255), and exactly `kept` elsewhere. */
export function replaceInMask(
  pipeline: Pipeline,
  kept: SkImage,
  replacement: SkImage | null,
  { mask, minAlpha }: { mask: SkImage; minAlpha: number },
): Promise<SkImage> {
  const inputs = [kept, replacement, mask];
  return pipeline.renderShader(getImageSize(kept), { source: REPLACE_SKSL, inputs, uniforms: [minAlpha] });
}

export function detachImages(pipeline: Pipeline, images: RenderedLayers): RenderedLayers {
  Object.values(images).forEach(image => pipeline.detachImage(image));
  return images;
}
