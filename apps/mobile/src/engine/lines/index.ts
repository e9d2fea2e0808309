export {
  drawExtractedLines,
  extractLines,
  prepareExtraction,
  type ExtractionPreset,
  type ExtractionSettings,
} from './extraction/extractLines';
export { findMainColors } from './mainColors';
export { removePaper } from './removePaper';
export { separateLines } from './separation/separateLines';
