import type { Size } from '@/engine/geometry';

import { dilateEdges } from './dilateEdges';
import { inflateRows, type RowRange } from './rowRange';
import { thresholdAlphas } from './thresholdAlphas';

const BITS_PER_WORD = 32;
const FULL_WORD = -1;

/** The pixels of row `y` from `left` up to, but not including, `right`. */
export type Run = { y: number; left: number; right: number };

function getLowestBitIndex(word: number): number {
  return 31 - Math.clz32(word & -word);
}

/** Returns the bits of the word that holds pixel `left`, from that pixel on. */
function getBitsFrom(left: number): number {
  return FULL_WORD << (left & 31);
}

/** Returns the bits of the word that holds pixel `right - 1`, up to that pixel. */
function getBitsBefore(right: number): number {
  return (FULL_WORD >>> (-right & 31)) | 0;
}

/**
 * A set of pixels, packed 32 to a word so that an interpreter handles 32 in one step.
 * Pixel `x` is bit `x & 31` of word `x >> 5` of its row, and the bits past `width` are always 0.
 * Masks that meet in one method have the same size.
 */
export class BitMask {
  readonly width: number;
  readonly height: number;
  /** `width`, rounded up to whole words. */
  readonly stride: number;
  private readonly wordsPerRow: number;
  private readonly words: Int32Array;
  /** No pixel outside these rows was ever set. They keep the cost of a small region independent of the page size. */
  private readonly usedRows: RowRange;

  constructor({ width, height }: Size) {
    this.width = width;
    this.height = height;
    this.wordsPerRow = Math.ceil(width / BITS_PER_WORD);
    this.stride = this.wordsPerRow * BITS_PER_WORD;
    this.words = new Int32Array(this.wordsPerRow * height);
    this.usedRows = { top: height, bottom: 0 };
  }

  /** Returns rows that contain every pixel within `margin` of the mask. */
  getRowsWithin(margin: number): RowRange {
    return inflateRows(this.usedRows, margin, this.height);
  }

  hasPixel(x: number, y: number): boolean {
    return (this.words[y * this.wordsPerRow + (x >> 5)]! & (1 << (x & 31))) !== 0;
  }

  /** Returns whether the pixel is new to the mask. */
  addPixel(x: number, y: number): boolean {
    const index = y * this.wordsPerRow + (x >> 5);
    const word = this.words[index]!;
    const bit = 1 << (x & 31);
    if ((word & bit) !== 0) return false;
    this.words[index] = word | bit;
    if (word === 0) this.markRowsUsed(y, y + 1);
    return true;
  }

  addRun(y: number, left: number, right: number): void {
    const { words } = this;
    const firstIndex = y * this.wordsPerRow + (left >> 5);
    const lastIndex = y * this.wordsPerRow + ((right - 1) >> 5);
    if (firstIndex === lastIndex) {
      words[firstIndex]! |= getBitsFrom(left) & getBitsBefore(right);
    } else {
      words[firstIndex]! |= getBitsFrom(left);
      if (lastIndex > firstIndex + 1) words.fill(FULL_WORD, firstIndex + 1, lastIndex);
      words[lastIndex]! |= getBitsBefore(right);
    }
    this.markRowsUsed(y, y + 1);
  }

  createCopy(): BitMask {
    const copy = new BitMask(this);
    copy.copyRows(this, this.usedRows);
    return copy;
  }

  clearRows(rows: RowRange): void {
    this.getRowWords(rows).fill(0);
  }

  /**
   * Adds the pixels of `rgba`, which holds `rows`, whose alpha is at least `minAlpha`. Every alpha is copied to
   * `alphas`, which holds `stride` cleared bytes for each of `rows`.
   */
  addOpaquePixels(rgba: Uint8Array, minAlpha: number, rows: RowRange, alphas: Uint8Array): void {
    thresholdAlphas(rgba, this.width, minAlpha, { words: this.getRowWords(rows), alphas, stride: this.stride });
    this.markRowsUsed(rows.top, rows.bottom);
  }

