import { listNeighbors, listPixels, measureDistances, type PixelSet, selectPixels } from '../raster/pixelSet';
import type { Raster } from '../raster/raster';
import type { EditArea } from './editArea';

const LINE_FRINGE_WIDTH = 2;
const PAPER_RGBA = 0xffffffff;

/** The line pixels together with their antialiased edges. */
export function selectLinesWithFringe({ image, lines }: EditArea): PixelSet {
  const distances = measureDistances(lines, image);
  return selectPixels(image, index => distances[index]! <= LINE_FRINGE_WIDTH);
}

/**
 * Fills `holes` from their edges inward with the surrounding colors. No color comes from or passes through
 * `barriers`, and a hole that none reaches becomes paper.
 */
export function inpaintHoles(image: Raster, holes: PixelSet, barriers: PixelSet): void {
  const isKnown = selectPixels(image, index => !holes[index] && !barriers[index]);
  const unqueuedHoles = selectPixels(image, index => holes[index] === 1 && !barriers[index]);
  const knownDistances = measureDistances(isKnown, image);
  const queue = listPixels(unqueuedHoles).filter(index => knownDistances[index]! < 2);
  for (const index of queue) unqueuedHoles[index] = 0;
  for (const index of listPixels(holes)) image.data.writeUInt32BE(PAPER_RGBA, 4 * index);

  for (const index of queue) {
    const neighbors = listNeighbors(index, image);
    writeAverageColor(
      image,
      index,
      neighbors.filter(neighbor => isKnown[neighbor]),
    );
    isKnown[index] = 1;
    for (const neighbor of neighbors) {
      if (unqueuedHoles[neighbor]) queue.push(neighbor);
      unqueuedHoles[neighbor] = 0;
    }
  }
}

function writeAverageColor({ data }: Raster, targetIndex: number, sourceIndices: number[]): void {
  for (let channel = 0; channel < 3; channel++) {
    let sum = 0;
    for (const index of sourceIndices) sum += data[4 * index + channel]!;
    data[4 * targetIndex + channel] = Math.round(sum / sourceIndices.length);
  }
}
