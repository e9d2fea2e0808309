import type { Point } from '@/engine/geometry';
import type { TimeSlicer } from '@/engine/scheduling';

import { BitMask } from './BitMask';
import { MIN_BOUNDARY_ALPHA, MIN_EDGE_ALPHA_STEP } from './constants';
import type { FillMasks } from './FillMasks';
import { Flood } from './Flood';
import { forEachRowBatch } from './forEachRowBatch';
import type { LazyMask } from './LazyMask';
import { inflateRows } from './rowRange';

/** How many pixels a fill can continue under a line before its alpha has no room left to rise. */
const MAX_EDGE_WIDTH = 1 + Math.floor((255 - MIN_BOUNDARY_ALPHA) / MIN_EDGE_ALPHA_STEP);

/** Searches the disc around `point`. Of equally near pixels, the first in reading order wins. */
async function findNearestOpenPixel(
  { open, gapTolerance, size }: FillMasks,
  point: Point,
  slicer: TimeSlicer,
): Promise<Point | null> {
  const rows = inflateRows({ top: point.y, bottom: point.y + 1 }, gapTolerance, size.height);
  await open.prepareRows(rows, slicer);
  let nearest: Point | null = null;
  let nearestSquaredDistance = gapTolerance ** 2 + 1;
  for (let y = rows.top; y < rows.bottom; y++) {
    for (let x = Math.max(0, point.x - gapTolerance); x <= Math.min(size.width - 1, point.x + gapTolerance); x++) {
      const squaredDistance = (x - point.x) ** 2 + (y - point.y) ** 2;
      if (squaredDistance < nearestSquaredDistance && open.mask.hasPixel(x, y)) {
        nearest = { x, y };
        nearestSquaredDistance = squaredDistance;
      }
    }
  }
  return nearest;
}

/** Adds every pixel that the disc covers as it moves from `center` without touching a line. */
async function addOpenArea(
  region: BitMask,
  { open, gapTolerance }: FillMasks,
  center: Point,
  slicer: TimeSlicer,
): Promise<void> {
  const centers = new Flood(open, 4);
  centers.addSeed(center.x, center.y);
  await centers.expandSeeds(slicer);
  await forEachRowBatch(centers.mask.getRowsWithin(gapTolerance), region.width, slicer, rows =>
    region.setDilated(centers.mask, gapTolerance, rows),
  );
}

/**
 * Returns a flood that adds corners and gaps to `region`. Narrow pixels lead into no other open area, so it cannot leak.
 * The last pixels of a sharp tip share only corners, hence the 8-connectivity.
 */
function createNarrowFlood(region: BitMask, narrow: LazyMask): Flood {
  return new Flood(narrow, 8, ({ y, left, right }) => region.addRun(y, left, right));
}

/** Adds the corner or gap that contains `point`. */
async function addNarrowArea(region: BitMask, { narrow }: FillMasks, point: Point, slicer: TimeSlicer): Promise<void> {
  const flood = createNarrowFlood(region, narrow);
  await narrow.prepareRows({ top: point.y, bottom: point.y + 1 }, slicer);
  flood.addSeed(point.x, point.y);
  await flood.expandSeeds(slicer);
}

/** Adds the corners and gaps that adjoin the region. */
async function addAdjoiningNarrowAreas(region: BitMask, { narrow }: FillMasks, slicer: TimeSlicer): Promise<void> {
  const flood = createNarrowFlood(region, narrow);
  await narrow.prepareRows(region.getRowsWithin(1), slicer);
  await forEachRowBatch(region.getRowsWithin(1), region.width, slicer, rows => {
    region.forEachNeighbor(narrow.mask, rows, (x, y) => flood.addSeed(x, y));
    return flood.expandSeeds(slicer);
  });
}

/** Extends the region under the adjoining lines while their alpha rises, so that no paper shows through their edge. */
async function addLineEdges(region: BitMask, { boundary, alphas }: FillMasks, slicer: TimeSlicer): Promise<void> {
  const { width, height, stride } = region;
  // The recursion is at most `MAX_EDGE_WIDTH` deep.
  function addEdgePixel(x: number, y: number): void {
    if (!region.addPixel(x, y)) return;
    const index = y * stride + x;
    const minAlpha = alphas[index]! + MIN_EDGE_ALPHA_STEP;
    if (minAlpha > 255) return;
    if (x > 0 && alphas[index - 1]! >= minAlpha) addEdgePixel(x - 1, y);
    if (x < width - 1 && alphas[index + 1]! >= minAlpha) addEdgePixel(x + 1, y);
    if (y > 0 && alphas[index - stride]! >= minAlpha) addEdgePixel(x, y - 1);
    if (y < height - 1 && alphas[index + stride]! >= minAlpha) addEdgePixel(x, y + 1);
  }

  const interior = region.createCopy();
  await boundary.prepareRows(interior.getRowsWithin(MAX_EDGE_WIDTH), slicer);
  await forEachRowBatch(interior.getRowsWithin(1), width, slicer, rows =>
    interior.forEachNeighbor(boundary.mask, rows, addEdgePixel),
  );
}

/** Returns the pixels that a fill at the integer `point` covers. */
export async function floodRegion(masks: FillMasks, point: Point, slicer: TimeSlicer): Promise<BitMask> {
  const region = new BitMask(masks.size);
  const openPixel = await findNearestOpenPixel(masks, point, slicer);
  if (openPixel === null) {
    await addNarrowArea(region, masks, point, slicer);
  } else {
    await addOpenArea(region, masks, openPixel, slicer);
    await addAdjoiningNarrowAreas(region, masks, slicer);
  }
  await addLineEdges(region, masks, slicer);
  return region;
}
