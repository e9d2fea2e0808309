import { type Color, mixColors, PAPER, readColor } from '../raster/color';
import { listNeighbors, listPixels, measureDistances, type PixelSet, selectPixels } from '../raster/pixelSet';
import type { Raster } from '../raster/raster';
import type { EditArea } from './editArea';

const LINE_FRINGE_WIDTH = 2;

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
  const isFillable = (index: number): boolean => holes[index] === 1 && !barriers[index] && !isKnown[index];
  const listKnownNeighbors = (index: number): number[] =>
    listNeighbors(index, image).filter(neighbor => isKnown[neighbor]);

  const holeIndices = listPixels(holes);
  for (const index of holeIndices) image.data.set(PAPER, 4 * index);
  let frontier = holeIndices.filter(index => isFillable(index) && listKnownNeighbors(index).length > 0);
  while (frontier.length > 0) {
    for (const index of frontier) {
      image.data.set(averageColors(image, listKnownNeighbors(index)).map(Math.round), 4 * index);
    }
    for (const index of frontier) isKnown[index] = 1;
    frontier = [...new Set(frontier.flatMap(index => listNeighbors(index, image).filter(isFillable)))];
  }
}

function averageColors(image: Raster, pixelIndices: number[]): Color {
  return pixelIndices.reduce((mean, index, count) => mixColors(mean, readColor(image, index), 1 / (count + 1)), PAPER);
}
