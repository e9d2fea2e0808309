import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { createRect, intersectRects, uniteRects, type Rect, type Size } from '@/engine/geometry';
import { drawImageAt } from '@/engine/raster';

import { listTiles, renderTile, TileImages, type Tile } from './tiles';

/** Blends the stroke into `canvas` inside `area`, which lies in `tile`. */
type DrawStrokeArea = (canvas: SkCanvas, tile: Tile, area: Rect) => void;

/**
 * A copy-on-write view of a layer with a live stroke applied. Changed tiles replace the layer's own pixels, so a
 * frame draws each page pixel once, however much of the page the stroke covers.
 */
export class LayerPreview {
  private readonly changedTiles = new TileImages();
  private readonly pageRect: Rect;
  /** Every tile of the page, cropped to it. */
  private readonly pageTiles: Tile[];
  private dirtyRect: Rect | null = null;

  constructor(
    private readonly layerImage: SkImage | null,
    pageSize: Size,
    private readonly drawStrokeArea: DrawStrokeArea,
  ) {
    this.pageRect = createRect(pageSize);
    this.pageTiles = listTiles(this.pageRect).map(tile => ({ ...tile, ...intersectRects(tile, this.pageRect) }));
  }

  invalidateRect(rect: Rect): void {
    this.dirtyRect = uniteRects(this.dirtyRect ?? rect, rect);
  }

  draw(canvas: SkCanvas): void {
    this.renderDirtyTiles();
    for (const tile of this.pageTiles) {
      const tileImage = this.changedTiles.get(tile);
      const image = tileImage ?? this.layerImage;
      if (image !== null) {
        const source = tileImage ? createRect(tile) : tile;
        // Without a paint the edges are not antialiased, so adjacent tiles leave no seam at any zoom or rotation.
        canvas.drawImageRectOptions(image, source, tile, FilterMode.Linear, MipmapMode.None, null);
      }
    }
  }

  writeChangedTiles(canvas: SkCanvas): void {
    this.renderDirtyTiles();
    for (const tile of this.pageTiles) {
      const image = this.changedTiles.get(tile);
      if (image !== undefined) drawImageAt(canvas, image, tile, { blendMode: BlendMode.Src });
    }
  }

  dispose(): void {
    this.changedTiles.dispose();
  }

  private renderDirtyTiles(): void {
    const dirtyRect = this.dirtyRect && intersectRects(this.dirtyRect, this.pageRect);
    this.dirtyRect = null;
    if (dirtyRect === null) return;

    for (const tile of listTiles(dirtyRect)) {
      this.changedTiles.set(tile, this.renderArea(tile, intersectRects(dirtyRect, tile) ?? tile));
    }
  }

  /** Returns a copy of `tile` in which `area` is rendered again from the layer and the stroke. */
  private renderArea(tile: Tile, area: Rect): SkImage {
    return renderTile(tile, canvas => {
      const previousImage = this.changedTiles.get(tile);
      if (previousImage !== undefined) {
        drawImageAt(canvas, previousImage, tile, { blendMode: BlendMode.Src });
        canvas.clipRect(area, ClipOp.Intersect, false);
        canvas.clear(Skia.Color('transparent'));
      }
      if (this.layerImage !== null) {
        drawImageAt(canvas, this.layerImage, this.pageRect, { blendMode: BlendMode.Src });
      }
      this.drawStrokeArea(canvas, tile, area);
    });
  }
}
