import type { SkImage } from '@shopify/react-native-skia';

import { createRect, inflateRect, intersectRects, type Rect, type Size } from '@/engine/geometry';
import { renderImage, type DrawCallback } from '@/engine/raster';

/** A changed tile is uploaded to the GPU, 256 kB at this size, and each tile of the page is one draw call a frame. */
const TILE_SIZE = 256;

/** A tile's image repeats this much of its neighbors, so that a scaled view has no seam between tiles. */
const GUTTER = 1;

/** `cell` is one square of the page's grid, and `bounds` is the cell with its gutter: the area of the tile's images. */
export type Tile = { key: string; cell: Rect; bounds: Rect };

/** Returns the tiles whose `bounds` overlap `rect`. */
export function listTiles(rect: Rect): Tile[] {
  const area = inflateRect(rect, GUTTER);
  const tiles: Tile[] = [];
  for (let y = Math.floor(area.y / TILE_SIZE) * TILE_SIZE; y < area.y + area.height; y += TILE_SIZE) {
    for (let x = Math.floor(area.x / TILE_SIZE) * TILE_SIZE; x < area.x + area.width; x += TILE_SIZE) {
      const cell = { x, y, width: TILE_SIZE, height: TILE_SIZE };
      tiles.push({ key: `${x},${y}`, cell, bounds: inflateRect(cell, GUTTER) });
    }
  }
  return tiles;
}

/** Like `listTiles`, without the tiles whose cell lies outside the page. */
export function listPageTiles(rect: Rect, pageSize: Size): Tile[] {
  return listTiles(rect).filter(tile => intersectRects(tile.cell, createRect(pageSize)) !== null);
}

/** Runs `draw` in page coordinates and returns the tile's pixels, which the caller disposes. */
export function renderTile({ bounds }: Tile, draw: DrawCallback): SkImage {
  return renderImage(bounds, canvas => {
    canvas.translate(-bounds.x, -bounds.y);
    draw(canvas);
  });
}

/** A sparse grid of images. It owns them and disposes each one that is replaced. */
export class TileImages {
  private readonly imagesByKey = new Map<string, SkImage>();

  get(tile: Tile): SkImage | undefined {
    return this.imagesByKey.get(tile.key);
  }

  set(tile: Tile, image: SkImage): void {
    this.get(tile)?.dispose();
    this.imagesByKey.set(tile.key, image);
  }

  dispose(): void {
    this.imagesByKey.forEach(image => image.dispose());
    this.imagesByKey.clear();
  }
}
