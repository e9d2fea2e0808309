import type { Size } from '@/engine/geometry';

import { listPixels, type PixelSet } from '../raster/pixelSet';

/** Reduces lines to their one-pixel centerlines with Zhang-Suen thinning. */
export function thinLines(lines: PixelSet, { width }: Size): PixelSet {
  const skeleton = lines.slice();
  const clockwiseOffsets = [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1];

  function isRemovable(index: number, isSouthEastPass: boolean): boolean {
    const ring = clockwiseOffsets.map(offset => skeleton[index + offset] === 1);
    const [north, , east, , south, , west] = ring;
    const neighborCount = ring.filter(Boolean).length;
    const runCount = ring.filter((isSet, position) => isSet && !ring.at(position - 1)).length;
    const isInterior = isSouthEastPass ? east && south && (north || west) : north && west && (east || south);
    // Requiring three neighbors, not the usual two, keeps diagonal lines from eroding.
    return neighborCount >= 3 && neighborCount <= 6 && runCount === 1 && !isInterior;
  }

  for (let pass = 0, idlePassCount = 0; idlePassCount < 2; pass++) {
    const removableIndices = listPixels(skeleton).filter(index => isRemovable(index, pass % 2 === 0));
    for (const index of removableIndices) {
      // The last pixel of a dot stays.
      if (clockwiseOffsets.some(offset => skeleton[index + offset])) skeleton[index] = 0;
    }
    idlePassCount = removableIndices.length === 0 ? idlePassCount + 1 : 0;
  }
  return skeleton;
}
