import type { SkCanvas } from '@shopify/react-native-skia';

import { createLiveStroke, getStrokeBounds, type LiveStroke, type StrokeSample } from '@/engine/brushes';
import { STROKE_LAYER_KINDS, type StrokeEdit } from '@/engine/edits';
import { getPixelBounds } from '@/engine/geometry';
import { drawLayer, LAYER_KINDS, type Layers, type RasterLayerKind } from '@/engine/layers';
import { createPaint, PAPER_COLOR, withDisposables } from '@/engine/raster';

import { drawRing } from './drawRing';
import type { BeginGesture, ToolContext, ToolGesture } from './types';

const ERASER_RING_WIDTH = 1;

/** A stroke edit without its stroke. */
type EditFields<Edit = StrokeEdit> = Edit extends StrokeEdit ? Omit<Edit, 'stroke'> : never;

export const beginDraw: BeginGesture = (context, start) => beginStroke(context, start, { type: 'stroke' });

export const beginErase: BeginGesture = (context, start) => beginStroke(context, start, { type: 'erase' });

export const beginEraseBackground: BeginGesture = (context, start) =>
  beginStroke(context, start, { type: 'eraseBackground' });

/** Records the stroke from touch-down, and shows it once the region under that point has been found. */
export const beginStayInLines: BeginGesture = (context, start) => {
  const { document, emitEvent } = context;
  const { gapTolerance } = context.settings;
  const point = { x: start.x, y: start.y };
  /** The page whose region the live stroke has as its mask. */
  let maskedLayers: Layers | null = null;
  const isMaskCurrent = (): boolean => maskedLayers === document.getLayers();
  const gesture = beginStroke(context, start, { type: 'stayInLines', point, gapTolerance }, isMaskCurrent);
  const hasRegion = document
    .findFillRegion(point, gapTolerance)
    .catch(() => null)
    .then(region => {
      if (region === null) return false;
      gesture.liveStroke.setMask(region);
      maskedLayers = document.getLayers();
      emitEvent({ type: 'frameChanged' });
      return true;
    });
  return {
    ...gesture,
    end: result => {
      gesture.end(result);
      // The event waits for `end`, because a second pointer can still cancel the gesture.
      void hasRegion.then(isFound => isFound || emitEvent({ type: 'regionNotFound' }));
    },
  };
};

/**
 * The stroke is shown only while pen-up could commit its pixels at once, which needs no pending operation and a current
 * mask. Otherwise it is only recorded, and committing it renders it later.
 */
function beginStroke(
  context: ToolContext,
  start: StrokeSample,
  editFields: EditFields,
  isMaskCurrent: () => boolean = () => true,
): ToolGesture & { liveStroke: LiveStroke } {
  const { document, viewScale } = context;
  const { style, smoothing } = context.settings;
  const pageSize = document.getLayers().size;
  const liveStroke = createLiveStroke({ style, pageSize, smoothing, viewScale });
  const isLiveStrokeValid = (): boolean => !document.hasPendingOperation() && isMaskCurrent();
  let latestSample = start;
  liveStroke.addSample(start);

  return {
    liveStroke,
    move: sample => {
      latestSample = sample;
      liveStroke.addSample(sample);
    },
    end: () => {
      const stroke = liveStroke.finish();
      const isOnPage = getPixelBounds(getStrokeBounds(stroke), pageSize) !== null;
      if (isOnPage) document.commitEdit({ ...editFields, stroke }, isLiveStrokeValid() ? liveStroke : undefined);
      liveStroke.dispose();
    },
    cancel: () => liveStroke.dispose(),
    drawLayers: (canvas, layers) =>
      drawLayersWithStroke(canvas, layers, liveStroke, isLiveStrokeValid() ? STROKE_LAYER_KINDS[editFields.type] : []),
    drawOverlay: canvas => {
      if (style.brush !== 'eraser') return;
      const ring = { center: latestSample, radius: style.size / 2, width: ERASER_RING_WIDTH, color: PAPER_COLOR };
      drawRing(canvas, ring, viewScale);
    },
  };
}

/** Target layers are drawn even when hidden, because committing the stroke unhides them. */
function drawLayersWithStroke(
  canvas: SkCanvas,
  layers: Layers,
  liveStroke: LiveStroke,
  targetKinds: readonly RasterLayerKind[],
): void {
  for (const kind of LAYER_KINDS) {
    if (kind === 'text' || !targetKinds.includes(kind)) {
      drawLayer(canvas, layers, kind);
    } else if (kind === 'background' && layers.backgroundOpacity < 1) {
      withDisposables(track => canvas.saveLayer(track(createPaint({ opacity: layers.backgroundOpacity }))));
      liveStroke.drawLayer(canvas, layers.images[kind]);
      canvas.restore();
    } else {
      liveStroke.drawLayer(canvas, layers.images[kind]);
    }
  }
}
