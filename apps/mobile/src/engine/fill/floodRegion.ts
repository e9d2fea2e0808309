import type { Point } from '@/engine/geometry';

import { BitMask } from './BitMask';
import type { FillMasks } from './FillMasks';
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
  centers.addComponent(open.mask, center, open.prepareRow);
  region.addDilated(centers, gapTolerance, centers.getRowsWithin(gapTolerance));
}

/** Adds the adjoining corners and gaps. Narrow pixels lead into no other open area, so this cannot leak. */
function addNarrowAreas(region: BitMask, { narrow }: FillMasks): void {
  narrow.prepareRows(region.getRowsWithin(1));
  for (const seed of region.findNeighbors(narrow.mask)) {
    region.addComponent(narrow.mask, seed, narrow.prepareRow);
  }
}

/** Extends the region under the adjoining lines while their alpha rises, so that no paper shows through their edge. */
function addLineEdges(region: BitMask, { boundary, boundaryAlphas, size }: FillMasks): void {
  const { width, height } = size;
  boundary.prepareRows(region.getRowsWithin(1));
  const pending = region.findNeighbors(boundary.mask);
  for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
    const { x, y } = next;
    if (region.hasPixel(x, y)) continue;
    region.addRun(y, x, x + 1);
    const index = y * width + x;
    const alpha = boundaryAlphas[index]!;
    if (alpha === 255) continue;
    if (x > 0 && boundaryAlphas[index - 1]! > alpha) pending.push({ x: x - 1, y });
    if (x < width - 1 && boundaryAlphas[index + 1]! > alpha) pending.push({ x: x + 1, y });
    for (let neighborY = y - 1; neighborY <= y + 1; neighborY += 2) {
      if (neighborY < 0 || neighborY >= height) continue;
      boundary.prepareRow(neighborY);
      if (boundaryAlphas[neighborY * width + x]! > alpha) pending.push({ x, y: neighborY });
    }
  }
}

/** Returns the pixels that a fill at the integer `point` covers. */
export function floodRegion(masks: FillMasks, point: Point): BitMask {
  const region = new BitMask(masks.size);
  const openPixel = findNearestOpenPixel(masks, point);
  if (openPixel === null) {
    masks.narrow.prepareRow(point.y);
    region.addComponent(masks.narrow.mask, point, masks.narrow.prepareRow);
  } else {
    addOpenArea(region, masks, openPixel);
    addNarrowAreas(region, masks);
  }
  addLineEdges(region, masks);
  return region;
}
