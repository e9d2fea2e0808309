import type { SkCanvas } from '@shopify/react-native-skia';

import { drawImageAt, type ImagePatch } from '@/engine/raster';

/** Paints a region from `RegionFinder` in `color`, replacing any earlier fill there. */
export function drawFill(canvas: SkCanvas, region: ImagePatch, color: string): void {
  drawImageAt(canvas, region.image, region.bounds, { color });
}
