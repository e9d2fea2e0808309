export { drawLayer, drawLayers, recordLayers } from './drawLayers';
export { applyPatch, createReversePatch, type LayerPatch } from './layerPatch';
export {
  BACKGROUND_KINDS,
  changeLayers,
  createEmptyLayers,
  disposeImages,
  LAYER_KINDS,
  RASTER_LAYER_KINDS,
  type LayerChanges,
  type LayerImages,
  type LayerKind,
  type Layers,
  type RasterLayerKind,
} from './layers';
export { paintLayer } from './paintLayer';
export { releaseLayers, retainLayers, withRetainedLayers } from './referenceCount';
