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

function listSegments(stroke: Stroke): Segment[] {
  const [firstPoint, ...laterPoints] = stroke.points;
  return firstPoint ? createCenterline(firstPoint, stroke).getRemainingSegments(laterPoints) : [];
}

function groupSegmentsByTile(stroke: Stroke): TileContent[] {
  const contentsByKey = new Map<string, TileContent>();
  for (const segment of listSegments(stroke)) {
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
  return [...contentsByKey.values()];
}

/**
 * Blends `stroke` into the layer that `canvas` draws on, in page coordinates. With `mask`, the stroke is multiplied
 * by the mask's alpha. The cost grows with the stroke's length, not with its bounds or the size of the page.
 */
export function drawStroke(canvas: SkCanvas, stroke: Stroke, mask?: ImagePatch): void {
  for (const { tile, segments, areas } of groupSegmentsByTile(stroke)) {
    withDisposables(track => {
      const image = track(renderMarks(tile, segments, stroke));
      drawPigment(canvas, { image, bounds: tile.bounds }, areas, stroke, mask);
    });
  }
}
