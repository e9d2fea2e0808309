import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { createRect } from '@/engine/geometry';
import type { Layers, RasterLayerKind } from '@/engine/layers';
import {
  drawClippedToCells,
  drawProceduralImage,
  findCells,
  type Cells,
  type ProceduralImage,
  type ShaderFragment,
} from '@/engine/lines';
import { copyPixels, PAPER_COLOR, type ImagePatch, type Pipeline } from '@/engine/raster';

import { getBackgroundKind } from './sourceLayers';
import { getRelativeRect } from './workBounds';

/** A placed clip with the cells that hold any of it, and those that it does not hide completely. */
type AnalyzedClip = ImagePatch & { occupiedCells: Cells; nonOpaqueCells: Cells };

const OCCUPIED_QUERY = { cellSide: 16, condition: 'color.a > 0' };
/** One level in one pixel lowers the mean by a quarter of a level. */
const NON_OPAQUE_QUERY = { cellSide: 16, condition: 'color.a < 1 - LEVEL / 8' };

const TRANSPARENT: ShaderFragment = { source: 'half4 getPixel(float2 position) { return half4(0); }', inputs: [] };

/**
 * Takes `getPixel` over white at `paperOpacity` where the alpha of `clip` exceeds `alphaThreshold`. Elsewhere it takes
 * `clip` at `clipOpacity` over `layer`, which is exactly `layer` where the clip is transparent.
 */
const REPLACE_SKSL = `
  uniform shader layer, clip;
  uniform float alphaThreshold, paperOpacity, clipOpacity;

  half4 getReplacedPixel(float2 position) {
    half4 color = getPixel(position);
    return color + (1 - color.a) * paperOpacity;
  }

  half4 getKeptPixel(float2 position, half4 overlay) {
    return overlay + (1 - overlay.a) * layer.eval(position);
  }

  half4 main(float2 position) {
    half4 color = clip.eval(position);
    return color.a > alphaThreshold ? getReplacedPixel(position) : getKeptPixel(position, color * clipOpacity);
  }
`;

export async function analyzeClip(pipeline: Pipeline, { image, bounds }: ImagePatch): Promise<AnalyzedClip> {
  return {
    image,
    bounds,
    occupiedCells: await findCells(pipeline, image, bounds, OCCUPIED_QUERY),
    nonOpaqueCells: await findCells(pipeline, image, bounds, NON_OPAQUE_QUERY),
  };
}

/** Draws the bounds of `clip` in the layer `kind`, with `content` in place of the pixels that the clip covers. */
export function drawPastedLayer(
  canvas: SkCanvas,
  layers: Layers,
  kind: RasterLayerKind,
  clip: AnalyzedClip,
  content: ProceduralImage,
): void {
  const layerImage = layers.images[kind];
  const layerRect = getRelativeRect(createRect(layers.size), clip.bounds);
  const isOverPhoto = getBackgroundKind(layers) === 'photo';
  const hasPaper = isOverPhoto && kind === 'fill';

  function replaceAllPixels(): void {
    canvas.clear(Skia.Color('transparent'));
    drawProceduralImage(canvas, clip.bounds, content);
    if (hasPaper) canvas.drawColor(Skia.Color(PAPER_COLOR), BlendMode.DstOver);
  }

  function replaceCoveredPixels(): void {
    // A photo must not be baked into other layers, so over one the translucent pixels of the clip stay as they are.
    const alphaThreshold = isOverPhoto ? 254.5 / 255 : 0;
    const main: ShaderFragment = {
      source: REPLACE_SKSL,
      inputs: [layerImage && [layerImage, layerRect], clip.image],
      uniforms: [alphaThreshold, hasPaper ? 1 : 0, kind === 'strokes' ? 1 : 0],
    };
    drawProceduralImage(canvas, clip.bounds, { ...content, outside: content.outside ?? TRANSPARENT }, main);
  }

  if (layerImage !== null) copyPixels(canvas, layerImage, layerRect);
  drawClippedToCells(canvas, clip.occupiedCells, () =>
    drawClippedToCells(canvas, clip.nonOpaqueCells, replaceCoveredPixels, replaceAllPixels),
  );
}
