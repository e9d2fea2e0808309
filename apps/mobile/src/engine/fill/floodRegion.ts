import type { Point } from '@/engine/geometry';

import { BitMask } from './BitMask';
import { MIN_EDGE_ALPHA_STEP } from './constants';
import type { FillMasks } from './FillMasks';
import type { LazyMask } from './LazyMask';
import { inflateRows } from './rowRange';

/** Searches the disc around `point`. Of equally near pixels, the first in reading order wins. */
function findNearestOpenPixel({ open, gapTolerance, size }: FillMasks, point: Point): Point | null {
  const rows = inflateRows({ top: point.y, bottom: point.y + 1 }, gapTolerance, size.height);
  open.prepareRows(rows);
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
function addOpenArea(region: BitMask, { open, gapTolerance, size }: FillMasks, center: Point): void {
  const centers = new BitMask(size);
  centers.addComponent(open.mask, center, { connectivity: 4, prepareRow: open.prepareRow });
  region.setDilated(centers, gapTolerance, centers.getRowsWithin(gapTolerance));
}

/**
 * Adds the corners and gaps that contain `seeds`. Narrow pixels lead into no other open area, so this cannot leak.
 * The last pixels of a sharp tip share only corners, hence the 8-connectivity.
 */
function addNarrowAreas(region: BitMask, { narrow, size }: FillMasks, seeds: Point[]): void {
  const visited = new BitMask(size);
  for (const seed of seeds) {
    narrow.prepareRow(seed.y);
    const runs = visited.addComponent(narrow.mask, seed, { connectivity: 8, prepareRow: narrow.prepareRow });
    runs.forEach(({ y, left, right }) => region.addRun(y, left, right));
  }
}

function findNeighbors(region: BitMask, candidates: LazyMask): Point[] {
  candidates.prepareRows(region.getRowsWithin(1));
  return region.findNeighbors(candidates.mask);
}

/** Extends the region under the adjoining lines while their alpha rises, so that no paper shows through their edge. */
function addLineEdges(region: BitMask, { boundary, boundaryAlphas, size }: FillMasks): void {
  const { width, height } = size;
  const pending = findNeighbors(region, boundary);
  for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
    const { x, y } = next;
    if (region.hasPixel(x, y)) continue;
    region.addRun(y, x, x + 1);
    const index = y * width + x;
    const minAlpha = boundaryAlphas[index]! + MIN_EDGE_ALPHA_STEP;
    if (minAlpha > 255) continue;
    if (x > 0 && boundaryAlphas[index - 1]! >= minAlpha) pending.push({ x: x - 1, y });
    if (x < width - 1 && boundaryAlphas[index + 1]! >= minAlpha) pending.push({ x: x + 1, y });
    for (let neighborY = y - 1; neighborY <= y + 1; neighborY += 2) {
      if (neighborY < 0 || neighborY >= height) continue;
      boundary.prepareRow(neighborY);
      if (boundaryAlphas[neighborY * width + x]! >= minAlpha) pending.push({ x, y: neighborY });
    }
  }
}

/** Returns the pixels that a fill at the integer `point` covers. */
export function floodRegion(masks: FillMasks, point: Point): BitMask {
  const region = new BitMask(masks.size);
  const openPixel = findNearestOpenPixel(masks, point);
  if (openPixel === null) {
    addNarrowAreas(region, masks, [point]);
  } else {
    addOpenArea(region, masks, openPixel);
    addNarrowAreas(region, masks, findNeighbors(region, masks.narrow));
  }
  addLineEdges(region, masks);
  return region;
}
