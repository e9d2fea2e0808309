export { drawLayer, drawLayers, recordLayers } from './drawLayers';
export { applyPatch, createReversePatch, type EncodedPatch, type LayerPatch } from './layerPatch';
export {
  BACKGROUND_KINDS,
  changeLayers,
  createEmptyLayers,
  disposeImages,
  LAYER_KINDS,
  listImages,
  listUnsharedImages,
  RASTER_LAYER_KINDS,
  showLayer,
  type LayerChanges,
  type LayerImages,
  type LayerKind,
  type Layers,
  type RasterLayerKind,
} from './layers';
export { paintLayer, paintLayerInBackground, paintLayerInSlices } from './paintLayer';
export { releaseLayers, retainLayers, withRetainedImages, withRetainedLayers } from './referenceCount';
