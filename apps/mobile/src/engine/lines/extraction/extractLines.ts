import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { clampValue, createRect, limitSize, type Rect } from '@/engine/geometry';
import { drawImageScaled, drawPaper, getImageSize, Pipeline, renderImageAsync, withDisposables } from '@/engine/raster';
import type { BackgroundWork } from '@/shared/services';

import type { LineDetector } from './detection';
import { detectPenLines } from './detectPenLines';
import { detectPhotoLines } from './detectPhotoLines';
import { renderLines } from './renderLines';

export type ExtractionPreset = 'photo' | 'drawing';
/** `detail` runs from 0, the main outlines only, to 1. */
export type ExtractionSettings = { preset: ExtractionPreset; detail: number };

/** `minStrength` is for `renderLines`, at a long side of 1024 px and a detail of 0.5. */
const PRESETS: Record<ExtractionPreset, { detectLines: LineDetector; minStrength: number }> = {
  photo: { detectLines: detectPhotoLines, minStrength: 45 },
  drawing: { detectLines: detectPenLines, minStrength: 2 },
};

/** Lines are detected at this size at most and then enlarged, so the time does not grow with the photo. */
const MAX_DETECTION_SIDE = 1024;
/** Blurs any smaller would no longer suppress pixel noise. */
const MIN_LENGTH_SCALE = 0.6;
/** From a detail of 0 to 1, the thresholds fall by these factors. */
const THRESHOLD_RANGE = 2.6;
const MIN_STRENGTH_RANGE = 8;
/** An enlarged line is sharpened around this alpha, up to a slope beyond which the source's pixel grid would show. */
const CONTOUR_ALPHA = 0.4;
const MAX_CONTOUR_SLOPE = 2.5;

/** Returns `source` on paper, reduced for `extractLines`. The caller disposes the result. */
export function prepareExtraction(source: SkImage, backgroundWork: BackgroundWork): Promise<SkImage> {
  const size = limitSize(getImageSize(source), MAX_DETECTION_SIDE);
  return renderImageAsync(backgroundWork, size, canvas => {
    drawPaper(canvas);
    drawImageScaled(canvas, source, createRect(size));
  });
}

/**
 * Returns the line art of a picture from `prepareExtraction`, black on transparent, or null when it has no lines.
 * The caller disposes the result, and may dispose `picture` at any time.
 */
export function extractLines(
  picture: SkImage,
  { preset, detail }: ExtractionSettings,
  backgroundWork: BackgroundWork,
): Promise<SkImage | null> {
  const { detectLines, minStrength } = PRESETS[preset];
  const lengthScale = Math.max(MIN_LENGTH_SCALE, Math.max(picture.width(), picture.height()) / MAX_DETECTION_SIDE);
  const thresholdScale = THRESHOLD_RANGE ** (0.5 - detail);
  return Pipeline.run(backgroundWork, async pipeline => {
    const pictureCopy = await pipeline.copyImage(picture);
    const detectRow = await detectLines(pipeline, pictureCopy, { lengthScale, thresholdScale });
    return renderLines(
      detectRow,
      getImageSize(pictureCopy),
      minStrength * lengthScale ** 2 * MIN_STRENGTH_RANGE ** (0.5 - detail),
    );
  });
}

/** Stretches the result of `extractLines` over `destination`, with crisp edges however much that enlarges it. */
export function drawExtractedLines(canvas: SkCanvas, lines: SkImage, destination: Rect): void {
  const slope = clampValue(destination.width / lines.width(), 1, MAX_CONTOUR_SLOPE);
  const blackColorRows = new Array<number>(15).fill(0);
  const alphaRow = [0, 0, 0, slope, CONTOUR_ALPHA * (1 - slope)];
  withDisposables(track => {
    const colorFilter = slope > 1 ? track(Skia.ColorFilter.MakeMatrix([...blackColorRows, ...alphaRow])) : undefined;
    drawImageScaled(canvas, lines, destination, { colorFilter });
  });
}
