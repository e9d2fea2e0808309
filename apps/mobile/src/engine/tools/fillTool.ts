import { createRect, isPointInRect, type Point } from '@/engine/geometry';
import type { ImagePatch } from '@/engine/raster';

import type { BeginGesture, ToolContext } from './types';

/** Fills when the pointer lifts, so that the first finger of a pinch fills nothing. */
export const beginFill: BeginGesture = (context, { x, y }) => ({
  end: () => {
    const { document, settings } = context;
    const layersBefore = document.getLayers();
    if (!isPointInRect({ x, y }, createRect(layersBefore.size))) return;
    document.commitEdit({
      type: 'fill',
      point: { x, y },
      color: settings.style.color,
      gapTolerance: settings.gapTolerance,
    });
    context.emitEvent({
      type: document.getLayers().images.fill === layersBefore.images.fill ? 'regionNotFound' : 'filled',
    });
  },
});

export function findRegion({ document, settings, emitEvent }: ToolContext, point: Point): ImagePatch | null {
  const region = document.findFillRegion(point, settings.gapTolerance);
  if (region === null && isPointInRect(point, createRect(document.getLayers().size)))
    emitEvent({ type: 'regionNotFound' });
  return region;
}
