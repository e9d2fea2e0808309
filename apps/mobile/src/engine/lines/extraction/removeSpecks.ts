import type { SkImage } from '@shopify/react-native-skia';

import { findOpaqueRuns } from '@/engine/fill';
import { clampValue, type Size } from '@/engine/geometry';
import { createImageFromPixels } from '@/engine/raster';

import { yieldToEventLoop } from './batching';
import { MIN_DRAWN_RESPONSE, THRESHOLD_RESPONSE } from './detection';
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

/**
 * Draws, in black, the connected components of a detector's `responses` whose strength adds up to that of
 * `minStrength` full pixels. A long faint outline and a small dark eye both pass; a speck of texture does not.
 * Returns null when no component passes. Overwrites `responses`.
 */
export async function removeSpecks(responses: Uint8Array, size: Size, minStrength: number): Promise<SkImage | null> {
  const { width } = size;
  const runs = findOpaqueRuns(responses, width, MIN_DRAWN_RESPONSE);
  await yieldToEventLoop();
  const labels = labelComponents(runs);
  await yieldToEventLoop();

  // Another buffer of this size would bring on a full garbage collection much sooner.
  const lines = responses;
  const strengthsByLabel = new Int32Array(runs.length);
  for (let index = 0; index < runs.length; index++) {
    const { y, left, right } = runs[index]!;
    let strength = 0;
    for (let offset = (y * width + left) * 4 + 3, end = (y * width + right) * 4; offset < end; offset += 4) {
      const response = responses[offset]!;
      strength += STRENGTH_BY_RESPONSE[response]!;
      lines[offset] = ALPHA_BY_RESPONSE[response]!;
    }
    strengthsByLabel[labels[index]!]! += strength;
  }

  const specks = runs.filter((_, index) => strengthsByLabel[labels[index]!]! < 255 * minStrength);
  if (specks.length === runs.length) return null;
  for (const { y, left, right } of specks) lines.fill(0, (y * width + left) * 4, (y * width + right) * 4);
  return createImageFromPixels(lines, size);
}
