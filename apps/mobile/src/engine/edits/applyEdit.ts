import { drawStroke, getStrokeBounds, type Stroke } from '@/engine/brushes';
import { drawFill, type RegionFinder } from '@/engine/fill';
import { createRect, getPixelBounds, type Rect } from '@/engine/geometry';
import {
  applyPatch,
  changeLayers,
  paintLayer,
  RASTER_LAYER_KINDS,
  type LayerChanges,
  type LayerKind,
  type Layers,
  type RasterLayerKind,
} from '@/engine/layers';
import { openEncodedImage, withDisposables, type ImagePatch } from '@/engine/raster';
import type { TextItem } from '@/engine/text';

import type { Edit } from './edit';

/** Returns the content of an image file that an edit refers to. */
export type ImageFileReader = (imagePath: string) => Uint8Array;

type EditContext = { regionFinder: RegionFinder; readImageFile: ImageFileReader };

export type EditResult = {
  layers: Layers;
  /** Contains every changed pixel. Null when no layer image changed. */
  changedBounds: Rect | null;
};

type EditOfType<Type extends Edit['type']> = Extract<Edit, { type: Type }>;

/** Leaves `layers` unchanged. The caller owns the new images in the result. */
export function applyEdit(layers: Layers, edit: Edit, context: EditContext): EditResult {
  switch (edit.type) {
    case 'stroke':
      return paintStroke(layers, ['strokes'], edit.stroke);
    case 'erase':
      return eraseLayers(layers, ['fill', 'strokes'], edit.stroke);
    case 'eraseBackground':
      return eraseLayers(layers, ['background'], edit.stroke);
    case 'stayInLines':
    case 'fill':
      return paintRegion(layers, edit, context.regionFinder);
    case 'clearBackground':
      return clearBackground(layers);
    case 'paste':
      return pasteImages(layers, edit, context.readImageFile);
    case 'setText':
      return changeProperties(showLayer(layers, 'text'), { textItems: upsertTextItem(layers.textItems, edit.item) });
    case 'deleteText':
      return changeProperties(layers, { textItems: layers.textItems.filter(item => item.id !== edit.id) });
    case 'setLayerVisibility':
      return changeProperties(layers, { visibility: { [edit.kind]: edit.visible } });
    case 'setBackgroundOpacity':
      return changeProperties(showLayer(layers, 'background'), { backgroundOpacity: edit.opacity });
  }
}

function showLayer(layers: Layers, kind: LayerKind): Layers {
  return changeLayers(layers, { visibility: { [kind]: true } });
}

function changeProperties(layers: Layers, changes: Omit<LayerChanges, 'images'>): EditResult {
  return { layers: changeLayers(layers, changes), changedBounds: null };
}

function paintStroke(layers: Layers, kinds: RasterLayerKind[], stroke: Stroke, mask?: ImagePatch): EditResult {
  const changedBounds = getPixelBounds(getStrokeBounds(stroke), layers.size);
  if (changedBounds === null) return { layers, changedBounds };
  let result = layers;
  for (const kind of kinds) {
    result = paintLayer(showLayer(result, kind), kind, changedBounds, canvas => drawStroke(canvas, stroke, mask));
  }
  return { layers: result, changedBounds };
}

function eraseLayers(layers: Layers, kinds: RasterLayerKind[], stroke: Stroke): EditResult {
  const paintedKinds = kinds.filter(kind => layers.images[kind] !== null);
  return paintStroke(layers, paintedKinds, stroke);
}

function paintRegion(layers: Layers, edit: EditOfType<'fill' | 'stayInLines'>, regionFinder: RegionFinder): EditResult {
  const region = regionFinder.findRegion(layers.images.strokes, edit.point, edit.gapTolerance);
  if (region === null) return { layers, changedBounds: null };
  return withDisposables(track => {
    track(region.image);
    if (edit.type === 'stayInLines') return paintStroke(layers, ['fill'], edit.stroke, region);
    const filledLayers = paintLayer(layers, 'fill', region.bounds, canvas => drawFill(canvas, region, edit.color));
    return { layers: showLayer(filledLayers, 'fill'), changedBounds: region.bounds };
  });
}

function clearBackground(layers: Layers): EditResult {
  if (layers.images.background === null) return { layers, changedBounds: null };
  return {
    layers: changeLayers(layers, { images: { background: null }, backgroundKind: null, backgroundOpacity: 1 }),
    changedBounds: createRect(layers.size),
  };
}

function pasteImages(layers: Layers, edit: EditOfType<'paste'>, readImageFile: ImageFileReader): EditResult {
  const { bounds, imagePaths } = edit;
  return withDisposables(track => {
    let result = layers;
    for (const kind of RASTER_LAYER_KINDS) {
      const imagePath = imagePaths[kind];
      if (imagePath === undefined) continue;
      const image = track(openEncodedImage(readImageFile(imagePath)));
      result = applyPatch(showLayer(result, kind), { bounds, images: { [kind]: image } });
    }
    return { layers: result, changedBounds: bounds };
  });
}

function upsertTextItem(items: readonly TextItem[], newItem: TextItem): TextItem[] {
  const isExisting = items.some(item => item.id === newItem.id);
  return isExisting ? items.map(item => (item.id === newItem.id ? newItem : item)) : [...items, newItem];
}
