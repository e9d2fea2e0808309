import type { SkImage } from '@shopify/react-native-skia';

import { formatHexColor } from '@/engine/color';
import { createRect, getBounds, getPixelBounds, limitSize, type Polygon, type Rect } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import { findMainColors } from '@/engine/lines';
import { getImageSize, readPixels, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { measureLineWidth } from './lineWidth';
import { convertRect } from './uploadSpace';
import { getWorkBounds } from './workBounds';

/** `lineWidth` is in upload pixels. `palette` holds `#RRGGBB` colors, the most used first. */
export type StyleHints = { lineWidth: number | null; palette: string[] };

/** How far around the lasso the style is measured, in upload pixels. */
const NEIGHBORHOOD_MARGIN = 160;
const MAX_PALETTE_SIZE = 5;
const PALETTE_SAMPLE_SIDE = 160;
const MIN_COLOR_FRACTION = 0.01;
const PAPER_TOLERANCE = 12;

/** Samples `area` on a grid, leaving out paper and antialiasing: a color that lies between those of its neighbors. */
const COLOR_SAMPLES_SKSL = `${SKSL_PRELUDE}
  uniform shader picture;
  uniform float4 area;
  uniform float2 sampleCounts;

  half4 main(float2 samplePosition) {
    float2 position = floor(area.xy + area.zw * samplePosition / sampleCounts) + 0.5;
    half4 color = picture.eval(position);
    float3 left = picture.eval(position - float2(1, 0)).rgb - color.rgb;
    float3 right = picture.eval(position + float2(1, 0)).rgb - color.rgb;
    float3 above = picture.eval(position - float2(0, 1)).rgb - color.rgb;
    float3 below = picture.eval(position + float2(0, 1)).rgb - color.rgb;
    bool isMixed = min(dot(left, right), dot(above, below)) < -0.002;
    return isMixed || getMaxChannel(1 - color.rgb) <= ${PAPER_TOLERANCE} * LEVEL ? half4(0) : color;
  }
`;

async function measurePalette(pipeline: Pipeline, upload: SkImage, area: Rect): Promise<string[]> {
  const size = limitSize(area, PALETTE_SAMPLE_SIDE);
  const samples = await pipeline.renderShader(size, {
    source: COLOR_SAMPLES_SKSL,
    inputs: [[upload, createRect(getImageSize(upload))]],
    uniforms: [area.x, area.y, area.width, area.height, size.width, size.height],
  });
  const clusters = await findMainColors(readPixels(samples));
  const totalCount = clusters.reduce((sum, { pixelCount }) => sum + pixelCount, 0);
  return clusters
    .filter(({ pixelCount }) => pixelCount >= MIN_COLOR_FRACTION * totalCount)
    .slice(0, MAX_PALETTE_SIZE)
    .map(({ color }) => formatHexColor(color));
}

async function measureArea(
  pipeline: Pipeline,
  lines: SkImage | null,
  upload: SkImage,
  area: Rect,
): Promise<StyleHints> {
  const lineWidth = lines && (await measureLineWidth(lines, area));
  return { lineWidth, palette: await measurePalette(pipeline, upload, area) };
}

/** Measures the lines and colors in and around `lasso`, or those of the whole page where that area has none. */
export async function measureStyle(
  pipeline: Pipeline,
  layers: Layers,
  upload: SkImage,
  lasso: Polygon,
): Promise<StyleHints> {
  const uploadSize = getImageSize(upload);
  const lines = layers.images.strokes && (await pipeline.reduceImage(layers.images.strokes, uploadSize));
  const bounds = getWorkBounds(getBounds(lasso), layers.size, NEIGHBORHOOD_MARGIN);
  const nearArea = getPixelBounds(convertRect(bounds, layers.size, uploadSize), uploadSize) ?? createRect(uploadSize);
  const near = await measureArea(pipeline, lines, upload, nearArea);
  if (near.lineWidth !== null && near.palette.length > 0) return near;
  const page = await measureArea(pipeline, lines, upload, createRect(uploadSize));
  return {
    lineWidth: near.lineWidth ?? page.lineWidth,
    palette: near.palette.length > 0 ? near.palette : page.palette,
  };
}
