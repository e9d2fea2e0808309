import { drawStrokeInSteps } from '@/engine/brushes';
import { drawFill, type RegionFinder } from '@/engine/fill';
import {
  listUnsharedImages,
  paintLayerInBackground,
  paintLayerInSlices,
  RASTER_LAYER_KINDS,
  showLayer,
  type Layers,
  type RasterLayerKind,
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

/** Shows and paints the layers `kinds` in turn. When one fails, it disposes the images of the earlier ones. */
async function paintEachLayer(
  layers: Layers,
  kinds: RasterLayerKind[],
  paintLayer: (current: Layers, kind: RasterLayerKind) => Promise<Layers>,
): Promise<Layers> {
  let result = layers;
  try {
    for (const kind of kinds) result = await paintLayer(showLayer(result, kind), kind);
    return result;
  } catch (error) {
    listUnsharedImages(result, layers).forEach(image => image.dispose());
    throw error;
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
  const result = await paintEachLayer(layers, target.kinds, (current, kind) =>
    paintLayerInSlices(slicer, current, kind, target.bounds, canvas => drawStrokeInSteps(canvas, edit.stroke, mask)),
  );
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
  const kinds = RASTER_LAYER_KINDS.filter(kind => kind in imagePaths);
  const result = await paintEachLayer(layers, kinds, (current, kind) =>
    withDisposablesAsync(track => {
      const image = track(openEncodedImage(readImageFile(imagePaths[kind]!)));
      return paintLayerInBackground(backgroundWork, current, kind, bounds, canvas => copyPixels(canvas, image, bounds));
    }),
  );
  return { layers: result, changedBounds: bounds };
}
