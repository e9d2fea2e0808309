import type { Size } from '@/engine/geometry';

import { BitMask } from './BitMask';
import type { RowRange } from './rowRange';

const ROWS_PER_BAND = 64;

/** A mask that is computed one band of rows at a time, on first use, and cached until those rows are invalidated. */
export class LazyMask {
  /** Valid only in prepared rows. */
  readonly mask: BitMask;
  private readonly computeRows: (mask: BitMask, rows: RowRange) => void;
  private readonly isBandValid: boolean[];

  /** `computeRows` receives the mask with `rows` cleared. */
  constructor(size: Size, computeRows: (mask: BitMask, rows: RowRange) => void) {
    this.mask = new BitMask(size);
    this.computeRows = computeRows;
    this.isBandValid = new Array<boolean>(Math.ceil(size.height / ROWS_PER_BAND)).fill(false);
  }

  readonly prepareRow = (y: number): void => {
    const top = y - (y % ROWS_PER_BAND);
    if (this.isBandValid[top / ROWS_PER_BAND]) return;
    const rows = { top, bottom: Math.min(top + ROWS_PER_BAND, this.mask.height) };
    this.mask.clearRows(rows);
    this.computeRows(this.mask, rows);
    this.isBandValid[top / ROWS_PER_BAND] = true;
  };

  prepareRows({ top, bottom }: RowRange): void {
    for (let y = top - (top % ROWS_PER_BAND); y < bottom; y += ROWS_PER_BAND) {
      this.prepareRow(y);
    }
  }

  invalidateRows({ top, bottom }: RowRange): void {
    this.isBandValid.fill(false, Math.floor(top / ROWS_PER_BAND), Math.ceil(bottom / ROWS_PER_BAND));
  }
}
