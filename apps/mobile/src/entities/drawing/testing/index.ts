export { trackSkiaMemory } from './skiaMemory';
export {
  createSolidImage,
  createStrokeEdit,
  createTestStroke,
  drawLiveStroke,
  keepFilledRound,
  pasteRectangle,
  TEST_PAGE_SIZE,
} from './testEdits';
export {
  delayCalls,
  drawWithPauses,
  hashPage,
  hashReopenedPage,
  hashRounds,
  launchLibrary,
  openNewDrawing,
  openSession,
  pauseNextCall,
} from './testLibrary';
