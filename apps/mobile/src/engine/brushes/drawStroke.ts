import type { SkCanvas } from '@shopify/react-native-skia';

import { intersectRects, type Rect } from '@/engine/geometry';
import { withDisposables, type ImagePatch } from '@/engine/raster';

import { drawPigment } from './pigment';
import { renderMarks } from './renderMarks';
import type { Stroke } from './stroke';
import { createCenterline, getMarkBounds } from './strokeGeometry';
import { listTiles, type Tile } from './tiles';
import type { Segment } from './types';

/** The segments that touch a tile, and the part of the tile that each can mark. */
type TileContent = { tile: Tile; segments: Segment[]; areas: Rect[] };

/** These bound the duration of a step, also in a tile that a scribble crosses many times. */
const SEGMENTS_PER_STEP = 16;
const ROWS_PER_STEP = 64;

function* iterateSegments(stroke: Stroke): Generator<Segment> {
  const [firstPoint, ...laterPoints] = stroke.points;
  if (firstPoint === undefined) return;
  const centerline = createCenterline(firstPoint, stroke);
  for (const point of laterPoints) yield* centerline.addPoint(point);
  yield* centerline.getRemainingSegments([]);
}

function addSegment(contentsByKey: Map<string, TileContent>, segment: Segment, stroke: Stroke): void {
  const bounds = getMarkBounds(segment.points, stroke);
  for (const tile of listTiles(bounds)) {
    const area = intersectRects(bounds, tile.cell);
    if (area === null) continue;
    const content = contentsByKey.get(tile.key) ?? { tile, segments: [], areas: [] };
    content.segments.push(segment);
    content.areas.push(area);
    contentsByKey.set(tile.key, content);
  }
}

function* drawTileInSteps(
  canvas: SkCanvas,
  { tile, segments, areas }: TileContent,
  stroke: Stroke,
  mask?: ImagePatch,
): Generator<void, void> {
  let image = renderMarks(tile, segments.splice(0, SEGMENTS_PER_STEP), stroke);
  yield;
  while (segments.length > 0) {
    image = withDisposables(track => renderMarks(tile, segments.splice(0, SEGMENTS_PER_STEP), stroke, track(image)));
    yield;
  }
  for (let y = tile.cell.y; y < tile.cell.y + tile.cell.height; y += ROWS_PER_STEP) {
    const bandAreas = areas.flatMap(area => intersectRects(area, { ...tile.cell, y, height: ROWS_PER_STEP }) ?? []);
    if (bandAreas.length > 0) drawPigment(canvas, { image, bounds: tile.bounds }, bandAreas, stroke, mask);
    yield;
  }
  image.dispose();
}

/** Does the work of `drawStroke` in short steps, for `TimeSlicer.runSteps`. */
export function* drawStrokeInSteps(canvas: SkCanvas, stroke: Stroke, mask?: ImagePatch): Generator<void, void> {
  const contentsByKey = new Map<string, TileContent>();
  for (const segment of iterateSegments(stroke)) {
    addSegment(contentsByKey, segment, stroke);
    yield;
  }
  for (const content of contentsByKey.values()) {
    yield* drawTileInSteps(canvas, content, stroke, mask);
  }
}

/**
 * Blends `stroke` into the layer that `canvas` draws on, in page coordinates. With `mask`, the stroke is multiplied
 * by the mask's alpha. The cost grows with the stroke's length, not with its bounds or the size of the page.
 */
export function drawStroke(canvas: SkCanvas, stroke: Stroke, mask?: ImagePatch): void {
  const steps = drawStrokeInSteps(canvas, stroke, mask);
  while (!steps.next().done) continue;
}
