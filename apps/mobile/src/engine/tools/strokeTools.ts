import type { SkCanvas } from '@shopify/react-native-skia';

import { createLiveStroke, getStrokeBounds, type LiveStroke, type Stroke, type StrokeSample } from '@/engine/brushes';
import type { Edit } from '@/engine/edits';
import { getPixelBounds } from '@/engine/geometry';
import { drawLayer, LAYER_KINDS, type Layers, type RasterLayerKind } from '@/engine/layers';
import { createPaint, PAPER_COLOR, withDisposables, type ImagePatch } from '@/engine/raster';

import { drawRing } from './drawRing';
import type { BeginGesture, ToolContext, ToolGesture } from './types';

const ERASER_RING_WIDTH = 1;

type StrokeTarget = {
  layerKinds: readonly RasterLayerKind[];
  /** Disposed when the gesture ends. */
  mask?: ImagePatch;
  createEdit(stroke: Stroke): Edit;
};

export const beginDraw: BeginGesture = (context, start) =>
  beginStroke(context, start, { layerKinds: ['strokes'], createEdit: stroke => ({ type: 'stroke', stroke }) });

export const beginErase: BeginGesture = (context, start) =>
  beginStroke(context, start, { layerKinds: ['fill', 'strokes'], createEdit: stroke => ({ type: 'erase', stroke }) });

export const beginEraseBackground: BeginGesture = (context, start) =>
  beginStroke(context, start, {
    layerKinds: ['background'],
    createEdit: stroke => ({ type: 'eraseBackground', stroke }),
  });

export const beginStayInLines: BeginGesture = (context, start) => {
  const { document, emitEvent } = context;
  const { gapTolerance } = context.settings;
  const point = { x: start.x, y: start.y };
  const mask = document.findFillRegion(point, gapTolerance);
  // The event is deferred to `end`, because a second pointer can still cancel the gesture.
  if (mask === null) return { end: () => emitEvent({ type: 'regionNotFound' }) };
  return beginStroke(context, start, {
    layerKinds: ['fill'],
    mask,
    createEdit: stroke => ({ type: 'stayInLines', stroke, point, gapTolerance }),
  });
};

function beginStroke(context: ToolContext, start: StrokeSample, target: StrokeTarget): ToolGesture {
  const { document, viewScale } = context;
  const { style, smoothing } = context.settings;
  const pageSize = document.getLayers().size;
  const liveStroke = createLiveStroke({ style, pageSize, smoothing, viewScale, mask: target.mask });
  let latestSample = start;
  liveStroke.addSample(start);

  function disposeStroke(): void {
    liveStroke.dispose();
    target.mask?.image.dispose();
  }

  return {
    move: sample => {
      latestSample = sample;
      liveStroke.addSample(sample);
    },
    end: () => {
      const stroke = liveStroke.finish();
      const isOnPage = getPixelBounds(getStrokeBounds(stroke), pageSize) !== null;
      if (isOnPage) document.commitEdit(target.createEdit(stroke), liveStroke);
      disposeStroke();
    },
    cancel: disposeStroke,
    drawLayers: (canvas, layers) => drawLayersWithStroke(canvas, layers, liveStroke, target.layerKinds),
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
