export { drawExtractionPreview, drawExtractionSource, keepExtraction } from './lib/extractedPage';
export { useExtractedLines } from './model/useExtractedLines';
export { ExtractionNotice } from './ui/ExtractionNotice';
export { ExtractPanel } from './ui/ExtractPanel';
