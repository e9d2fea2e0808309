import type { Point, Size } from '@/engine/geometry';

import { inflateRows, type RowRange } from './rowRange';

const BITS_PER_WORD = 32;
const FULL_WORD = -1;

/** The pixels of row `y` from `left` up to, but not including, `right`. */
export type Run = { y: number; left: number; right: number };

type FloodOptions = {
  /** With 8, pixels that share only a corner are connected too. */
  connectivity: 4 | 8;
  /** Runs before a row other than that of the seed is read. */
  prepareRow?(y: number): void;
};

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

/** Returns, for each vertical distance from the center of a disc, how far the disc extends to each side. */
function getDiscHalfWidths(radius: number): number[] {
  return Array.from({ length: radius + 1 }, (_, distance) => Math.floor(Math.sqrt(radius ** 2 - distance ** 2)));
}

/**
 * A set of pixels, packed 32 to a word so that an interpreter handles 32 in one step.
 * Pixel `x` is bit `x & 31` of word `x >> 5` of its row, and the bits past `width` are always 0.
 * Masks that meet in one method have the same size.
 */
export class BitMask {
  readonly width: number;
  readonly height: number;
  private readonly wordsPerRow: number;
  private readonly words: Int32Array;
  /** No pixel outside these rows was ever set. They keep the cost of a small region independent of the page size. */
  private readonly usedRows: RowRange;

