import type { RowRange } from './rowRange';

const FULL_WORD = -1;

/** The words of the `BitMask` that is read and of the one that is written. */
type MaskWords = { sourceWords: Int32Array; words: Int32Array; wordsPerRow: number };

/** Returns, for each horizontal distance from the center of a disc, how many words away its farthest row is. */
function getDiscRowOffsets(radius: number, wordsPerRow: number): number[] {
  return Array.from(
    { length: radius + 1 },
    (_, distance) => Math.floor(Math.sqrt(radius ** 2 - distance ** 2)) * wordsPerRow,
  );
}

/**
 * Adds to `rows` the discs around the source pixels in one column of words. Source rows are merged from the nearest,
 * which reaches farthest to the sides, outward. A row off the page reads as undefined, which `|` takes as 0.
 */
function dilateColumn(
  { sourceWords, words, wordsPerRow }: MaskWords,
  column: number,
  rows: RowRange,
  discRowOffsets: number[],
): void {
  const radius = discRowOffsets.length - 1;
  const hasLeftWord = column > 0;
  const hasRightWord = column < wordsPerRow - 1;
  const belowDiscOffset = (radius + 1) * wordsPerRow;
  const end = rows.bottom * wordsPerRow;
  for (let index = rows.top * wordsPerRow + column; index < end; index += wordsPerRow) {
    let mergedRows = sourceWords[index]!;
    if (mergedRows === FULL_WORD) {
      // No other row can add to what a full word covers.
      if (hasLeftWord && words[index - 1] !== FULL_WORD) words[index - 1]! |= ~(FULL_WORD >>> radius);
      if (hasRightWord && words[index + 1] !== FULL_WORD) words[index + 1]! |= ~(FULL_WORD << radius);
      continue;
    }
    let centerBits = 0;
    let leftBits = 0;
    let rightBits = 0;
    for (let shift = radius, offset = wordsPerRow; shift > 0; shift--) {
      if (mergedRows !== 0) {
        centerBits |= (mergedRows << shift) | (mergedRows >>> shift);
        leftBits |= mergedRows << (32 - shift);
        rightBits |= mergedRows >>> (32 - shift);
        if (mergedRows === FULL_WORD) break;
      }
      for (const maxOffset = discRowOffsets[shift - 1]!; offset <= maxOffset; offset += wordsPerRow) {
        mergedRows |= sourceWords[index - offset]! | sourceWords[index + offset]!;
      }
    }
    if (mergedRows === 0) {
      // The disc stays empty until a pixel enters it from below.
      while (index < end && sourceWords[index + belowDiscOffset] === 0) index += wordsPerRow;
      continue;
    }
    words[index]! |= centerBits | mergedRows;
    if (leftBits !== 0 && hasLeftWord) words[index - 1]! |= leftBits;
    if (rightBits !== 0 && hasRightWord) words[index + 1]! |= rightBits;
  }
}

/**
 * Dilates `rows`, which hold a copy of the source, by a disc of `radius` (0..31). The copy is already right inside empty
 * and full areas, so only the words near their edges need work.
 */
export function dilateEdges(maskWords: MaskWords, radius: number, rows: RowRange): void {
  const discRowOffsets = getDiscRowOffsets(radius, maskWords.wordsPerRow);
  for (let column = 0; column < maskWords.wordsPerRow; column++) {
    dilateColumn(maskWords, column, rows, discRowOffsets);
  }
}
