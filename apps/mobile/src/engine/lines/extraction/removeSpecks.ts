import type { SkImage } from '@shopify/react-native-skia';

import { findOpaqueRuns } from '@/engine/fill';
import { clampValue, type Size } from '@/engine/geometry';
import { createImageFromPixels } from '@/engine/raster';

import { yieldToEventLoop } from './batching';
import { THRESHOLD_RESPONSE } from './detection';
import { labelComponents } from './labelComponents';

/** Maps each response to a byte that rises from 0 to 255 between two multiples of the threshold. */
function createRamp(startRatio: number, endRatio: number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, response) =>
    Math.round(255 * clampValue((response / THRESHOLD_RESPONSE - startRatio) / (endRatio - startRatio), 0, 1)),
  );
}

const ALPHA_BY_RESPONSE = createRamp(0.65, 1.35);
/** How far a pixel exceeds its threshold, which tells a small but distinct mark from a smudge. */
const STRENGTH_BY_RESPONSE = createRamp(0.9, 3.3);
/** Fainter pixels would join specks to each other and to the lines near them. */
const MIN_CONNECTED_RESPONSE = 0.75 * THRESHOLD_RESPONSE;

/**
 * Draws, in black, the connected components of a detector's `responses` whose strength adds up to that of
 * `minStrength` full pixels. A long faint outline and a small dark eye both pass; a speck of texture does not.
 * Returns null when no component passes.
 */
export async function removeSpecks(responses: Uint8Array, size: Size, minStrength: number): Promise<SkImage | null> {
  const { width } = size;
  const runs = findOpaqueRuns(responses, width, MIN_CONNECTED_RESPONSE);
  await yieldToEventLoop();
  const labels = labelComponents(runs);
  await yieldToEventLoop();

  const strengthsByLabel = new Int32Array(runs.length);
  runs.forEach(({ y, left, right }, index) => {
    let strength = 0;
    for (let offset = (y * width + left) * 4 + 3, end = (y * width + right) * 4; offset < end; offset += 4) {
      strength += STRENGTH_BY_RESPONSE[responses[offset]!]!;
    }
    strengthsByLabel[labels[index]!]! += strength;
  });
  const keptRuns = runs.filter((_, index) => strengthsByLabel[labels[index]!]! >= 255 * minStrength);
  if (keptRuns.length === 0) return null;

  const lines = new Uint8Array(responses.length);
  keptRuns.forEach(({ y, left, right }) => {
    for (let offset = (y * width + left) * 4 + 3, end = (y * width + right) * 4; offset < end; offset += 4) {
      lines[offset] = ALPHA_BY_RESPONSE[responses[offset]!]!;
    }
  });
  return createImageFromPixels(lines, size);
}
