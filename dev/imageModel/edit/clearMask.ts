import { getBounds, getDistance, getRectCenter, type Point } from '@/engine/geometry';

import { type Color, formatColor } from '../raster/color';
import { findConnectedComponents, getPixelPosition, measureDistances, selectPixels } from '../raster/pixelSet';
import { drawOverlay, renderSvg } from '../raster/raster';
import { type EditArea, findInkColor } from './editArea';
import { inpaintHoles, selectLinesWithFringe } from './inpaint';

/** A line's direction is measured over this distance outside the mask. */
const RING_WIDTH = 28;
const RING_EDGE_WIDTH = 3;
/** Two crossings belong to one line when each points at the other, within this cosine. */
const MIN_ALIGNMENT = 0.85;

/** Where a line enters the mask. `direction` is a unit vector that points inward. */
type Crossing = { position: Point; direction: Point; color: Color };

/** Erases the masked pixels, continuing the ground colors and any line that passes through, such as a horizon. */
export async function clearMask(area: EditArea): Promise<void> {
  const { image, mask, lineWidth } = area;
  const paths = pairCrossings(findCrossings(area)).map(([start, end]) => drawConnectingLine(start, end, lineWidth));
  const connectingLines = await renderSvg(paths.join(''), image);
  const oldLines = selectLinesWithFringe(area);
  const barriers = selectPixels(image, index =>
    mask[index] ? connectingLines.data[4 * index + 3]! > 200 : oldLines[index] === 1,
  );
  inpaintHoles(image, mask, barriers);
  drawOverlay(image, connectingLines);
}

function findCrossings({ image, mask, lines, ink }: EditArea): Crossing[] {
  const distances = measureDistances(mask, image);
  const ringLines = selectPixels(image, index => lines[index] === 1 && !mask[index] && distances[index]! <= RING_WIDTH);
  const findCenter = (indices: number[]): Point =>
    getRectCenter(getBounds(indices.map(index => getPixelPosition(index, image))));

  return findConnectedComponents(ringLines, image).flatMap(component => {
    const innerEdge = component.filter(index => distances[index]! <= RING_EDGE_WIDTH);
    const outerEdge = component.filter(index => distances[index]! > RING_WIDTH - RING_EDGE_WIDTH);
    if (innerEdge.length === 0 || outerEdge.length === 0) return [];
    const position = findCenter(innerEdge);
    return {
      position,
      direction: getUnitVector(findCenter(outerEdge), position),
      color: findInkColor(image, component) ?? ink,
    };
  });
}

/** Pairs the best aligned crossings first. */
function pairCrossings(crossings: Crossing[]): [Crossing, Crossing][] {
  const candidates = crossings
    .flatMap((start, index) => crossings.slice(index + 1).map((end): [Crossing, Crossing] => [start, end]))
    .filter(pair => measureAlignment(...pair) >= MIN_ALIGNMENT)
    .sort((first, second) => measureAlignment(...second) - measureAlignment(...first));
  const pairs: [Crossing, Crossing][] = [];
  const paired = new Set<Crossing>();
  for (const [start, end] of candidates) {
    if (paired.has(start) || paired.has(end)) continue;
    paired.add(start).add(end);
    pairs.push([start, end]);
  }
  return pairs;
}

function measureAlignment(start: Crossing, end: Crossing): number {
  const { x, y } = getUnitVector(start.position, end.position);
  return Math.min(start.direction.x * x + start.direction.y * y, -end.direction.x * x - end.direction.y * y);
}

function getUnitVector(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

function drawConnectingLine(start: Crossing, end: Crossing, lineWidth: number): string {
  const handleLength = getDistance(start.position, end.position) / 3;
  const formatPoint = ({ position, direction }: Crossing, distance: number): string =>
    `${position.x + direction.x * distance} ${position.y + direction.y * distance}`;
  const path = `M${formatPoint(start, 0)}C${formatPoint(start, handleLength)} ${formatPoint(end, handleLength)} ${formatPoint(end, 0)}`;
  return `<path d="${path}" fill="none" stroke="${formatColor(start.color)}" stroke-width="${lineWidth}"/>`;
}
