export { withDisposables, withDisposablesAsync } from './disposalScope';
export {
  copyPixels,
  createPaint,
  createPolygonPath,
  drawImageAt,
  drawImageScaled,
  drawPaper,
  getReductionMipmapMode,
  PAPER_COLOR,
} from './draw';
export {
  BYTES_PER_PIXEL,
  createAlphaImage,
  createImageFromPixels,
  getImageSize,
  openEncodedImage,
  readPixels,
  type ImagePatch,
} from './image';
export { Pipeline } from './Pipeline';
export { createSurface, recordPicture, renderImage, renderImageAsync, type DrawCallback } from './render';
export { compileShader, drawShader, SKSL_PRELUDE, type ShaderCall } from './shader';
