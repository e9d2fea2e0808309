import type { SkImage } from '@shopify/react-native-skia';

import { BitMask, findOpaqueRuns, type Run } from '@/engine/fill';
import { BYTES_PER_PIXEL, createImageFromPixels, getImageSize, readPixels } from '@/engine/raster';

/** Fainter pixels would join specks to the lines near them. */
const MIN_CONNECTED_ALPHA = 24;

function sumStrength(detected: Uint8Array, width: number, runs: Run[]): number {
  let sum = 0;
  for (const { y, left, right } of runs) {
    const end = (y * width + right) * BYTES_PER_PIXEL;
    for (let offset = (y * width + left) * BYTES_PER_PIXEL; offset < end; offset += BYTES_PER_PIXEL) {
      sum += detected[offset]!;
    }
  }
  return sum / 255;
}

/**
 * Returns, in black, the connected components of a detector's output whose strengths add up to `minStrength`, or null
 * when none does. A long faint outline and a small dark eye both pass; a speck of texture does not.
 */
export function removeSpecks(detection: SkImage, minStrength: number): SkImage | null {
  const size = getImageSize(detection);
  const detected = readPixels(detection);
  const runs = findOpaqueRuns(detected, size.width, MIN_CONNECTED_ALPHA);
  const lineMask = new BitMask(size);
  runs.forEach(({ y, left, right }) => lineMask.addRun(y, left, right));

  const visited = new BitMask(size);
  const keptRuns = runs.flatMap(({ y, left }) => {
    if (visited.hasPixel(left, y)) return [];
    const component = visited.addComponent(lineMask, { x: left, y }, { connectivity: 8 });
    return sumStrength(detected, size.width, component) >= minStrength ? component : [];
  });
  if (keptRuns.length === 0) return null;

  const lines = new Uint8Array(detected.length);
  for (const { y, left, right } of keptRuns) {
    const end = (y * size.width + right) * BYTES_PER_PIXEL;
    for (let offset = (y * size.width + left) * BYTES_PER_PIXEL + 3; offset < end; offset += BYTES_PER_PIXEL) {
      lines[offset] = detected[offset]!;
    }
  }
  return createImageFromPixels(lines, size);
}
