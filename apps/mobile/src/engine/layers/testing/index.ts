import { renderImage, withDisposables } from '@/engine/raster';

import { recordLayers } from '../drawLayers';

/** Renders the visible layers into one image, which the caller disposes. */
export function flattenLayers(layers, options) {
  return withDisposables(track =>
    renderImage(options.size ?? layers.size, canvas => canvas.drawPicture(track(recordLayers(layers, options)))),
  );
}
