import { BlendMode, type SkImage } from '@shopify/react-native-skia';

import { createPaint, drawImageAt, withDisposables } from '@/engine/raster';

import { BRUSHES } from './brushTable';
import type { SeededStrokeStyle } from './stroke';
import { renderTile, type Tile } from './tiles';
import type { Segment } from './types';

/** Returns the marks of `segments` in `tile`, drawn over `earlierMarks`. The caller disposes the result. */
export function renderMarks(
  tile: Tile,
  segments: readonly Segment[],
  { brush, color, size, seed }: SeededStrokeStyle,
  earlierMarks?: SkImage,
): SkImage {
  return renderTile(tile, canvas => {
    if (earlierMarks !== undefined) {
      drawImageAt(canvas, earlierMarks, tile, { blendMode: BlendMode.Src });
    }
    for (const segment of segments) {
      withDisposables(track =>
        BRUSHES[brush].drawMarks(canvas, segment, { size, seed, paint: track(createPaint({ color })) }),
      );
    }
  });
}
