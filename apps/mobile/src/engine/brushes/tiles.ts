import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { renderImage, type DrawCallback } from '@/engine/raster';

/** A changed tile is uploaded to the GPU, 256 kB at this size, and each tile of the page is one draw call a frame. */
const TILE_SIZE = 256;

/** A cell of the page's tile grid. */
export type Tile = Rect & { key: string };

/** Returns the tiles that `rect` touches. */
export function listTiles(rect: Rect): Tile[] {
  const tiles: Tile[] = [];
  for (let y = Math.floor(rect.y / TILE_SIZE) * TILE_SIZE; y < rect.y + rect.height; y += TILE_SIZE) {
    for (let x = Math.floor(rect.x / TILE_SIZE) * TILE_SIZE; x < rect.x + rect.width; x += TILE_SIZE) {
      tiles.push({ x, y, width: TILE_SIZE, height: TILE_SIZE, key: `${x},${y}` });
    }
  }
  return tiles;
}

/** Runs `draw` in page coordinates and returns the pixels of `tile`, which the caller disposes. */
export function renderTile(tile: Tile, draw: DrawCallback): SkImage {
  return renderImage(tile, canvas => {
    canvas.translate(-tile.x, -tile.y);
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
