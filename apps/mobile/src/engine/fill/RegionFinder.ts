import type { SkImage } from '@shopify/react-native-skia';

import { createRect, getPixelBounds, isPointInRect, type Point, type Rect, type Size } from '@/engine/geometry';
import type { ImagePatch } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

import { MAX_GAP_TOLERANCE } from './constants';
import { FillMasks } from './FillMasks';
import { floodRegion } from './floodRegion';
import { createMaskImage } from './maskImage';

/** Finds the regions that Fill and Stay-in-lines paint on one page, and caches what it has read of the lines. */
export class RegionFinder {
  private readonly pageSize: Size;
  /** Allocated by the first search, since many pages are never filled. */
  private masks: FillMasks | null = null;

  constructor(pageSize: Size) {
    this.pageSize = pageSize;
  }

  /**
   * Returns the region around `point` as an alpha-only image, which the caller disposes. Gaps in `strokes` up to twice
   * `gapTolerance` wide count as closed. Returns null when `point` is off the page or on a line.
   *
   * A long search yields to the event loop. Until the promise settles, the caller must keep `strokes` alive and call
   * neither `findRegion` nor `invalidate` on this finder.
   */
  async findRegion(strokes: SkImage | null, point: Point, gapTolerance: number): Promise<ImagePatch | null> {
    if (!Number.isInteger(gapTolerance) || gapTolerance < 0 || gapTolerance > MAX_GAP_TOLERANCE) {
      throw new RangeError(`gapTolerance must be an integer in 0..${MAX_GAP_TOLERANCE}, got ${gapTolerance}`);
    }
    if (!isPointInRect(point, createRect(this.pageSize))) return null;
    const slicer = new TimeSlicer();
    this.masks ??= new FillMasks(this.pageSize);
    this.masks.setInputs(strokes, gapTolerance);
    const region = await floodRegion(this.masks, { x: Math.floor(point.x), y: Math.floor(point.y) }, slicer);
    return createMaskImage(region, slicer);
  }

  /** Must be called whenever the strokes layer changes, with `bounds` that contain the change. */
  invalidate(bounds: Rect = createRect(this.pageSize)): void {
    const pixelBounds = getPixelBounds(bounds, this.pageSize);
    if (pixelBounds !== null) {
      this.masks?.invalidateRows({ top: pixelBounds.y, bottom: pixelBounds.y + pixelBounds.height });
    }
  }
}
