export { trackSkiaMemory } from './skiaMemory';
export {
  commitLiveStroke,
  createSolidImage,
  createStrokeEdit,
  createTestStroke,
  keepFilledRound,
  pasteRectangle,
  TEST_PAGE_SIZE,
} from './testEdits';
export {
  drawWithPauses,
  hashPage,
  hashReopenedPage,
  hashRounds,
  launchLibrary,
  openNewDrawing,
  openSession,
  pauseNextCall,
} from './testLibrary';
