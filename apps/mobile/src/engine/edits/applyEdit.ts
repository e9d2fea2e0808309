import { drawStroke, getStrokeBounds, type LiveStroke, type Stroke } from '@/engine/brushes';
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
import { upsertTextItem } from '@/engine/text';

import type { Edit } from './edit';

/** Returns the content of an image file that an edit refers to. */
export type ImageFileReader = (imagePath: string) => Uint8Array;

type EditContext = {
  regionFinder: RegionFinder;
  readImageFile: ImageFileReader;
  /** The edit's stroke as it was just drawn. Copying its pixels avoids rendering the stroke a second time. */
  liveStroke?: LiveStroke;
};

type StrokeSource = { stroke: Stroke; liveStroke?: LiveStroke; mask?: ImagePatch };

export type EditResult = {
  layers: Layers;
  /** Contains every changed pixel. Null when no layer image changed. */
  changedBounds: Rect | null;
};

type EditOfType<Type extends Edit['type']> = Extract<Edit, { type: Type }>;

/** Leaves `layers` unchanged. The caller owns the new images in the result. */
export function applyEdit(layers: Layers, edit: Edit, context: EditContext): EditResult {
  const { liveStroke } = context;
  switch (edit.type) {
    case 'stroke':
      return paintStroke(layers, ['strokes'], { stroke: edit.stroke, liveStroke });
    case 'erase':
      return eraseLayers(layers, ['fill', 'strokes'], { stroke: edit.stroke, liveStroke });
    case 'eraseBackground':
      return eraseLayers(layers, ['background'], { stroke: edit.stroke, liveStroke });
    case 'stayInLines':
    case 'fill':
      return paintRegion(layers, edit, context);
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

function paintStroke(layers: Layers, kinds: RasterLayerKind[], { stroke, liveStroke, mask }: StrokeSource): EditResult {
  const changedBounds = getPixelBounds(getStrokeBounds(stroke), layers.size);
  if (changedBounds === null) return { layers, changedBounds };
  let result = layers;
  for (const kind of kinds) {
    result = paintLayer(showLayer(result, kind), kind, changedBounds, canvas =>
      liveStroke ? liveStroke.writeChangedTiles(canvas, layers.images[kind]) : drawStroke(canvas, stroke, mask),
    );
  }
  return { layers: result, changedBounds };
}

function eraseLayers(layers: Layers, kinds: RasterLayerKind[], source: StrokeSource): EditResult {
  const paintedKinds = kinds.filter(kind => layers.images[kind] !== null);
  return paintStroke(layers, paintedKinds, source);
}

function paintRegion(layers: Layers, edit: EditOfType<'fill' | 'stayInLines'>, context: EditContext): EditResult {
  const { regionFinder, liveStroke } = context;
  const region = regionFinder.findRegion(layers.images.strokes, edit.point, edit.gapTolerance);
  if (region === null) return { layers, changedBounds: null };
  return withDisposables(track => {
    track(region.image);
    if (edit.type === 'stayInLines') {
      return paintStroke(layers, ['fill'], { stroke: edit.stroke, liveStroke, mask: region });
    }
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
  let result = layers;
  for (const kind of RASTER_LAYER_KINDS) {
    const imagePath = imagePaths[kind];
    if (imagePath === undefined) continue;
    result = withDisposables(track => {
      const image = track(openEncodedImage(readImageFile(imagePath)));
      return applyPatch(showLayer(result, kind), { bounds, images: { [kind]: image } });
    });
  }
  return { layers: result, changedBounds: bounds };
}
