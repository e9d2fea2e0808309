export {
  drawLasso,
  drawStroke,
  moveFingers,
  openCanvas,
  PAGE_SIZE,
  pressControl,
  pressPage,
  readPageColor,
  tapPage,
} from './canvasDriver';
