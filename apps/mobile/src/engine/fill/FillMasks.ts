import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import { readPixels } from '@/engine/raster';

import type { BitMask } from './BitMask';
import { MIN_BOUNDARY_ALPHA } from './constants';
import { LazyMask } from './LazyMask';
import { findOpaqueRuns } from './maskImage';
import { inflateRows, type RowRange } from './rowRange';

/** What a fill needs to know about a strokes layer, for a disc whose radius is `gapTolerance`. */
export class FillMasks {
  /** The pixels that count as line. */
  readonly boundary: LazyMask;
  /** The centers at which the disc touches no line. */
  readonly open: LazyMask;
  /** The corners and gaps between lines that the disc cannot enter. */
  readonly narrow: LazyMask;
  /** The alpha of each `boundary` pixel and 0 elsewhere, row by row. Valid where `boundary` is. */
  readonly boundaryAlphas: Uint8Array;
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
    this.boundaryAlphas = new Uint8Array(size.width * size.height);
    this.boundary = new LazyMask(size, (mask, rows) => this.computeBoundary(mask, rows));
    this.open = new LazyMask(size, (mask, rows) => this.computeInverseDilation(this.boundary, mask, rows));
    this.wide = new LazyMask(size, (mask, rows) => this.computeWide(mask, rows));
    this.narrow = new LazyMask(size, (mask, rows) => this.computeInverseDilation(this.wide, mask, rows));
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

  private computeBoundary(mask: BitMask, { top, bottom }: RowRange): void {
    const { width } = this.size;
    const alphas = this.boundaryAlphas.subarray(top * width, bottom * width).fill(0);
    if (this.strokes === null) return;
    const rgba = readPixels(this.strokes, { x: 0, y: top, width, height: bottom - top });
    for (const { y, left, right } of findOpaqueRuns(rgba, width, MIN_BOUNDARY_ALPHA)) {
      mask.addRun(top + y, left, right);
      for (let index = y * width + left, end = y * width + right; index < end; index++) {
        alphas[index] = rgba[index * 4 + 3]!;
      }
    }
  }

  private computeWide(mask: BitMask, rows: RowRange): void {
    this.open.prepareRows(inflateRows(rows, 1, this.size.height));
    mask.setBlocks(this.open.mask, rows);
  }

  /** Sets the pixels that are not boundary and are farther than `gapTolerance` from every pixel of `source`. */
  private computeInverseDilation(source: LazyMask, mask: BitMask, rows: RowRange): void {
    source.prepareRows(inflateRows(rows, this.gapTolerance, this.size.height));
    mask.setDilated(source.mask, this.gapTolerance, rows);
    mask.invertUnion(this.boundary.mask, rows);
  }
}