  /** Replaces `rows` with the pixels that are in neither this mask nor `other`. */
  invertUnion(other: BitMask, rows: RowRange): void {
    const { words } = this;
    const otherWords = other.words;
    for (let index = rows.top * this.wordsPerRow, end = rows.bottom * this.wordsPerRow; index < end; index++) {
      words[index] = ~(words[index]! | otherWords[index]!);
    }
    this.clearPadding(rows);
    this.markRowsUsed(rows.top, rows.bottom);
  }

  /** Replaces `rows` with the pixels whose distance to a pixel of `source` is at most `radius` (0..31). */
  setDilated(source: BitMask, radius: number, rows: RowRange): void {
    this.copyRows(source, rows);
    dilateEdges({ sourceWords: source.words, words: this.words, wordsPerRow: this.wordsPerRow }, radius, rows);
    this.clearPadding(rows);
  }

  /** Replaces `rows` with the pixels that belong to a 2x2 block of pixels of `source`. */
  setBlocks(source: BitMask, rows: RowRange): void {
    const { words, wordsPerRow } = this;
    const sourceWords = source.words;
    this.copyRows(source, rows);
    for (let index = rows.top * wordsPerRow, end = rows.bottom * wordsPerRow; index < end; index++) {
      const word = sourceWords[index]!;
      if (word === 0 || (word & sourceWords[index + wordsPerRow]!) === FULL_WORD) continue;
      const lowerBlocks = source.findBlocks(index, wordsPerRow);
      if (lowerBlocks !== word) words[index] = lowerBlocks | source.findBlocks(index, -wordsPerRow);
    }
  }

  /** Adds each run of `passable` in row `y` that overlaps `left..right` and is new to this mask, also to `runs`. */
  addOverlappingRuns(passable: BitMask, y: number, left: number, right: number, runs: Run[]): void {
    const { words } = this;
    const passableWords = passable.words;
    const rowStart = y * this.wordsPerRow;
    const firstIndex = rowStart + (left >> 5);
    const lastIndex = rowStart + ((right - 1) >> 5);
    for (let index = firstIndex; index <= lastIndex; index++) {
      let bits = passableWords[index]! & ~words[index]!;
      if (bits === 0) continue;
      if (index === firstIndex) bits &= getBitsFrom(left);
      if (index === lastIndex) bits &= getBitsBefore(right);
      if (bits === 0) continue;
      const x = (index - rowStart) * BITS_PER_WORD + getLowestBitIndex(bits);
      const run = {
        y,
        left: x > left ? x : passable.findPreviousPixel(x, y, false) + 1,
        right: passable.findNextPixel(x, y, false),
      };
      this.addRun(y, run.left, run.right);
      runs.push(run);
      if (run.right >= right) return;
      // Continues with the word in which the run ends.
      index = rowStart + (run.right >> 5) - 1;
    }
  }

  /** Visits the pixels of `candidates` in `rows` that are outside this mask and share a side with one of its pixels. */
  forEachNeighbor(candidates: BitMask, { top, bottom }: RowRange, visitPixel: (x: number, y: number) => void): void {
    const { words, wordsPerRow } = this;
    const candidateWords = candidates.words;
    for (let index = top * wordsPerRow, end = bottom * wordsPerRow; index < end; index++) {
      if (candidateWords[index] === 0) continue;
      const word = words[index]!;
      const outside = candidateWords[index]! & ~word;
      const column = index % wordsPerRow;
      let adjacent = (word << 1) | (word >>> 1) | words[index - wordsPerRow]! | words[index + wordsPerRow]!;
      if ((outside & 1) !== 0 && column > 0) adjacent |= words[index - 1]! >>> 31;
      if (outside >>> 31 !== 0 && column < wordsPerRow - 1) adjacent |= words[index + 1]! << 31;
      for (let bits = outside & adjacent; bits !== 0; bits &= bits - 1) {
        visitPixel(column * BITS_PER_WORD + getLowestBitIndex(bits), (index - column) / wordsPerRow);
      }
    }
  }

