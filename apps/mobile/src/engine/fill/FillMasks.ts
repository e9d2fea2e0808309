import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import { readPixels } from '@/engine/raster';
import type { TimeSlicer } from '@/engine/scheduling';

import type { BitMask } from './BitMask';
import { MIN_BOUNDARY_ALPHA } from './constants';
import { LazyMask } from './LazyMask';
import { inflateRows, type RowRange } from './rowRange';

/** What a fill needs to know about a strokes layer, for a disc whose radius is `gapTolerance`. */
export class FillMasks {
  /** The pixels that count as line. */
  readonly boundary: LazyMask;
  /** The centers at which the disc touches no line. */
  readonly open: LazyMask;
  /** The corners and gaps between lines that the disc cannot enter. */
  readonly narrow: LazyMask;
  /** The alpha of each pixel, in rows of the masks' `stride`. Valid where `boundary` is. */
  readonly alphas: Uint8Array;
  readonly size: Size;
  gapTolerance = 0;
  /**
   * `open` without its one-pixel slivers. Where a tip narrows to the width of the disc, `open` breaks up into such
   * slivers; taken for areas of their own, they would leave holes in the fill.
   */
  private readonly wide: LazyMask;
  private strokes: SkImage | null = null;

  constructor(size: Size) {
    this.size = size;
    this.boundary = new LazyMask(size, (mask, rows) => this.computeBoundary(mask, rows));
    this.open = new LazyMask(size, (...band) => this.computeInverseDilation(this.boundary, ...band));
    this.wide = new LazyMask(size, (...band) => this.computeWide(...band));
    this.narrow = new LazyMask(size, (...band) => this.computeInverseDilation(this.wide, ...band));
    this.alphas = new Uint8Array(this.boundary.mask.stride * size.height);
  }

  /** Sets what rows are computed from. Cached rows stay valid for a new `strokes` until they are invalidated. */
  setInputs(strokes: SkImage | null, gapTolerance: number): void {
    this.strokes = strokes;
    if (gapTolerance !== this.gapTolerance) {
      this.gapTolerance = gapTolerance;
      this.invalidateDiscMasks({ top: 0, bottom: this.size.height });
    }
  }

  invalidateRows(rows: RowRange): void {
    this.boundary.invalidateRows(rows);
    this.invalidateDiscMasks(inflateRows(rows, 2 * this.gapTolerance + 1, this.size.height));
  }

  private invalidateDiscMasks(rows: RowRange): void {
    [this.open, this.wide, this.narrow].forEach(mask => mask.invalidateRows(rows));
  }

  private computeBoundary(mask: BitMask, rows: RowRange): void {
    const alphas = this.alphas.subarray(rows.top * mask.stride, rows.bottom * mask.stride).fill(0);
    mask.clearRows(rows);
    if (this.strokes === null) return;
    const rgba = readPixels(this.strokes, { x: 0, y: rows.top, width: mask.width, height: rows.bottom - rows.top });
    mask.addOpaquePixels(rgba, MIN_BOUNDARY_ALPHA, rows, alphas);
  }

  private async computeWide(mask: BitMask, rows: RowRange, slicer: TimeSlicer): Promise<void> {
    await this.open.prepareRows(inflateRows(rows, 1, this.size.height), slicer);
    mask.setBlocks(this.open.mask, rows);
  }

  /** Sets the pixels that are not boundary and are farther than `gapTolerance` from every pixel of `source`. */
  private async computeInverseDilation(
    source: LazyMask,
    mask: BitMask,
    rows: RowRange,
    slicer: TimeSlicer,
  ): Promise<void> {
    await source.prepareRows(inflateRows(rows, this.gapTolerance, this.size.height), slicer);
    mask.setDilated(source.mask, this.gapTolerance, rows);
    mask.invertUnion(this.boundary.mask, rows);
  }
}
