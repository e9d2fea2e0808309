export { copyClip, mergeClip } from './clip';
export { compositeResult, drawComposite } from './composite';
export { isLassoLargeEnough } from './lasso';
export { mergeResult, separatePicture } from './merge';
export { prepareUpload } from './upload';
export { getUploadSize } from './uploadSpace';