  /** Visits every maximal run of `rows`, in reading order. */
  forEachRun(rows: RowRange, visitRun: (y: number, left: number, right: number) => void): void {
    for (let y = rows.top; y < rows.bottom; y++) {
      let left = this.findNextPixel(0, y, true);
      while (left < this.width) {
        const right = this.findNextPixel(left, y, false);
        visitRun(y, left, right);
        left = right < this.width ? this.findNextPixel(right, y, true) : right;
      }
    }
  }

  /** Returns the run from the first to the last pixel of row `y`, or null when the row is empty. */
  getRowExtent(y: number): Run | null {
    const left = this.findNextPixel(0, y, true);
    return left === this.width ? null : { y, left, right: this.findPreviousPixel(this.width - 1, y, true) + 1 };
  }

  private markRowsUsed(top: number, bottom: number): void {
    if (top < this.usedRows.top) this.usedRows.top = top;
    if (bottom > this.usedRows.bottom) this.usedRows.bottom = bottom;
  }

  private getRowWords({ top, bottom }: RowRange): Int32Array {
    return this.words.subarray(top * this.wordsPerRow, bottom * this.wordsPerRow);
  }

  private copyRows(source: BitMask, rows: RowRange): void {
    this.getRowWords(rows).set(source.getRowWords(rows));
    this.markRowsUsed(rows.top, rows.bottom);
  }

  /** Returns the bits of word `index` that form a 2x2 block with those of the adjacent row, `rowOffset` words away. */
  private findBlocks(index: number, rowOffset: number): number {
    const { words, wordsPerRow } = this;
    const pairs = words[index]! & words[index + rowOffset]!;
    let adjacentPairs = (pairs << 1) | (pairs >>> 1);
    if ((pairs & adjacentPairs) === pairs) return pairs;
    const column = index % wordsPerRow;
    if (column > 0) adjacentPairs |= (words[index - 1]! & words[index - 1 + rowOffset]!) >>> 31;
    if (column < wordsPerRow - 1) adjacentPairs |= (words[index + 1]! & words[index + 1 + rowOffset]!) << 31;
    return pairs & adjacentPairs;
  }

  private clearPadding({ top, bottom }: RowRange): void {
    const lastWordBits = getBitsBefore(this.width);
    const { words, wordsPerRow } = this;
    for (let index = (top + 1) * wordsPerRow - 1, end = bottom * wordsPerRow; index < end; index += wordsPerRow) {
      words[index]! &= lastWordBits;
    }
  }

  /** Returns the last pixel of row `y`, up to `x`, whose state is `isSet`, or -1 when there is none. */
  private findPreviousPixel(x: number, y: number, isSet: boolean): number {
    const { words } = this;
    const skippedWord = isSet ? 0 : FULL_WORD;
    const rowStart = y * this.wordsPerRow;
    let index = rowStart + (x >> 5);
    let matches = (words[index]! ^ skippedWord) & getBitsBefore(x + 1);
    while (matches === 0 && index > rowStart) {
      matches = words[--index]! ^ skippedWord;
    }
    return (index - rowStart) * BITS_PER_WORD + 31 - Math.clz32(matches);
  }

  /** Returns the first pixel of row `y`, from `x` on, whose state is `isSet`, or `width` when there is none. */
  private findNextPixel(x: number, y: number, isSet: boolean): number {
    const { words } = this;
    const skippedWord = isSet ? 0 : FULL_WORD;
    const rowStart = y * this.wordsPerRow;
    const lastIndex = rowStart + this.wordsPerRow - 1;
    let index = rowStart + (x >> 5);
    let matches = (words[index]! ^ skippedWord) & getBitsFrom(x);
    while (matches === 0 && index < lastIndex) {
      matches = words[++index]! ^ skippedWord;
    }
    return matches === 0 ? this.width : (index - rowStart) * BITS_PER_WORD + getLowestBitIndex(matches);
  }
}
