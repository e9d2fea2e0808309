import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/engine/geometry';
import { withDisposables, type ImagePatch } from '@/engine/raster';

import type { Centerline } from './centerline';
import { LayerPreview } from './layerPreview';
import { drawPigment } from './pigment';
import { createSeed } from './random';
import { renderMarks } from './renderMarks';
import { SampleFilter, type StrokeSample } from './sampleFilter';
import type { Stroke, StrokeStyle } from './stroke';
import { createCenterline, getMarkBounds, getStrokeBounds } from './strokeGeometry';
import { listPageTiles, TileImages, type Tile } from './tiles';
import type { Segment, StrokePoint } from './types';

type LiveStrokeOptions = {
  style: StrokeStyle;
  pageSize: Size;
  /** 0..1 */
  smoothing: number;
  /** Screen points per page pixel. */
  viewScale: number;
};

export type LiveStroke = {
  addSample(sample: StrokeSample): void;
  /** As for `drawStroke`. Call it before the stroke is first drawn. The stroke owns `mask`, even after `dispose`. */
  setMask(mask: ImagePatch): void;
  /**
   * Draws `layerImage` (null for an empty layer) with the stroke applied: the pixels that `drawStroke` would leave
   * if the stroke ended now. The caller clips to the page. Results are cached by the identity of `layerImage`.
   */
  drawLayer(canvas: SkCanvas, layerImage: SkImage | null): void;
  /**
   * Returns what `drawLayer` draws for each of `layerImages`, as new images that the caller owns. It only copies pixels
   * that are already rendered, and frees them as it goes, so the stroke cannot be drawn afterward.
   */
  renderLayerImages(layerImages: (SkImage | null)[]): SkImage[];
  /** Returns the stroke to commit. Requires at least one sample. */
  finish(): Stroke;
  dispose(): void;
};

/**
 * Renders a stroke while it is drawn. Completed segments are rasterized once; a frame redraws only the tail between
 * them and the pointer, so its cost does not depend on the stroke's length.
 */
export function createLiveStroke({ style, pageSize, smoothing, viewScale }: LiveStrokeOptions): LiveStroke {
  const seededStyle = { ...style, seed: createSeed() };
  const sampleFilter = new SampleFilter(smoothing, viewScale);
  const completedMarks = new TileImages();
  const previewsByLayerImage = new Map<SkImage | null, LayerPreview>();
  const smoothedPoints: StrokePoint[] = [];
  let finalPoints: StrokePoint[] = [];
  let centerline: Centerline | null = null;
  let tailSegments: Segment[] = [];
  let mask: ImagePatch | undefined;
  let isDisposed = false;

  function setMask(newMask: ImagePatch): void {
    if (isDisposed) newMask.image.dispose();
    else mask = newMask;
  }

  function invalidateSegment(segment: Segment): void {
    const bounds = getMarkBounds(segment.points, style);
    previewsByLayerImage.forEach(preview => preview.invalidateRect(bounds));
  }

  function completeSegment(segment: Segment): void {
    for (const tile of listPageTiles(getMarkBounds(segment.points, style), pageSize)) {
      completedMarks.set(tile, renderMarks(tile, [segment], seededStyle, completedMarks.get(tile)));
    }
    invalidateSegment(segment);
  }

  function addSample(sample: StrokeSample): void {
    const { smoothedPoint, pointerPoint } = sampleFilter.filterSample(sample);
    smoothedPoints.push(smoothedPoint);
    if (centerline === null) {
      centerline = createCenterline(smoothedPoint, style);
    } else {
      centerline.addPoint(smoothedPoint).forEach(completeSegment);
      finalPoints = [pointerPoint];
    }
    tailSegments.forEach(invalidateSegment);
    tailSegments = centerline.getRemainingSegments(finalPoints);
    tailSegments.forEach(invalidateSegment);
  }

  function finish(): Stroke {
    return { ...seededStyle, points: [...smoothedPoints, ...finalPoints] };
  }

  function drawStrokeArea(canvas: SkCanvas, tile: Tile, area: Rect): void {
    withDisposables(track => {
      const image = track(renderMarks(tile, tailSegments, seededStyle, completedMarks.get(tile)));
      drawPigment(canvas, { image, bounds: tile.bounds }, [area], seededStyle, mask);
    });
  }

  function createPreview(layerImage: SkImage | null): LayerPreview {
    const preview = new LayerPreview(layerImage, pageSize, drawStrokeArea);
    preview.invalidateRect(getStrokeBounds(finish()));
    previewsByLayerImage.set(layerImage, preview);
    return preview;
  }

  function getPreview(layerImage: SkImage | null): LayerPreview {
    return previewsByLayerImage.get(layerImage) ?? createPreview(layerImage);
  }

  function drawLayer(canvas: SkCanvas, layerImage: SkImage | null): void {
    // Erasing an empty layer would only add transparent tiles to every later frame.
    if (layerImage === null && style.brush === 'eraser') return;
    getPreview(layerImage).draw(canvas);
  }

  function renderLayerImages(layerImages: (SkImage | null)[]): SkImage[] {
    const previews = layerImages.map(getPreview);
    previews.forEach(preview => preview.renderDirtyTiles());
    completedMarks.dispose();
    return previews.map(preview => withDisposables(track => track(preview).renderLayerImage()));
  }

  function dispose(): void {
    isDisposed = true;
    mask?.image.dispose();
    completedMarks.dispose();
    previewsByLayerImage.forEach(preview => preview.dispose());
  }

  return { addSample, setMask, drawLayer, renderLayerImages, finish, dispose };
}
