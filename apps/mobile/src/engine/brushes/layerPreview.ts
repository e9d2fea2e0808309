import { ClipOp, FilterMode, MipmapMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { createRect, intersectRects, uniteRects, type Rect, type Size } from '@/engine/geometry';
import { copyPixels, renderImage } from '@/engine/raster';

import { listPageTiles, renderTile, TileImages, type Tile } from './tiles';

/** Blends the stroke into `canvas` inside `area`, which lies in `tile`. */
type DrawStrokeArea = (canvas: SkCanvas, tile: Tile, area: Rect) => void;

/**
 * A copy-on-write view of a layer with a live stroke applied. Changed tiles replace the layer's own pixels, so a
 * frame draws each page pixel once, however much of the page the stroke covers.
 */
export class LayerPreview {
  private readonly changedTiles = new TileImages();
  private readonly pageRect: Rect;
  private readonly pageTiles: Tile[];
  private dirtyRect: Rect | null = null;

  constructor(
    private readonly layerImage: SkImage | null,
    pageSize: Size,
    private readonly drawStrokeArea: DrawStrokeArea,
  ) {
    this.pageRect = createRect(pageSize);
    this.pageTiles = listPageTiles(this.pageRect, pageSize);
  }

  invalidateRect(rect: Rect): void {
    this.dirtyRect = uniteRects(this.dirtyRect ?? rect, rect);
  }

  draw(canvas: SkCanvas): void {
    this.drawEachCell(canvas, (tile, tileImage) => {
      const [image, { x, y }] = tileImage ? [tileImage, tile.bounds] : [this.layerImage, this.pageRect];
      if (image !== null) canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.None, null);
    });
  }

  /** Brings the changed tiles up to date with the stroke. */
  renderDirtyTiles(): void {
    for (const tile of this.pageTiles) {
      const area = this.dirtyRect && intersectRects(this.dirtyRect, tile.bounds);
      if (area !== null) this.changedTiles.set(tile, this.renderArea(tile, area));
    }
    this.dirtyRect = null;
  }

  /** Returns the layer with the stroke as one image, which the caller owns. */
  renderLayerImage(): SkImage {
    return renderImage(this.pageRect, canvas => {
      this.copyLayer(canvas);
      this.drawEachCell(canvas, (tile, tileImage) => {
        if (tileImage !== undefined) copyPixels(canvas, tileImage, tile.bounds);
      });
    });
  }

  dispose(): void {
    this.changedTiles.dispose();
  }

  /** The clips are not antialiased, so each device pixel belongs to exactly one cell at any zoom and rotation. */
  private drawEachCell(canvas: SkCanvas, drawCell: (tile: Tile, tileImage: SkImage | undefined) => void): void {
    this.renderDirtyTiles();
    for (const tile of this.pageTiles) {
      canvas.save();
      canvas.clipRect(tile.cell, ClipOp.Intersect, false);
      drawCell(tile, this.changedTiles.get(tile));
      canvas.restore();
    }
  }

  private copyLayer(canvas: SkCanvas): void {
    if (this.layerImage !== null) copyPixels(canvas, this.layerImage);
  }

  /** Returns a copy of `tile` in which `area` is rendered again from the layer and the stroke. */
  private renderArea(tile: Tile, area: Rect): SkImage {
    return renderTile(tile, canvas => {
      const previousImage = this.changedTiles.get(tile);
      if (previousImage !== undefined) {
        copyPixels(canvas, previousImage, tile.bounds);
        canvas.clipRect(area, ClipOp.Intersect, false);
        canvas.clear(Skia.Color('transparent'));
      }
      this.copyLayer(canvas);
      this.drawStrokeArea(canvas, tile, area);
    });
  }
}
