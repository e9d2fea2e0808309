export { drawClippedToCells, findCells, type Cells } from './cells';
export {
  drawExtractedLines,
  extractLines,
  prepareExtraction,
  type ExtractionPreset,
  type ExtractionSettings,
} from './extraction/extractLines';
export { findMainColors } from './mainColors';
export { createPaperSample, removePaper } from './removePaper';
export { drawProceduralImage, type ProceduralImage, type ShaderFragment } from './separation/proceduralImage';
export { separateLines } from './separation/separateLines';
