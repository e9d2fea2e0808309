import type { Size } from '@/engine/geometry';
import { BYTES_PER_PIXEL } from '@/engine/raster';

/** A tablet's new page. */
const MAX_DEFAULT_PIXEL_COUNT = 1536 * 2048;
/** For a thumbnail and the brushes' textures. */
const MARGIN_BYTES = 2e6;

/** A square image of upload size, such as the preview of a clip or of an AI result. */
export const PREVIEW_BYTES = 1536 * 1536 * BYTES_PER_PIXEL;

/** Returns the bytes of Skia memory that an open drawing may take, with its undo cache and a running operation. */
export function getMemoryLimit({ width, height }: Size): number {
  return (width * height <= MAX_DEFAULT_PIXEL_COUNT ? 100e6 : 450e6) - MARGIN_BYTES;
}
