export {
  drawLasso,
  drawStroke,
  moveFingers,
  openCanvas,
  PAGE_SIZE,
  pressControl,
  pressPage,
  readPageColor,
  readSavedState,
  tapPage,
} from './canvasDriver';
