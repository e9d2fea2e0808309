import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { DEFAULT_GAP_TOLERANCE, drawFill, RegionFinder } from '@/engine/fill';
import { createCirclePolygon, createRectPolygon, isPointInPolygon, type Point, type Size } from '@/engine/geometry';
import {
  changeLayers,
  createEmptyLayers,
  paintLayer,
  retainLayers,
  type LayerChanges,
  type Layers,
} from '@/engine/layers';
import { flattenLayers } from '@/engine/layers/testing';
import { renderImage, type DrawCallback } from '@/engine/raster';
import { drawPolygon, inlineBackgroundWork } from '@/engine/raster/testing';

import { compositeResult, drawComposite } from '../composite';
import { mergeResult } from '../merge';
import { drawUpload } from '../sourceLayers';
import { getUploadSize } from '../uploadSpace';

/** A small page with grass under a horizon line, which crosses the lasso. The model adds a puppy above it. */
export const PAGE_SIZE = { width: 200, height: 160 };
export const LASSO = createCirclePolygon({ x: 100, y: 80 }, 70);
export const HORIZON_Y = 125;
export const INK_COLOR = '#202030';
const GRASS_COLOR = '#B8E688';
export const HEAD = { center: { x: 108, y: 70 }, radius: 32, color: '#FFC89C' };
export const EAR = { center: { x: 72, y: 58 }, radius: 17, color: '#B07848' };

export function createLayers(changes: LayerChanges, size: Size = PAGE_SIZE): Layers {
  return retainLayers(changeLayers(createEmptyLayers(size), changes));
}

export function createMeadow(changes: LayerChanges = {}): Layers {
  const grass = createRectPolygon({ x: -10, y: HORIZON_Y, width: 220, height: 100 });
  const fill = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, grass, { color: GRASS_COLOR }));
  const strokes = renderImage(PAGE_SIZE, canvas => drawPolygon(canvas, grass, { color: INK_COLOR, strokeWidth: 4 }));
  return createLayers({ ...changes, images: { fill, strokes, ...changes.images } });
}

export function createMeadowOnBackground(backgroundKind: 'photo' | 'generated', changes: LayerChanges = {}): Layers {
  const background = renderImage(PAGE_SIZE, canvas => {
    drawPolygon(canvas, createRectPolygon({ x: 0, y: 0, ...PAGE_SIZE }), { color: '#80B8F0' });
    drawPolygon(canvas, createCirclePolygon({ x: 160, y: 30 }, 28), { color: '#FFD23F' });
  });
  return createMeadow({ images: { background }, backgroundKind, ...changes });
}

export function drawPuppy(canvas: SkCanvas, { hasOutline } = { hasOutline: true }): void {
  for (const { center, radius, color } of [HEAD, EAR]) {
    drawPolygon(canvas, createCirclePolygon(center, radius), { color });
    if (hasOutline) drawPolygon(canvas, createCirclePolygon(center, radius), { color: INK_COLOR, strokeWidth: 4 });
  }
}

/** Returns what a model would: the upload with `draw` on top, in upload pixels. */
export function createResultPng(layers: Layers, draw: DrawCallback): Uint8Array {
  return renderImage(getUploadSize(layers.size), canvas => {
    drawUpload(canvas, layers);
    draw(canvas);
  }).encodeToBytes();
}

/** Returns the picture that Compare shows and the layers that Keep writes. */
export async function keepResult(layers: Layers, draw: DrawCallback, lasso = LASSO) {
  const composite = await compositeResult(layers, lasso, createResultPng(layers, draw), inlineBackgroundWork);
  const compared = renderImage(layers.size, canvas => drawComposite(canvas, layers, composite));
  const changes = await mergeResult(layers, composite, inlineBackgroundWork);
  return { compared, kept: retainLayers(changeLayers(layers, changes)) };
}

export function flattenOnPaper(layers: Layers): SkImage {
  return flattenLayers(layers, { hasPaper: true });
}

export async function fillRegion(layers: Layers, point: Point, color: string): Promise<Layers> {
  const region = (await new RegionFinder(layers.size).findRegion(layers.images.strokes, point, DEFAULT_GAP_TOLERANCE))!;
  return paintLayer(layers, 'fill', region.bounds, canvas => drawFill(canvas, region, color));
}

export function isOutsideLasso({ x, y }: Point): boolean {
  return !isPointInPolygon({ x: x + 0.5, y: y + 0.5 }, LASSO);
}
