import type { Size } from '@/engine/geometry';

import type { Color } from './color';
import * as colors from './color';
import * as noise from './noise';
import { openRaster, type Raster, readRaster, renderSvg } from './raster';
import type { Style } from './styles';

// Bound locally for speed, as in styles.ts.
const { readColor } = colors;
const { sampleNoise } = noise;

const JITTER_WAVELENGTH = 42;
const FILL_BLUR_SIGMA = 6;
const LINE_BLUR_SIGMA = 3;
const RED_CHANNEL = 0;
const ALPHA_CHANNEL = 3;

/** Renders flat SVG artwork, in which outlines are `#000`, as if it were drawn by hand in `style`. */
export async function renderArtwork(markup: string, size: Size, style: Style, ink: Color): Promise<Raster> {
  // Fills stay in the line layer as white, so that a shape hides the lines behind it.
  const lineMarkup = markup.replace(/"#(?!000")\w+"/g, '"#fff"');
  const paper = '<rect width="100%" height="100%" fill="#fff"/>';
  const [silhouette, lines, fills] = await Promise.all([
    renderSvg(markup, size),
    renderSvg(paper + lineMarkup, size),
    renderSvg(paper + markup.replaceAll('stroke="#000"', 'stroke="none"'), size),
  ]);
  const [blurredLines, blurredFills] = await Promise.all([
    readRaster(openRaster(lines).blur(LINE_BLUR_SIGMA)),
    readRaster(openRaster(fills).blur(FILL_BLUR_SIGMA)),
  ]);

  const { width, height } = size;
  const pixels = new Uint8ClampedArray(4 * width * height);
  const displaceCoordinate = (coordinate: number, noiseValue: number, edge: number): number =>
    Math.min(edge - 2, Math.abs(coordinate + style.jitter * (2 * noiseValue - 1)));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceX = displaceCoordinate(x, sampleNoise(x / JITTER_WAVELENGTH, y / JITTER_WAVELENGTH), width);
      const sourceY = displaceCoordinate(y, sampleNoise(-x / JITTER_WAVELENGTH, -y / JITTER_WAVELENGTH), height);
      const alpha = sampleChannel(silhouette, sourceX, sourceY, ALPHA_CHANNEL);
      if (alpha === 0) continue;
      const sourceIndex = Math.round(sourceY) * width + Math.round(sourceX);
      const color = style.shadePixel({
        x,
        y,
        ink,
        fill: readColor(fills, sourceIndex),
        blurredFill: readColor(blurredFills, sourceIndex),
        line: 1 - sampleChannel(lines, sourceX, sourceY, RED_CHANNEL) / 255,
        blurredLine: 1 - sampleChannel(blurredLines, sourceX, sourceY, RED_CHANNEL) / 255,
      });
      const offset = 4 * (y * width + x);
      for (let channel = 0; channel < ALPHA_CHANNEL; channel++) pixels[offset + channel] = color[channel]!;
      pixels[offset + ALPHA_CHANNEL] = alpha;
    }
  }
  return { width, height, data: Buffer.from(pixels.buffer) };
}

/** Bilinear interpolation. */
function sampleChannel({ data, width }: Raster, x: number, y: number, channel: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const topOffset = 4 * (row * width + column) + channel;
  const bottomOffset = topOffset + 4 * width;
  const top = data[topOffset]! + (data[topOffset + 4]! - data[topOffset]!) * (x - column);
  const bottom = data[bottomOffset]! + (data[bottomOffset + 4]! - data[bottomOffset]!) * (x - column);
  return top + (bottom - top) * (y - row);
}
