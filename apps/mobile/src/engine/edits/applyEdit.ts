import type { LiveStroke } from '@/engine/brushes';
import { createRect } from '@/engine/geometry';
import { changeLayers, showLayer, type LayerChanges, type Layers } from '@/engine/layers';
import { upsertTextItem } from '@/engine/text';

import type { Edit, EditResult, PropertyEdit, StrokeEdit } from './edit';
import { getStrokeTarget } from './strokeTarget';

/**
 * Applies an edit that paints no pixels, or whose pixels `liveStroke` already has. Returns null for any other, which
 * needs `renderEdit`. Leaves `layers` unchanged. The caller owns the new images in the result.
 */
export function applyEdit(layers: Layers, edit: Edit, liveStroke?: LiveStroke): EditResult | null {
  if (edit.type === 'fill' || edit.type === 'paste') return null;
  if ('stroke' in edit) return liveStroke === undefined ? null : applyLiveStroke(layers, edit, liveStroke);
  return applyPropertyEdit(layers, edit);
}

export function applyPropertyEdit(layers: Layers, edit: PropertyEdit): EditResult {
  switch (edit.type) {
    case 'clearBackground':
      return clearBackground(layers);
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

function applyLiveStroke(layers: Layers, edit: StrokeEdit, liveStroke: LiveStroke): EditResult {
  const target = getStrokeTarget(layers, edit);
  if (target === null) return { layers, changedBounds: null };
  const images = liveStroke.renderLayerImages(target.kinds.map(kind => layers.images[kind]));
  let result = layers;
  for (const [index, kind] of target.kinds.entries()) {
    result = changeLayers(showLayer(result, kind), { images: { [kind]: images[index] } });
  }
  return { layers: result, changedBounds: target.bounds };
}

function changeProperties(layers: Layers, changes: Omit<LayerChanges, 'images'>): EditResult {
  return { layers: changeLayers(layers, changes), changedBounds: null };
}

function clearBackground(layers: Layers): EditResult {
  if (layers.images.background === null) return { layers, changedBounds: null };
  return {
    layers: changeLayers(layers, { images: { background: null }, backgroundKind: null, backgroundOpacity: 1 }),
    changedBounds: createRect(layers.size),
  };
}
