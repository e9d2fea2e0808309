import { inflateRows, type RowRange } from './rowRange';

const FULL_WORD = -1;

/** The words of the `BitMask` that is read and of the one that is written. */
type MaskWords = { sourceWords: Int32Array; words: Int32Array; wordsPerRow: number };

/** Returns, for each vertical distance from the center of a disc, how far the disc extends to each side. */
function getDiscHalfWidths(radius: number): number[] {
  return Array.from({ length: radius + 1 }, (_, distance) => Math.floor(Math.sqrt(radius ** 2 - distance ** 2)));
}

/** Returns the parts of `rows` within `radius` rows of an edge of the mask, in one column of words. */
function findRowsNearEdges(
  { sourceWords, wordsPerRow }: MaskWords,
  column: number,
  radius: number,
  rows: RowRange,
): RowRange[] {
  const leftOffset = column > 0 ? 1 : 0;
  const rightOffset = column < wordsPerRow - 1 ? 1 : 0;
  const { top, bottom } = inflateRows(rows, radius, sourceWords.length / wordsPerRow);
  const ranges: RowRange[] = [];
  let range = { top: 0, bottom: -radius - 1 };
  let aboveWord = sourceWords[top * wordsPerRow + column]!;
  for (let y = top, index = top * wordsPerRow + column; y < bottom; y++, index += wordsPerRow) {
    const word = sourceWords[index]!;
    if (word === aboveWord) {
      if (word === 0 || (word & sourceWords[index - leftOffset]! & sourceWords[index + rightOffset]!) === FULL_WORD)
        continue;
    }
    aboveWord = word;
    if (y - radius > range.bottom) {
      range = { top: Math.max(rows.top, y - radius), bottom: 0 };
      ranges.push(range);
    }
    range.bottom = y + radius + 1;
  }
  range.bottom = Math.min(range.bottom, rows.bottom);
  return ranges;
}

/**
 * Adds to `rows` the discs around the source pixels in one column of words. Source rows are merged from the nearest,
 * which reaches farthest to the sides, outward. A row off the page reads as undefined, which `|` takes as 0.
 */
function dilateColumn(
  { sourceWords, words, wordsPerRow }: MaskWords,
  column: number,
  rows: RowRange,
  halfWidths: number[],
): void {
  const radius = halfWidths[0]!;
  const end = rows.bottom * wordsPerRow;
  for (let index = rows.top * wordsPerRow + column; index < end; index += wordsPerRow) {
    let mergedRows = sourceWords[index]!;
    let centerBits = 0;
    let leftBits = 0;
    let rightBits = 0;
    for (let distance = 1, shift = radius; distance <= radius; distance++) {
      for (const halfWidth = halfWidths[distance]!; shift > halfWidth; shift--) {
        centerBits |= (mergedRows << shift) | (mergedRows >>> shift);
        leftBits |= mergedRows << (32 - shift);
        rightBits |= mergedRows >>> (32 - shift);
      }
      if (mergedRows === FULL_WORD) continue;
      const offset = distance * wordsPerRow;
      mergedRows |= sourceWords[index - offset]! | sourceWords[index + offset]!;
    }
    words[index]! |= centerBits | mergedRows;
    if (leftBits !== 0 && column > 0) words[index - 1]! |= leftBits;
    if (rightBits !== 0 && column < wordsPerRow - 1) words[index + 1]! |= rightBits;
  }
}

/**
 * Dilates `rows`, which hold a copy of the source, by a disc of `radius` (0..31). The copy is already right inside empty
 * and full areas, so only the words near their edges need work.
 */
export function dilateEdges(maskWords: MaskWords, radius: number, rows: RowRange): void {
  const halfWidths = getDiscHalfWidths(radius);
  for (let column = 0; column < maskWords.wordsPerRow; column++) {
    for (const edgeRows of findRowsNearEdges(maskWords, column, radius, rows)) {
      dilateColumn(maskWords, column, edgeRows, halfWidths);
    }
  }
}
