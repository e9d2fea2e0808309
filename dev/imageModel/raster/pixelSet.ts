import type { Point, Size } from '@/engine/geometry';

/** One byte per pixel, in row order: 1 for a member and 0 otherwise. */
export type PixelSet = Uint8Array;

export function selectPixels({ width, height }: Size, isMember: (pixelIndex: number) => boolean): PixelSet {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) pixels[index] = isMember(index) ? 1 : 0;
  return pixels;
}

export function listPixels(pixels: PixelSet): number[] {
  const indices: number[] = [];
  for (let index = pixels.indexOf(1); index >= 0; index = pixels.indexOf(1, index + 1)) indices.push(index);
  return indices;
}

export function getPixelPosition(pixelIndex: number, { width }: Size): Point {
  return { x: pixelIndex % width, y: Math.floor(pixelIndex / width) };
}

/** The adjacent pixels that lie inside the image, diagonals included. */
export function listNeighbors(pixelIndex: number, size: Size): number[] {
  const { x, y } = getPixelPosition(pixelIndex, size);
  const neighbors: number[] = [];
  for (let row = Math.max(0, y - 1); row <= Math.min(size.height - 1, y + 1); row++) {
    for (let column = Math.max(0, x - 1); column <= Math.min(size.width - 1, x + 1); column++) {
      if (row !== y || column !== x) neighbors.push(row * size.width + column);
    }
  }
  return neighbors;
}

export function findConnectedComponents(pixels: PixelSet, size: Size): number[][] {
  const unvisited = new Set(listPixels(pixels));
  const components: number[][] = [];
  for (const startIndex of unvisited) {
    unvisited.delete(startIndex);
    const component = [startIndex];
    for (const index of component) {
      component.push(...listNeighbors(index, size).filter(neighbor => unvisited.delete(neighbor)));
    }
    components.push(component);
  }
  return components;
}

/** Each pixel's chamfer distance to the nearest member of `pixels`. */
export function measureDistances(pixels: PixelSet, { width }: Size): Float32Array {
  const distances = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) distances[index] = pixels[index] ? 0 : Infinity;
  // Reversing the array rotates the image by 180 degrees, so the second pass propagates from the opposite corner.
  for (let pass = 0; pass < 2; pass++) {
    for (let index = 1; index < distances.length; index++) {
      const x = index % width;
      const aboveIndex = index - width;
      let distance = distances[index]!;
      if (x > 0) distance = Math.min(distance, distances[index - 1]! + 1);
      if (aboveIndex >= 0) {
        distance = Math.min(distance, distances[aboveIndex]! + 1);
        if (x > 0) distance = Math.min(distance, distances[aboveIndex - 1]! + Math.SQRT2);
        if (x < width - 1) distance = Math.min(distance, distances[aboveIndex + 1]! + Math.SQRT2);
      }
      distances[index] = distance;
    }
    distances.reverse();
  }
  return distances;
}
