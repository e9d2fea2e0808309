import type { Size } from '@/engine/geometry';
import type { TimeSlicer } from '@/engine/scheduling';

import { BitMask } from './BitMask';
import { getBandHeight, type RowRange } from './rowRange';

/** A band is computed without yielding. This many pixels take less than a time slice, even at the largest tolerance. */
const PIXELS_PER_BAND = 98_304;

/** Replaces `rows` of `mask`. */
type ComputeRows = (mask: BitMask, rows: RowRange, slicer: TimeSlicer) => void | Promise<void>;

/** A mask that is computed one band of rows at a time, on first use, and cached until those rows are invalidated. */
export class LazyMask {
  /** Valid only in prepared rows. */
  readonly mask: BitMask;
  private readonly computeRows: ComputeRows;
  private readonly bandHeight: number;
  private readonly isBandValid: boolean[];

  constructor(size: Size, computeRows: ComputeRows) {
    this.mask = new BitMask(size);
    this.computeRows = computeRows;
    this.bandHeight = getBandHeight(size.width, PIXELS_PER_BAND);
    this.isBandValid = new Array<boolean>(Math.ceil(size.height / this.bandHeight)).fill(false);
  }

  /** Makes the bands that overlap `rows` valid, and returns all their rows. */
  async prepareRows(rows: RowRange, slicer: TimeSlicer): Promise<RowRange> {
    const firstBand = Math.floor(rows.top / this.bandHeight);
    const endBand = Math.ceil(rows.bottom / this.bandHeight);
    for (let band = firstBand; band < endBand; band++) {
      if (this.isBandValid[band]) continue;
      await this.computeRows(this.mask, this.getBandRows(band, band + 1), slicer);
      this.isBandValid[band] = true;
      await slicer.yieldIfExpired();
    }
    return this.getBandRows(firstBand, endBand);
  }

  invalidateRows({ top, bottom }: RowRange): void {
    this.isBandValid.fill(false, Math.floor(top / this.bandHeight), Math.ceil(bottom / this.bandHeight));
  }

  private getBandRows(firstBand: number, endBand: number): RowRange {
    return { top: firstBand * this.bandHeight, bottom: Math.min(endBand * this.bandHeight, this.mask.height) };
  }
}
