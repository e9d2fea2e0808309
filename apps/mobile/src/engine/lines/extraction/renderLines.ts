import type { SkImage } from '@shopify/react-native-skia';

import { clampValue, type Size } from '@/engine/geometry';
import { BYTES_PER_PIXEL, createImageFromPixels } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

import { ComponentLabeler } from './ComponentLabeler';
import { THRESHOLD_RESPONSE, type DetectRow } from './detection';
import { forEachRow } from './forEachRow';
import { createSparseRow, type SparseRow } from './sparseRow';

/** Maps each response to a byte that rises from 0 to 255 between two multiples of the threshold. */
function createRamp(startRatio: number, endRatio: number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, response) =>
    Math.round(255 * clampValue((response / THRESHOLD_RESPONSE - startRatio) / (endRatio - startRatio), 0, 1)),
  );
}

const ALPHA_BY_RESPONSE = createRamp(0.65, 1.35);
/** How far a pixel exceeds its threshold, which tells a small but distinct mark from a smudge. */
const STRENGTH_BY_RESPONSE = createRamp(0.9, 3.3);

/** Draws a row of responses into the alphas of the RGBA row `output`, and adds its runs to `labeler`. */
function drawRow({ pixelCount, columns, values }: SparseRow, output: Uint8Array, labeler: ComponentLabeler): void {
  labeler.startRow();
  for (let index = 0; index < pixelCount;) {
    const left = columns[index]!;
    let x = left;
    let strength = 0;
    do {
      const response = values[index]!;
      strength += STRENGTH_BY_RESPONSE[response]!;
      output[x * 4 + 3] = ALPHA_BY_RESPONSE[response]!;
      x++;
      index++;
    } while (index < pixelCount && columns[index] === x);
    labeler.addRun(left, x, strength);
  }
}

/**
 * Draws, in black, the connected components of the detected pixels whose strength adds up to that of `minStrength`
 * full pixels. A long faint outline and a small dark eye both pass; a speck of texture does not.
 * Returns null when no component passes.
 */
export async function renderLines(detectRow: DetectRow, size: Size, minStrength: number): Promise<SkImage | null> {
  const slicer = new TimeSlicer();
  const bytesPerRow = size.width * BYTES_PER_PIXEL;
  const pixels = new Uint8Array(size.height * bytesPerRow);
  const responses = createSparseRow(size.width);
  const labeler = new ComponentLabeler();
  let linePixelCount = 0;
  await forEachRow(slicer, size, y => {
    detectRow(y, responses);
    drawRow(responses, pixels.subarray(y * bytesPerRow), labeler);
    linePixelCount += responses.pixelCount;
  });
  await forEachRow(slicer, size, y => {
    const rowOffset = y * bytesPerRow;
    for (const { left, right } of labeler.findWeakRuns(y, 255 * minStrength)) {
      pixels.fill(0, rowOffset + left * BYTES_PER_PIXEL, rowOffset + right * BYTES_PER_PIXEL);
      linePixelCount -= right - left;
    }
  });
  return linePixelCount > 0 ? createImageFromPixels(pixels, size) : null;
}