  constructor({ width, height }: Size) {
    this.width = width;
    this.height = height;
    this.wordsPerRow = Math.ceil(width / BITS_PER_WORD);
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

  addRun(y: number, left: number, right: number): void {
    const { words } = this;
    const firstIndex = y * this.wordsPerRow + (left >> 5);
    const lastIndex = y * this.wordsPerRow + ((right - 1) >> 5);
    if (firstIndex === lastIndex) {
      words[firstIndex]! |= getBitsFrom(left) & getBitsBefore(right);
    } else {
      words[firstIndex]! |= getBitsFrom(left);
      words.fill(FULL_WORD, firstIndex + 1, lastIndex);
      words[lastIndex]! |= getBitsBefore(right);
    }
    this.markRowsUsed(y, y + 1);
  }

  clearRows({ top, bottom }: RowRange): void {
    this.words.fill(0, top * this.wordsPerRow, bottom * this.wordsPerRow);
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
    const { wordsPerRow } = this;
    const sourceWords = source.words;
    this.words.set(sourceWords.subarray(rows.top * wordsPerRow, rows.bottom * wordsPerRow), rows.top * wordsPerRow);

    const halfWidths = getDiscHalfWidths(radius);
    const nextRowByColumn = new Int32Array(wordsPerRow).fill(rows.top);
    const dilateAround = (column: number, y: number): void => {
      const bottom = Math.min(y + radius + 1, rows.bottom);
      for (let targetY = Math.max(y - radius, nextRowByColumn[column]!); targetY < bottom; targetY++) {
        this.dilateWord(sourceWords, column, targetY, halfWidths);
      }
      nextRowByColumn[column] = bottom;
    };

    // The copy is already right inside empty and full areas, so only the words near their edges need work.
    const sourceRows = inflateRows(rows, radius + 1, this.height);
    for (let y = sourceRows.top; y < sourceRows.bottom; y++) {
      const aboveOffset = y > 0 ? wordsPerRow : 0;
      const rowStart = y * wordsPerRow;
      let previousWord = sourceWords[rowStart]!;
      for (let index = rowStart, end = rowStart + wordsPerRow; index < end; index++) {
        const word = sourceWords[index]!;
        if (word === previousWord && word === sourceWords[index - aboveOffset] && (word === 0 || word === FULL_WORD))
          continue;
        if (previousWord === FULL_WORD && word !== FULL_WORD) dilateAround(index - rowStart - 1, y);
        if (word !== 0 || sourceWords[index - aboveOffset] === FULL_WORD) dilateAround(index - rowStart, y);
        previousWord = word;
      }
    }
    this.clearPadding(rows);
    this.markRowsUsed(rows.top, rows.bottom);
  }

  /** Adds the pixels of `rows` that belong to a 2x2 block of pixels of `source`. */
  addBlocks(source: BitMask, rows: RowRange): void {
    const { words, wordsPerRow } = this;
    const sourceWords = source.words;
    for (let y = Math.max(0, rows.top - 1); y < Math.min(rows.bottom, this.height - 1); y++) {
      // A pair is a pixel and the one below it, and a block is two pairs side by side.
      let previousPairs = 0;
      let pairs = sourceWords[y * wordsPerRow]! & sourceWords[(y + 1) * wordsPerRow]!;
      for (let index = y * wordsPerRow, end = index + wordsPerRow; index < end; index++) {
        const nextPairs = index + 1 < end ? sourceWords[index + 1]! & sourceWords[index + 1 + wordsPerRow]! : 0;
        const blocks = pairs & ((pairs << 1) | (previousPairs >>> 31) | (pairs >>> 1) | (nextPairs << 31));
        if (y >= rows.top) words[index]! |= blocks;
        if (y + 1 < rows.bottom) words[index + wordsPerRow]! |= blocks;
        previousPairs = pairs;
        pairs = nextPairs;
      }
    }
    this.markRowsUsed(rows.top, rows.bottom);
  }

  /** Adds the connected component of `passable` that contains `seed`. Returns its runs, or none if it was there. */
  addComponent(passable: BitMask, seed: Point, { connectivity, prepareRow }: FloodOptions): Run[] {
    const reach = connectivity === 8 ? 1 : 0;
    const runs: Run[] = [];
    const pendingSeeds = passable.hasPixel(seed.x, seed.y) ? [seed] : [];
    for (let next = pendingSeeds.pop(); next !== undefined; next = pendingSeeds.pop()) {
      if (this.hasPixel(next.x, next.y)) continue;
      const { x, y } = next;
      const run = { y, left: passable.findRunStart(x, y), right: passable.findRunEnd(x, y) };
      this.addRun(y, run.left, run.right);
      runs.push(run);
      const left = Math.max(0, run.left - reach);
      const right = Math.min(this.width, run.right + reach);
      for (let neighborY = y - 1; neighborY <= y + 1; neighborY += 2) {
        if (neighborY < 0 || neighborY >= this.height) continue;
        prepareRow?.(neighborY);
        this.collectSeeds(passable, { y: neighborY, left, right }, pendingSeeds);
      }
    }
    return runs;
  }

  /** Returns the pixels of `candidates` that are outside this mask and share a side with one of its pixels. */
  findNeighbors(candidates: BitMask): Point[] {
    const { words, wordsPerRow } = this;
    const candidateWords = candidates.words;
    const { top, bottom } = this.getRowsWithin(1);
    const neighbors: Point[] = [];
    for (let index = top * wordsPerRow, end = bottom * wordsPerRow; index < end; index++) {
      if (candidateWords[index] === 0) continue;
      const word = words[index]!;
      const column = index % wordsPerRow;
      let adjacent = (word << 1) | (word >>> 1) | words[index - wordsPerRow]! | words[index + wordsPerRow]!;
      if (column > 0) adjacent |= words[index - 1]! >>> 31;
      if (column < wordsPerRow - 1) adjacent |= words[index + 1]! << 31;
      for (let bits = candidateWords[index]! & adjacent & ~word; bits !== 0; bits &= bits - 1) {
        neighbors.push({ x: column * BITS_PER_WORD + getLowestBitIndex(bits), y: (index - column) / wordsPerRow });
      }
    }
    return neighbors;
  }

  /** Returns every maximal run, in reading order. */
  getRuns(): Run[] {
    const runs: Run[] = [];
    for (let y = this.usedRows.top; y < this.usedRows.bottom; y++) {
      let left = this.findNextPixel(0, y, true);
      while (left < this.width) {
        const right = this.findRunEnd(left, y);
        runs.push({ y, left, right });
        left = right < this.width ? this.findNextPixel(right, y, true) : right;
      }
    }
    return runs;
  }

  private markRowsUsed(top: number, bottom: number): void {
    if (top < this.usedRows.top) this.usedRows.top = top;
    if (bottom > this.usedRows.bottom) this.usedRows.bottom = bottom;
  }

  private clearPadding({ top, bottom }: RowRange): void {
    const lastWordBits = getBitsBefore(this.width);
    for (let y = top; y < bottom; y++) {
      this.words[(y + 1) * this.wordsPerRow - 1]! &= lastWordBits;
    }
  }

  /**
   * Adds to row `y` the discs around the source pixels in one column of words. The rows are merged from the nearest,
   * which reaches farthest to the sides, outward. A row off the page reads as undefined, which `|` takes as 0.
   */
  private dilateWord(sourceWords: Int32Array, column: number, y: number, halfWidths: number[]): void {
    const { words, wordsPerRow } = this;
    const index = y * wordsPerRow + column;
    let mergedRows = sourceWords[index]!;
    let distance = 1;
    let centerBits = 0;
    let leftBits = 0;
    let rightBits = 0;
    for (let shift = halfWidths[0]!; shift >= 0; shift--) {
      for (; halfWidths[distance] === shift; distance++) {
        mergedRows |= sourceWords[index - distance * wordsPerRow]! | sourceWords[index + distance * wordsPerRow]!;
      }
      centerBits |= (mergedRows << shift) | (mergedRows >>> shift);
      if (shift === 0) break;
      leftBits |= mergedRows << (32 - shift);
      rightBits |= mergedRows >>> (32 - shift);
    }
    words[index]! |= centerBits;
    if (leftBits !== 0 && column > 0) words[index - 1]! |= leftBits;
    if (rightBits !== 0 && column < wordsPerRow - 1) words[index + 1]! |= rightBits;
  }

  /** Pushes one pixel, at least, of each run of `passable` that overlaps the given run and is not in this mask. */
  private collectSeeds(passable: BitMask, { y, left, right }: Run, seeds: Point[]): void {
    const { words } = this;
    const passableWords = passable.words;
    const rowStart = y * this.wordsPerRow;
    const firstIndex = rowStart + (left >> 5);
    const lastIndex = rowStart + ((right - 1) >> 5);
    let previousBits = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      let bits = passableWords[index]! & ~words[index]!;
      if (bits === previousBits && (bits === 0 || bits === FULL_WORD)) continue;
      if (index === firstIndex) bits &= getBitsFrom(left);
      if (index === lastIndex) bits &= getBitsBefore(right);
      for (let starts = bits & ~((bits << 1) | (previousBits >>> 31)); starts !== 0; starts &= starts - 1) {
        seeds.push({ x: (index - rowStart) * BITS_PER_WORD + getLowestBitIndex(starts), y });
      }
      previousBits = bits;
    }
  }

  private findRunStart(x: number, y: number): number {
    const { words } = this;
    const rowStart = y * this.wordsPerRow;
    let index = rowStart + (x >> 5);
    let clearBits = ~words[index]! & getBitsBefore(x + 1);
    while (clearBits === 0 && index > rowStart) {
      clearBits = ~words[--index]!;
    }
    return (index - rowStart + 1) * BITS_PER_WORD - Math.clz32(clearBits);
  }

  private findRunEnd(x: number, y: number): number {
    return this.findNextPixel(x, y, false);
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
