import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import {
  copyPixels,
  createSurface,
  renderImage,
  renderImageAsync,
  withDisposablesAsync,
  type DrawCallback,
} from '@/engine/raster';
import type { TimeSlicer } from '@/engine/scheduling';
import type { BackgroundWork } from '@/shared/services';

import { changeLayers, type Layers, type RasterLayerKind } from './layers';

function copyLayerAndClip(canvas: SkCanvas, layers: Layers, kind: RasterLayerKind, bounds: Rect): void {
  const image = layers.images[kind];
  if (image !== null) copyPixels(canvas, image);
  canvas.clipRect(bounds, ClipOp.Intersect, false);
}

/** Runs `draw` on a copy of the layer. No pixel outside `bounds` changes. */
export function paintLayer(layers: Layers, kind: RasterLayerKind, bounds: Rect, draw: DrawCallback): Layers {
  const image = renderImage(layers.size, canvas => {
    copyLayerAndClip(canvas, layers, kind, bounds);
    draw(canvas);
  });
  return changeLayers(layers, { images: { [kind]: image } });
}

/** Like `paintLayer`, but rasterizes off the JavaScript thread. */
export async function paintLayerInBackground(
  backgroundWork: BackgroundWork,
  layers: Layers,
  kind: RasterLayerKind,
  bounds: Rect,
  draw: DrawCallback,
): Promise<Layers> {
  const image = await renderImageAsync(backgroundWork, layers.size, canvas => {
    copyLayerAndClip(canvas, layers, kind, bounds);
    draw(canvas);
  });
  return changeLayers(layers, { images: { [kind]: image } });
}

/** Like `paintLayer`, but in time slices. It suits drawing that a recording would hold too much memory for. */
export function paintLayerInSlices(
  slicer: TimeSlicer,
  layers: Layers,
  kind: RasterLayerKind,
  bounds: Rect,
  drawInSteps: (canvas: SkCanvas) => Generator<void, void>,
): Promise<Layers> {
  return withDisposablesAsync(async track => {
    const surface = track(createSurface(layers.size));
    const canvas = surface.getCanvas();
    copyLayerAndClip(canvas, layers, kind, bounds);
    await slicer.runSteps(drawInSteps(canvas));
    return changeLayers(layers, { images: { [kind]: surface.makeImageSnapshot() } });
  });
}
