import type { Point, Size } from '@/engine/geometry';

import { MIN_BOUNDARY_ALPHA, MIN_EDGE_ALPHA_STEP } from '../constants';

/** One flag per pixel, row by row. These functions define what the packed implementation must compute. */
export type PixelFlags = boolean[];

export function getPoint(index: number, size: Size): Point {
  return { x: index % size.width, y: Math.floor(index / size.width) };
}

/** Returns the indices of the pixels within `radius` of pixel `index`, in reading order. */
function getDiscIndices(index: number, radius: number, size: Size): number[] {
  const center = getPoint(index, size);
  const reach = Math.floor(radius);
  const indices = [];
  for (let y = Math.max(0, center.y - reach); y <= Math.min(size.height - 1, center.y + reach); y++) {
    for (let x = Math.max(0, center.x - reach); x <= Math.min(size.width - 1, center.x + reach); x++) {
      if ((x - center.x) ** 2 + (y - center.y) ** 2 <= radius ** 2) indices.push(y * size.width + x);
    }
  }
  return indices;
}

export function dilateFlags(flags: PixelFlags, radius: number, size: Size): PixelFlags {
  return flags.map((isSet, index) => isSet || getDiscIndices(index, radius, size).some(other => flags[other]));
}

/** Keeps the pixels that belong to a 2x2 block. */
export function keepBlocks(flags: PixelFlags, size: Size): PixelFlags {
  const isSet = (x: number, y: number) => x >= 0 && x < size.width && flags[y * size.width + x] === true;
  return flags.map((_, index) => {
    const { x, y } = getPoint(index, size);
    return [x - 1, x + 1].some(otherX =>
      [y - 1, y + 1].some(otherY => isSet(x, y) && isSet(otherX, y) && isSet(x, otherY) && isSet(otherX, otherY)),
    );
  });
}

/** The radius of the disc that holds a pixel's 8 neighbors. */
export const DIAGONAL_STEP = 1.5;

/** Grows `region` in place, by steps of at most `stepLength`, wherever `canStep` allows. */
export function growRegion(
  region: PixelFlags,
  size: Size,
  stepLength: number,
  canStep: (from: number, to: number) => boolean,
): void {
  const pending = region.flatMap((isSet, index) => (isSet ? [index] : []));
  for (let from = pending.pop(); from !== undefined; from = pending.pop()) {
    for (const to of getDiscIndices(from, stepLength, size)) {
      if (!region[to] && canStep(from, to)) {
        region[to] = true;
        pending.push(to);
      }
    }
  }
}

export function findReferenceRegion(alphas: number[], size: Size, point: Point, gapTolerance: number): PixelFlags {
  const boundary = alphas.map(alpha => alpha >= MIN_BOUNDARY_ALPHA);
  const open = dilateFlags(boundary, gapTolerance, size).map(isSet => !isSet);
  const narrow = dilateFlags(keepBlocks(open, size), gapTolerance, size).map(
    (isSet, index) => !isSet && !boundary[index],
  );

  const pointIndex = point.y * size.width + point.x;
  const getSquaredDistance = (index: number) =>
    (getPoint(index, size).x - point.x) ** 2 + (getPoint(index, size).y - point.y) ** 2;
  const [openIndex] = getDiscIndices(pointIndex, gapTolerance, size)
    .filter(index => open[index])
    .sort((first, second) => getSquaredDistance(first) - getSquaredDistance(second));

  const centers = alphas.map((_, index) => index === openIndex);
  growRegion(centers, size, 1, (_, to) => open[to]!);
  const openArea = dilateFlags(centers, gapTolerance, size);

  const narrowArea = dilateFlags(openArea, 1, size).map(
    (isSet, index) => narrow[index]! && !openArea[index] && (isSet || index === pointIndex),
  );
  growRegion(narrowArea, size, DIAGONAL_STEP, (_, to) => narrow[to]!);

  const region = openArea.map((isSet, index) => isSet || narrowArea[index]!);
  growRegion(
    region,
    size,
    1,
    (from, to) => boundary[to]! && (!boundary[from] || alphas[to]! >= alphas[from]! + MIN_EDGE_ALPHA_STEP),
  );
  return region;
}
