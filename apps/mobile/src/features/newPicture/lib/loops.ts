import {
  clampValue,
  createCirclePolygon,
  createRect,
  getBounds,
  getDistance,
  getPolygonArea,
  getRectCenter,
  type Point,
  type Size,
} from '@/engine/geometry';

import { MAX_LOOP_COUNT } from '../config/limits';
import { CLOSED_LOOP_COLORS, type LoopColor, OPEN_LOOP_COLOR } from '../config/loopColors';

/** A line closes itself when the gap between its ends is at most this fraction of its bounding box's diagonal. */
const MAX_GAP_FRACTION = 0.25;
/** The gap is searched within this fraction of the line's length from each end, so a line may overshoot its start. */
const END_LENGTH_FRACTION = 0.25;
/** A line that starts this close to an end of an open loop continues it. A fraction of the page width. */
const JOIN_DISTANCE_FRACTION = 0.09;
/** The side of the smallest square that a loop must equal in area. A fraction of the page width. */
const MIN_SIDE_FRACTION = 0.05;

/** `id` is 0 to `MAX_LOOP_COUNT - 1`, `points` are in page pixels, and `name` is empty until the user gives one. */
export type Loop = { id: number; points: Point[]; isClosed: boolean; name: string };

export type LineOutcome = { status: 'drawn'; loop: Loop } | { status: 'tooSmall' | 'tooMany' };

export function getLoopColor({ id, isClosed }: Loop): LoopColor {
  return (isClosed && CLOSED_LOOP_COLORS[id]) || OPEN_LOOP_COLOR;
}

/** Returns the part of `points` that forms a loop, or null when the ends are too far apart. */
function findClosedOutline(points: Point[]): Point[] | null {
  let totalLength = 0;
  const samples = points.map((point, index) => {
    totalLength += getDistance(points[index - 1] ?? point, point);
    return { point, index, length: totalLength };
  });
  const headSamples = samples.filter(({ length }) => length <= END_LENGTH_FRACTION * totalLength);
  const tailSamples = samples.filter(({ length }) => length >= (1 - END_LENGTH_FRACTION) * totalLength);

  let closest = { gap: Infinity, startIndex: 0, endIndex: 0 };
  for (const head of headSamples) {
    for (const tail of tailSamples) {
      const gap = getDistance(head.point, tail.point);
      if (gap < closest.gap) closest = { gap, startIndex: head.index, endIndex: tail.index };
    }
  }
  const { width, height } = getBounds(points);
  const isClosed = closest.gap <= MAX_GAP_FRACTION * Math.hypot(width, height);
  return isClosed ? points.slice(closest.startIndex, closest.endIndex + 1) : null;
}

/** Returns the open loop with the end nearest to `start`, with its points ordered toward that end. */
function findContinuedLoop(loops: Loop[], start: Point, maxDistance: number): Loop | undefined {
  const getEndDistance = ({ points }: Loop): number => getDistance(points.at(-1) ?? start, start);
  return loops
    .filter(({ isClosed }) => !isClosed)
    .flatMap(loop => [loop, { ...loop, points: [...loop.points].reverse() }])
    .filter(loop => getEndDistance(loop) <= maxDistance)
    .sort((first, second) => getEndDistance(first) - getEndDistance(second))[0];
}

function findUnusedId(loops: Loop[]): number {
  let id = 0;
  while (loops.some(loop => loop.id === id)) id += 1;
  return id;
}

/** Turns a drawn line into a new loop, or into the longer version of the open loop that it continues. */
export function convertLineToLoop(line: Point[], loops: Loop[], pageSize: Size): LineOutcome {
  const continuedLoop = line[0] && findContinuedLoop(loops, line[0], JOIN_DISTANCE_FRACTION * pageSize.width);
  const points = [...(continuedLoop?.points ?? []), ...line];
  const outline = findClosedOutline(points);
  const { width, height } = getBounds(points);
  const side = outline === null ? Math.max(width, height) : Math.sqrt(getPolygonArea(outline));
  if (side < MIN_SIDE_FRACTION * pageSize.width) return { status: 'tooSmall' };

  const id = continuedLoop?.id ?? findUnusedId(loops);
  if (id >= MAX_LOOP_COUNT) return { status: 'tooMany' };
  return { status: 'drawn', loop: { id, points: outline ?? points, isClosed: outline !== null, name: '' } };
}

export function convertRegionsToLoops(regions: { name: string; polygon: Point[] }[]): Loop[] {
  return regions.map(({ name, polygon }, id) => ({ id, name, points: polygon, isClosed: true }));
}

/** Moves `loop` by `offset`, as far as it stays on the page. */
export function moveLoop(loop: Loop, offset: Point, pageSize: Size): Loop {
  const bounds = getBounds(loop.points);
  const offsetX = clampValue(offset.x, -bounds.x, pageSize.width - bounds.x - bounds.width);
  const offsetY = clampValue(offset.y, -bounds.y, pageSize.height - bounds.y - bounds.height);
  return { ...loop, points: loop.points.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY })) };
}

/** Returns a circle in the center of the page, for the `addLoop` accessibility action. */
export function createCenteredLine(pageSize: Size): Point[] {
  return createCirclePolygon(getRectCenter(createRect(pageSize)), pageSize.width / 5);
}
