import { type SkImage } from '@shopify/react-native-skia';

import { createPaint, copyPixels, withDisposables } from '@/engine/raster';

import { BRUSHES } from './brushTable';
import type { SeededStrokeStyle } from './stroke';
import { getMarkRadius } from './strokeGeometry';
import { renderTile, type Tile } from './tiles';
import type { Segment } from './types';

/** Returns the marks of `segments` in `tile`, drawn over `earlierMarks`. The caller disposes the result. */
export function renderMarks(
  tile: Tile,
  segments: readonly Segment[],
  style: SeededStrokeStyle,
  earlierMarks?: SkImage,
): SkImage {
  const { brush, color, size, seed } = style;
  const getRadius = (pressure: number): number => getMarkRadius(style, pressure);
  return renderTile(tile, canvas => {
    if (earlierMarks !== undefined) {
      copyPixels(canvas, earlierMarks, tile.bounds);
    }
    for (const segment of segments) {
      withDisposables(track =>
        BRUSHES[brush].drawMarks(canvas, segment, { size, seed, getRadius, paint: track(createPaint({ color })) }),
      );
    }
  });
}
