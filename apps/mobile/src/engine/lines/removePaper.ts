import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { DEFAULT_GAP_TOLERANCE, MIN_BOUNDARY_ALPHA, RegionFinder } from '@/engine/fill';
import { createRect, inflateRect, limitSize, type Rect } from '@/engine/geometry';
import { drawImageAt, drawShader, getImageSize, readPixels, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { findMainColors, type Rgb } from './mainColors';
import { MAX_FLOOD_SIDE } from './sizeLimits';

const WHITE: Rgb = [255, 255, 255];
const OUTLINE_SAMPLE_SIDE = 128;
/** A color can be the paper when it has this fraction of the outline's most common color. */
const MIN_PAPER_FRACTION = 0.25;
/** Lets the gap-closing disc pass all the way around the clip. */
const FLOOD_PADDING = 2 * DEFAULT_GAP_TOLERANCE + 2;

const OUTLINE_SKSL = `
  uniform shader clip;
  uniform float2 size;

  float getAlpha(float2 position) {
    return position == clamp(position, float2(0), size) ? clip.eval(position).a : 0;
  }

  half4 main(float2 position) {
    float horizontalAlpha = min(getAlpha(position - float2(2, 0)), getAlpha(position + float2(2, 0)));
    float verticalAlpha = min(getAlpha(position - float2(0, 2)), getAlpha(position + float2(0, 2)));
    return min(horizontalAlpha, verticalAlpha) < 1 ? clip.eval(position) : half4(0);
  }
`;

const PAPER_SKSL = `${SKSL_PRELUDE}
  uniform float3 paper;

  /** Covers the grain and uneven light of photographed paper. */
  const float PAPER_TOLERANCE = 24 * LEVEL;

  float getPaperDifference(half4 pixel) {
    return getMaxChannel(abs(pixel.rgb - paper * pixel.a));
  }
`;

/** Everything but paper bounds the flood, with an alpha that rises toward the middle of a line. */
const BOUNDARY_SKSL = `${PAPER_SKSL}
  uniform shader clip;

  half4 main(float2 position) {
    float difference = getPaperDifference(clip.eval(position));
    return half4(difference > PAPER_TOLERANCE ? mix(${MIN_BOUNDARY_ALPHA} * LEVEL, 1, difference) : 0);
  }
`;

/** Solves `color = ink + (1 - alpha) * paper` for the smallest alpha, so an antialiased edge keeps no pale fringe. */
const UNMIX_SKSL = `${PAPER_SKSL}
  uniform shader clip, surround;

  const float NOISE_FLOOR = 4 * LEVEL;

  half4 unmixPaper(half4 pixel, float difference) {
    float3 color = unpremul(pixel).rgb;
    float darkAlpha = getMaxChannel((paper - color) / max(paper, LEVEL));
    float lightAlpha = getMaxChannel((color - paper - PAPER_TOLERANCE) / max(1 - paper - PAPER_TOLERANCE, LEVEL));
    float alpha = saturate(max(darkAlpha, lightAlpha));
    float noiseGate = smoothstep(NOISE_FLOOR, 16 * LEVEL, difference);
    return half4(clamp(color - (1 - alpha) * paper, 0, alpha), alpha) * noiseGate * pixel.a;
  }

  half4 getInk(half4 pixel) {
    float difference = getPaperDifference(pixel);
    return difference > NOISE_FLOOR ? unmixPaper(pixel, difference) : half4(0);
  }

  half4 main(float2 position) {
    half4 pixel = clip.eval(position);
    return surround.eval(position).a >= 0.5 ? getInk(pixel) : pixel;
  }
`;

function getBrightness([red, green, blue]: Rgb): number {
  return red + green + blue;
}

/** Returns the brightest of the colors that are common along the outline of `clip`. */
async function measurePaperColor(pipeline: Pipeline, clip: SkImage): Promise<Rgb> {
  const size = limitSize(getImageSize(clip), OUTLINE_SAMPLE_SIDE);
  const outline = await pipeline.renderShader(size, {
    source: OUTLINE_SKSL,
    inputs: [clip],
    uniforms: [size.width, size.height],
  });
  const clusters = await findMainColors(readPixels(outline));
  const minPixelCount = MIN_PAPER_FRACTION * (clusters[0]?.pixelCount ?? 0);
  const commonColors = clusters.filter(({ pixelCount }) => pixelCount >= minPixelCount).map(({ color }) => color);
  return commonColors.sort((first, second) => getBrightness(second) - getBrightness(first))[0] ?? WHITE;
}

/** Returns a mask of the paper that is connected to the outline of `clip`, including the edges of what it touches. */
async function findSurround(pipeline: Pipeline, clip: SkImage, paper: number[]): Promise<SkImage> {
  const size = getImageSize(clip);
  const paddedSize = inflateRect(createRect(size), FLOOD_PADDING);
  const clipRect: Rect = { x: FLOOD_PADDING, y: FLOOD_PADDING, ...size };
  const boundary = await pipeline.renderImage(paddedSize, canvas => {
    canvas.clipRect(clipRect, ClipOp.Intersect, false);
    drawShader(canvas, paddedSize, { source: BOUNDARY_SKSL, inputs: [[clip, clipRect]], uniforms: paper });
  });
  const region = await new RegionFinder(paddedSize).findRegion(boundary, { x: 0, y: 0 }, DEFAULT_GAP_TOLERANCE);
  return pipeline.renderRect(clipRect, canvas => {
    if (region !== null) drawImageAt(canvas, pipeline.trackImage(region.image), region.bounds);
  });
}

/** Returns the reduced copy of `clip` in which `removePaper` finds the paper, whatever size the clip is drawn at. */
export function createPaperSample(pipeline: Pipeline, clip: SkImage): Promise<SkImage> {
  return pipeline.reduceImage(clip, limitSize(getImageSize(clip), MAX_FLOOD_SIDE));
}

/**
 * Returns `image`, which shows the clip of `sample` stretched over `clipRect`, with the paper around the subject made
 * transparent. Enclosed paper, such as the white of an eye, stays opaque.
 */
export function removePaper(pipeline: Pipeline, image: SkImage, sample: SkImage, clipRect: Rect): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const paper = (await measurePaperColor(stage, sample)).map(channel => channel / 255);
    const surround = await findSurround(stage, sample, paper);
    return stage.renderShader(getImageSize(image), {
      source: UNMIX_SKSL,
      inputs: [image, [surround, clipRect]],
      uniforms: paper,
    });
  });
}
