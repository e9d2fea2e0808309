import { BlendMode, type SkImage } from '@shopify/react-native-skia';

import { MIN_BOUNDARY_ALPHA } from '@/engine/fill';
import { createRect, scaleSize } from '@/engine/geometry';
import { copyPixels, drawImageScaled, getImageSize, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { drawClippedToCells, findCells } from '../cells';
import { findColorEdges } from './colorEdges';
import { inpaintLines } from './inpaintLines';
import type { ProceduralImage } from './proceduralImage';

/** Each renders one part of a separation. `part` is in the picture's pixels and is valid until the promise settles. */
type PartRenderers<Lines, Colors> = {
  renderLines(part: ProceduralImage): Promise<Lines>;
  renderColors(part: ProceduralImage): Promise<Colors>;
};

/** The inpainted image has half the resolution of the edges, so both grids are equally fine. */
const INPAINTED_QUERY = { cellSide: 4, condition: 'color.a > 0' };
const EDGE_QUERY = { cellSide: 8, condition: 'color.a > 0' };

/** No pixel gets darker. A difference of a few levels is the error of the inpainting, not a part of the line. */
const REMOVE_LINE_SKSL = `${SKSL_PRELUDE}
  uniform shader picture, inpainted;

  float3 removeLine(float3 color, float4 cover) {
    float3 gain = max(cover.rgb - cover.a * color, 0);
    return color + floor(gain / LEVEL + 0.5) * LEVEL * step(8 * LEVEL, getMaxChannel(gain));
  }
`;

/**
 * Solves `picture = line + (1 - alpha) * colors` for the smallest alpha. Any larger alpha solves it too. So the core of
 * a dark line becomes opaque, which keeps a later fill from tinting it, and the border of a shape that has no outline
 * gets enough alpha to bound a fill without showing.
 */
const LINES_SKSL = `${REMOVE_LINE_SKSL}
  uniform shader colorEdges;

  half4 solveLine(float2 position, float4 cover, float edgeLevels) {
    float3 target = picture.eval(position).rgb;
    float3 base = removeLine(target, cover);
    float minAlpha = getMaxChannel((base - target) / max(base, LEVEL));
    float lineLevels = ceil(mix(minAlpha, 1, smoothstep(0.6, 0.8, minAlpha)) / LEVEL - 0.01);
    float alpha = max(lineLevels, edgeLevels) * LEVEL;
    return half4(clamp(target - (1 - alpha) * base, 0, alpha), alpha);
  }

  half4 getPixel(float2 position) {
    float4 cover = inpainted.eval(position);
    float edgeLevels = step(0.35, colorEdges.eval(position).a) * ${MIN_BOUNDARY_ALPHA};
    return cover.a + edgeLevels > 0 ? solveLine(position, cover, edgeLevels) : half4(0);
  }
`;

/** Bare paper becomes transparent, and colors are solid from 16 levels below white. */
const SUBTRACT_PAPER_SKSL = `
  half4 subtractPaper(half4 color) {
    return color - max(0, 16 * min(color.r, min(color.g, color.b)) - 15);
  }
`;

const PLAIN_COLORS_SKSL = `${SUBTRACT_PAPER_SKSL}
  uniform shader picture;

  half4 getPixel(float2 position) {
    return subtractPaper(picture.eval(position));
  }
`;

const INPAINTED_COLORS_SKSL = `${REMOVE_LINE_SKSL}${SUBTRACT_PAPER_SKSL}
  half4 getPixel(float2 position) {
    return subtractPaper(removeLine(picture.eval(position).rgb, inpainted.eval(position)).rgb1);
  }
`;

/**
 * Splits an opaque picture into what a person would have drawn and what they would have filled: the lines over the
 * colors over white paper give it back. `analysisScale` (at most 1) maps its pixels to those of a page whose long side
 * is at most 1536 px. Disposes `picture`.
 */
export async function separateLines<Lines, Colors>(
  pipeline: Pipeline,
  picture: SkImage,
  analysisScale: number,
  { renderLines, renderColors }: PartRenderers<Lines, Colors>,
): Promise<{ lines: Lines; colors: Colors }> {
  const size = getImageSize(picture);
  const analysisSize = scaleSize(size, analysisScale);
  const reduced = await pipeline.reduceImage(picture, analysisSize);
  const inpainted = await inpaintLines(pipeline, reduced);
  const inpaintedCells = await findCells(pipeline, inpainted, size, INPAINTED_QUERY);
  const reducedColors = await pipeline.renderImage(analysisSize, canvas => {
    copyPixels(canvas, reduced);
    canvas.scale(analysisSize.width / size.width, analysisSize.height / size.height);
    drawClippedToCells(canvas, inpaintedCells, () =>
      drawImageScaled(canvas, inpainted, createRect(size), { blendMode: BlendMode.Lighten }),
    );
  });
  pipeline.disposeImage(reduced);
  const colorEdges = await findColorEdges(pipeline, reducedColors);
  const edgeCells = await findCells(pipeline, colorEdges, size, EDGE_QUERY);

  const lines = await renderLines({
    cells: inpaintedCells + edgeCells,
    inside: { source: LINES_SKSL, inputs: [picture, inpainted, colorEdges] },
    outside: null,
  });
  pipeline.disposeImage(colorEdges);
  const colors = await renderColors({
    cells: inpaintedCells,
    inside: { source: INPAINTED_COLORS_SKSL, inputs: [picture, inpainted] },
    outside: { source: PLAIN_COLORS_SKSL, inputs: [picture] },
  });
  [picture, inpainted].forEach(image => pipeline.disposeImage(image));
  return { lines, colors };
}
