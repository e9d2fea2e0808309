import type { StyleName } from '../parsePrompt';
import type { Color } from './color';
import * as colors from './color';
import * as noise from './noise';

// tsx compiles each use of an import to a getter call, which would dominate the time spent on a pixel.
const { getColorDistance, getLuma, mixColors, PAPER } = colors;
const { sampleNoise, smoothStep } = noise;

/** The flat artwork at one pixel. */
type Sample = {
  x: number;
  y: number;
  fill: Color;
  /** `fill` averaged over the surrounding pixels. */
  blurredFill: Color;
  ink: Color;
  /** How much of the pixel an outline covers, from 0 to 1. */
  line: number;
  /** `line` averaged over the surrounding pixels. */
  blurredLine: number;
};

export type Style = {
  /** Outline width, in thousandths of the page's short edge. */
  lineWeight: number;
  /** The farthest that a line strays from its path, in pixels. */
  jitter: number;
  shadePixel: (sample: Sample) => Color;
};

const SCREENTONE_PITCH = 9;

/** `flat` is for edits of a drawing that has filled shapes and no named style. */
export const STYLES: Record<StyleName | 'flat', Style> = {
  flat: { lineWeight: 6, jitter: 2, shadePixel: ({ fill, ink, line }) => mixColors(fill, ink, line) },
  simple: { lineWeight: 6.5, jitter: 2, shadePixel: ({ ink, line }) => mixColors(PAPER, ink, line) },
  pencil: { lineWeight: 5.2, jitter: 3, shadePixel: shadePencil },
  watercolor: { lineWeight: 4.2, jitter: 3.5, shadePixel: shadeWatercolor },
  crayon: { lineWeight: 10, jitter: 4.5, shadePixel: shadeCrayon },
  manga: { lineWeight: 6, jitter: 0, shadePixel: shadeManga },
};

function shadePencil({ x, y, fill, ink, line }: Sample): Color {
  const darkness = 1 - getLuma(fill) / 255;
  const grain = sampleNoise(x / 1.4, y / 1.4);
  const hatching = smoothStep(0.5, 0.9, sampleNoise((x + y) / 4, (x - y) / 110)) * smoothStep(0.08, 0.5, darkness);
  const crossHatching = smoothStep(0.45, 0.9, sampleNoise((x - y) / 4, (x + y) / 80)) * smoothStep(0.38, 0.7, darkness);
  const shade = (0.42 * (hatching + crossHatching) + 0.35 * darkness ** 2) * (0.4 + 0.6 * grain);
  const pressure = 0.48 + 0.25 * sampleNoise(x / 45, y / 45) + 0.3 * grain;
  return mixColors(PAPER, ink, Math.max(shade, line * pressure));
}

function shadeWatercolor({ x, y, fill, blurredFill, ink, line }: Sample): Color {
  const bloom =
    0.6 * sampleNoise(x / 190, y / 120) +
    0.28 * sampleNoise((x + y) / 70, (x - y) / 70) +
    0.12 * sampleNoise(x / 15, y / 15);
  // A second wash covers part of the first, and pigment collects where it dried.
  const secondWash = smoothStep(0.5, 0.51, bloom) * (0.14 - 0.1 * smoothStep(0.51, 0.58, bloom));
  const driedEdge = 0.4 * smoothStep(0, 45, getColorDistance(fill, blurredFill));
  const density = 0.45 + 0.42 * bloom + secondWash + driedEdge + 0.07 * sampleNoise(x / 2.5, y / 2.5);
  return mixColors(mixColors(PAPER, fill, density), ink, 0.88 * line);
}

function shadeCrayon({ x, y, fill, blurredFill, ink, line, blurredLine }: Sample): Color {
  const grain = sampleNoise(x / 2.1, y / 2.1);
  const bend = 40 * sampleNoise(x / 220, y / 220);
  const pressure = sampleNoise((0.5 * x + y + bend) / 7, (x - 0.5 * y) / 130);
  const wax = 0.18 + 0.95 * smoothStep(0.22, 0.6, 0.55 * pressure + 0.45 * grain);
  const outline = smoothStep(0.15, 0.6, (line + blurredLine) / 2 - 0.5 * grain ** 2);
  return mixColors(mixColors(PAPER, fill, wax), mixColors(ink, blurredFill, 0.18), outline);
}

function shadeManga({ x, y, fill, ink, line, blurredLine }: Sample): Color {
  const darkness = 1 - getLuma(fill) / 255;
  const frequency = Math.PI / SCREENTONE_PITCH;
  const dotProfile = Math.abs(
    Math.cos((x + y) * frequency * Math.SQRT1_2) * Math.cos((x - y) * frequency * Math.SQRT1_2),
  );
  const screentone = darkness < 0.24 ? 0 : smoothStep(-0.12, 0.12, dotProfile - 1.15 + 1.35 * darkness);
  const solidBlack = smoothStep(0.64, 0.68, darkness);
  // Moving the threshold across the blurred line thickens and tapers it.
  const threshold = 0.12 + 0.5 * sampleNoise(x / 70, y / 70);
  const stroke = smoothStep(threshold - 0.06, threshold + 0.06, 0.8 * blurredLine + 0.2 * line);
  return mixColors(PAPER, ink, Math.max(screentone, solidBlack, stroke));
}
