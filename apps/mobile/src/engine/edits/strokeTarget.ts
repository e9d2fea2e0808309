import { getStrokeBounds } from '@/engine/brushes';
import { getPixelBounds, type Rect } from '@/engine/geometry';
import type { Layers, RasterLayerKind } from '@/engine/layers';

import type { StrokeEdit } from './edit';

export const STROKE_LAYER_KINDS: Record<StrokeEdit['type'], readonly RasterLayerKind[]> = {
  stroke: ['strokes'],
  stayInLines: ['fill'],
  erase: ['fill', 'strokes'],
  eraseBackground: ['background'],
};

/** Returns the layers and the pixels that `edit` changes, or null when it lies outside the page. */
export function getStrokeTarget(layers: Layers, edit: StrokeEdit): { kinds: RasterLayerKind[]; bounds: Rect } | null {
  const isErasing = edit.type === 'erase' || edit.type === 'eraseBackground';
  const kinds = STROKE_LAYER_KINDS[edit.type].filter(kind => !isErasing || layers.images[kind] !== null);
  const bounds = getPixelBounds(getStrokeBounds(edit.stroke), layers.size);
  return bounds && { kinds, bounds };
}
