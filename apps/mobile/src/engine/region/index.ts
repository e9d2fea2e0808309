export { copyClip, mergeClip } from './clip';
export { loadClipPreview, type ClipPreview } from './clipImage';
export { compositeResult, drawComposite, type Composite } from './composite';
export { runLayerPipeline } from './exclusivePipeline';
export { isLassoBlank } from './isLassoBlank';
export { isLassoLargeEnough } from './lasso';
export { mergeResult, separatePicture } from './merge';
export { prepareUpload, type Upload } from './upload';
export { getUploadSize } from './uploadSpace';
