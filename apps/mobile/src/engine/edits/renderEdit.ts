import { drawStrokeInSteps } from '@/engine/brushes';
import { drawFill, type RegionFinder } from '@/engine/fill';
import {
  paintLayerInBackground,
  paintLayerInSlices,
  RASTER_LAYER_KINDS,
  showLayer,
  type Layers,
} from '@/engine/layers';
import { copyPixels, openEncodedImage, withDisposablesAsync, type ImagePatch } from '@/engine/raster';
import type { TimeSlicer } from '@/engine/scheduling';
import type { BackgroundWork } from '@/shared/services';

import { applyPropertyEdit } from './applyEdit';
import type { Edit, EditOfType, EditResult, StrokeEdit } from './edit';
import { getStrokeTarget } from './strokeTarget';

export type EditServices = {
  backgroundWork: BackgroundWork;
  /** Returns the content of an image file that an edit refers to. */
  readImageFile: (imagePath: string) => Uint8Array;
};

type RenderContext = EditServices & { regionFinder: RegionFinder; slicer: TimeSlicer };

/**
 * Applies any edit without blocking the JavaScript thread. Leaves `layers` unchanged, and needs their images until the
 * promise settles. The caller owns the new images in the result.
 */
export async function renderEdit(layers: Layers, edit: Edit, context: RenderContext): Promise<EditResult> {
  switch (edit.type) {
    case 'stroke':
    case 'erase':
    case 'eraseBackground':
      return paintStroke(layers, edit, context);
    case 'stayInLines':
    case 'fill':
      return paintRegion(layers, edit, context);
    case 'paste':
      return pasteImages(layers, edit, context);
    default:
      return applyPropertyEdit(layers, edit);
  }
}

async function paintStroke(
  layers: Layers,
  edit: StrokeEdit,
  { slicer }: RenderContext,
  mask?: ImagePatch,
): Promise<EditResult> {
  const target = getStrokeTarget(layers, edit);
  if (target === null) return { layers, changedBounds: null };
  let result = layers;
  for (const kind of target.kinds) {
    result = await paintLayerInSlices(slicer, showLayer(result, kind), kind, target.bounds, canvas =>
      drawStrokeInSteps(canvas, edit.stroke, mask),
    );
  }
  return { layers: result, changedBounds: target.bounds };
}

async function paintRegion(
  layers: Layers,
  edit: EditOfType<'fill' | 'stayInLines'>,
  context: RenderContext,
): Promise<EditResult> {
  const { backgroundWork, regionFinder } = context;
  const region = await regionFinder.findRegion(layers.images.strokes, edit.point, edit.gapTolerance);
  if (region === null) return { layers, changedBounds: null };
  return withDisposablesAsync(async track => {
    track(region.image);
    if (edit.type === 'stayInLines') return paintStroke(layers, edit, context, region);
    const filledLayers = await paintLayerInBackground(backgroundWork, layers, 'fill', region.bounds, canvas =>
      drawFill(canvas, region, edit.color),
    );
    return { layers: showLayer(filledLayers, 'fill'), changedBounds: region.bounds };
  });
}

async function pasteImages(
  layers: Layers,
  { bounds, imagePaths }: EditOfType<'paste'>,
  { backgroundWork, readImageFile }: RenderContext,
): Promise<EditResult> {
  let result = layers;
  for (const kind of RASTER_LAYER_KINDS) {
    const imagePath = imagePaths[kind];
    if (imagePath === undefined) continue;
    result = await withDisposablesAsync(track =>
      paintLayerInBackground(backgroundWork, showLayer(result, kind), kind, bounds, canvas =>
        copyPixels(canvas, track(openEncodedImage(readImageFile(imagePath))), bounds),
      ),
    );
  }
  return { layers: result, changedBounds: bounds };
}
