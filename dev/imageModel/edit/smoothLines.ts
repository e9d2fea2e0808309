import { getDistance, type Point } from '@/engine/geometry';

import { formatColor } from '../raster/color';
import { findConnectedComponents, getPixelPosition, listNeighbors, selectPixels } from '../raster/pixelSet';
import { drawOverlay, renderSvg } from '../raster/raster';
import { type EditArea, findInkColor } from './editArea';
import { inpaintHoles, selectLinesWithFringe } from './inpaint';
import { thinLines } from './thinLines';

/** Each version smooths over a different distance along the line, in pixels. */
const SMOOTHING_SIGMAS = [22, 14, 32];
/** A short line is smoothed over at most this fraction of its length, so that an eye stays round. */
const MAX_SIGMA_FRACTION = 1 / 16;
/** Bounds the time spent on a photo, which has far more line pixels than a sketch. */
const MAX_NODE_UPDATE_COUNT = 2e7;
const VISIBLE_DISPLACEMENT = 3;
const VISIBLE_NODE_COUNT = 16;
/** Lines that were already smooth are redrawn this much wider, so that Fix always changes something. */
const EMPHASIS_WIDTH = 4;
const MAX_GAP_IN_LINE_WIDTHS = 7;
const MAX_SPUR_IN_LINE_WIDTHS = 1.5;

/** A pixel of a line's centerline. */
type LineNode = Point & { pixelIndex: number; neighbors: LineNode[]; isInsideMask: boolean };

/** Redraws the lines inside the mask without their wobble, and closes small gaps between them. */
export async function smoothLines(area: EditArea, versionIndex: number): Promise<void> {
  const { image, mask } = area;
  const variantIndex = versionIndex % SMOOTHING_SIGMAS.length;
  const tracedLines = traceCenterlines(area).filter(nodes => nodes.some(node => node.isInsideMask));
  const maxGap = MAX_GAP_IN_LINE_WIDTHS * area.lineWidth;
  closeGaps(tracedLines.filter(nodes => nodes.length > 2 * maxGap).flat(), maxGap);
  const centerlines = tracedLines.map(nodes => removeSpurs(nodes, MAX_SPUR_IN_LINE_WIDTHS * area.lineWidth));
  const allNodes = centerlines.flat();
  for (const nodes of centerlines) {
    const sigma = Math.min(SMOOTHING_SIGMAS[variantIndex]!, MAX_SIGMA_FRACTION * nodes.length);
    smoothNodes(nodes, Math.min(2 * sigma ** 2, MAX_NODE_UPDATE_COUNT / allNodes.length));
  }

  const movedNodes = allNodes.filter(
    node => getDistance(node, getPixelPosition(node.pixelIndex, image)) > VISIBLE_DISPLACEMENT,
  );
  const lineWidth = area.lineWidth + (movedNodes.length < VISIBLE_NODE_COUNT ? EMPHASIS_WIDTH + variantIndex : 0);
  const newLines = await renderSvg(centerlines.map(nodes => drawCenterline(area, nodes, lineWidth)).join(''), image);
  const oldLines = selectLinesWithFringe(area);
  inpaintHoles(
    image,
    selectPixels(image, index => oldLines[index] === 1 && mask[index] === 1),
    selectPixels(image, index => (mask[index] ? newLines.data[4 * index + 3]! > 200 : oldLines[index] === 1)),
  );
  drawOverlay(image, newLines);
}

function traceCenterlines({ image, lines, mask }: EditArea): LineNode[][] {
  return findConnectedComponents(thinLines(lines, image), image).map(component => {
    const nodes = new Map<number, LineNode>();
    for (const pixelIndex of component) {
      const { x, y } = getPixelPosition(pixelIndex, image);
      nodes.set(pixelIndex, { x, y, pixelIndex, neighbors: [], isInsideMask: mask[pixelIndex] === 1 });
    }
    for (const node of nodes.values()) {
      const adjacentNodes = listNeighbors(node.pixelIndex, image).flatMap(index => nodes.get(index) ?? []);
      // A diagonal link is redundant when two straight links make the same connection.
      const straightNodes = adjacentNodes.filter(other => getDistance(node, other) === 1);
      node.neighbors = adjacentNodes.filter(other => !straightNodes.some(via => getDistance(via, other) === 1));
    }
    return [...nodes.values()];
  });
}

/** Thinning leaves a short branch at each sharp bend, which would pin the line there. */
function removeSpurs(nodes: LineNode[], maxLength: number): LineNode[] {
  const remainingNodes = new Set(nodes);
  for (const end of nodes.filter(node => node.neighbors.length === 1)) {
    const spur = [end];
    let next = end.neighbors[0];
    while (next?.neighbors.length === 2 && spur.length < maxLength) {
      spur.push(next);
      next = next.neighbors.find(neighbor => !spur.includes(neighbor));
    }
    if (!next || next.neighbors.length < 3) continue;
    next.neighbors = next.neighbors.filter(neighbor => !spur.includes(neighbor));
    spur.forEach(node => remainingNodes.delete(node));
  }
  return [...remainingNodes];
}

/** Links pairs of line ends that are near each other and point toward each other. */
function closeGaps(nodes: LineNode[], maxGap: number): void {
  const isEnd = (node: LineNode): boolean => node.isInsideMask && node.neighbors.length === 1;
  const pointsAt = (end: LineNode, target: LineNode): boolean =>
    getDistance(end, target) < getDistance(end.neighbors[0]!, target);
  const ends = nodes.filter(isEnd);
  for (const end of ends) {
    const matchingEnd = ends.find(
      other =>
        other !== end &&
        isEnd(other) &&
        getDistance(end, other) < maxGap &&
        pointsAt(end, other) &&
        pointsAt(other, end),
    );
    if (!matchingEnd || !isEnd(end)) continue;
    end.neighbors.push(matchingEnd);
    matchingEnd.neighbors.push(end);
  }
}

/** Averaging shrinks curves. The shrinkage of a second, equal pass estimates that of the first, and is added back. */
function smoothNodes(nodes: LineNode[], iterationCount: number): void {
  const movableNodes = nodes.filter(node => node.isInsideMask && node.neighbors.length === 2);
  averageWithNeighbors(movableNodes, iterationCount);
  const firstPassPositions = movableNodes.map(({ x, y }) => ({ x, y }));
  averageWithNeighbors(movableNodes, iterationCount);
  movableNodes.forEach((node, index) => {
    node.x = 2 * firstPassPositions[index]!.x - node.x;
    node.y = 2 * firstPassPositions[index]!.y - node.y;
  });
}

function averageWithNeighbors(nodes: LineNode[], iterationCount: number): void {
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    for (const node of nodes) {
      const previous = node.neighbors[0]!;
      const next = node.neighbors[1]!;
      node.x = (previous.x + 2 * node.x + next.x) / 4;
      node.y = (previous.y + 2 * node.y + next.y) / 4;
    }
  }
}

function drawCenterline({ image, ink }: EditArea, nodes: LineNode[], lineWidth: number): string {
  const visibleNodes = nodes.filter(node => node.isInsideMask);
  const color =
    findInkColor(
      image,
      visibleNodes.map(node => node.pixelIndex),
    ) ?? ink;
  const formatPoint = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const segments = visibleNodes.flatMap(node =>
    [node, ...node.neighbors].map(other => `M${formatPoint(node)}L${formatPoint(other)}`),
  );
  return `<path d="${segments.join('')}" stroke="${formatColor(color)}" stroke-width="${lineWidth}"/>`;
}
