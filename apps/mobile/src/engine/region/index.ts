export { copyClip, mergeClip } from './clip';
export { compositeResult, drawComposite, type Composite } from './composite';
export { isLassoBlank } from './isLassoBlank';
export { isLassoLargeEnough } from './lasso';
export { mergeResult, separatePicture } from './merge';
export { prepareUpload, type Upload } from './upload';
export { getUploadSize } from './uploadSpace';
