import type { SkImage } from '@shopify/react-native-skia';

import { MIN_BOUNDARY_ALPHA } from '@/engine/fill';
import { scaleSize } from '@/engine/geometry';
import { drawShader, getImageSize, SKSL_PRELUDE, type DrawCallback, type Pipeline } from '@/engine/raster';

import { findColorEdges } from './colorEdges';
import { removeLines } from './removeLines';

/** Drawing `lines` over `colors` over white paper gives the separated picture back. */
type Separation = { lines: SkImage; colors: SkImage };

/** Each renders one part of a separation into the image that is to hold it. `draw` works in the picture's pixels. */
type PartRenderers = Record<'renderLines' | 'renderColors', (draw: DrawCallback) => Promise<SkImage>>;

/**
 * Solves `picture = line + (1 - alpha) * colors` for the smallest alpha. Any larger alpha solves it too. So the core of
 * a dark line becomes opaque, which keeps a later fill from tinting it, and the border of a shape that has no outline
 * gets enough alpha to bound a fill without showing.
 */
const LINES_SKSL = `${SKSL_PRELUDE}
  uniform shader picture, colors, colorEdges;

  half4 main(float2 position) {
    float3 target = picture.eval(position).rgb;
    float3 base = colors.eval(position).rgb;
    float minAlpha = getMaxChannel((base - target) / max(base, LEVEL));
    float lineLevels = ceil(mix(minAlpha, 1, smoothstep(0.6, 0.8, minAlpha)) / LEVEL - 0.01);
    float edgeLevels = step(0.35, colorEdges.eval(position).a) * ${MIN_BOUNDARY_ALPHA};
    float alpha = max(lineLevels, edgeLevels) * LEVEL;
    return half4(clamp(target - (1 - alpha) * base, 0, alpha), alpha);
  }
`;

/** Bare paper becomes transparent, and colors are solid from 16 levels below white. */
const COLORS_SKSL = `${SKSL_PRELUDE}
  uniform shader colors;

  half4 main(float2 position) {
    float3 darkness = 1 - colors.eval(position).rgb;
    float alpha = min(1, 16 * getMaxChannel(darkness));
    return half4(alpha - darkness, alpha);
  }
`;

/**
 * Splits an opaque picture into what a person would have drawn and what they would have filled.
 * `analysisScale` (at most 1) maps its pixels to those of a page whose long side is at most 1536 px.
 * Disposes `picture` as early as it can, so that at most three images of its size exist at a time.
 */
export async function separateLines(
  pipeline: Pipeline,
  picture: SkImage,
  analysisScale: number,
  { renderLines, renderColors }: PartRenderers,
): Promise<Separation> {
  const size = getImageSize(picture);
  const opaqueColors = await removeLines(pipeline, picture, analysisScale);
  const colorEdges = await findColorEdges(pipeline, opaqueColors, scaleSize(size, analysisScale));
  const lines = await renderLines(canvas =>
    drawShader(canvas, size, { source: LINES_SKSL, inputs: [picture, opaqueColors, colorEdges] }),
  );
  [picture, colorEdges].forEach(image => pipeline.disposeImage(image));
  const colors = await renderColors(canvas =>
    drawShader(canvas, size, { source: COLORS_SKSL, inputs: [opaqueColors] }),
  );
  pipeline.disposeImage(opaqueColors);
  return { lines, colors };
}
