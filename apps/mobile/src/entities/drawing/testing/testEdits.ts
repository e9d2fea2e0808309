import { Skia } from '@shopify/react-native-skia';

import { createLiveStroke } from '@/engine/brushes';
import { STROKE_LAYER_KINDS } from '@/engine/edits';
import { recordPicture, renderImage, withDisposables } from '@/engine/raster';

export const TEST_PAGE_SIZE = { width: 64, height: 48 };

/** Each `index` gives a translucent stroke with another position and color, so every stroke changes the pixels. */
export function createTestStroke(index, style = {}) {
  const x = (index * 13) % TEST_PAGE_SIZE.width;
  const y = (index * 29) % TEST_PAGE_SIZE.height;
  const color = `#${((index * 0x3779b1) % 0x1000000).toString(16).padStart(6, '0')}`;
  const points = [
    [x, y, 0.4],
    [32, 24, 0.8],
    [TEST_PAGE_SIZE.width - y, x, 0.6],
  ];
  return { brush: 'pen', color, size: 6, opacity: 0.7, seed: index, points, ...style };
}

export function createStrokeEdit(index) {
  return { type: 'stroke', stroke: createTestStroke(index) };
}

/** Draws through the points of a stroke edit, with a frame after each. `liftPen` commits the stroke. */
export function drawLiveStroke(session, edit = createStrokeEdit(1)) {
  const { images, size } = session.store.getState().layers;
  const { points, seed, ...style } = edit.stroke;
  const liveStroke = createLiveStroke({ style, pageSize: size, smoothing: 0, viewScale: 1 });
  const drawFrame = canvas => STROKE_LAYER_KINDS[edit.type].forEach(kind => liveStroke.drawLayer(canvas, images[kind]));
  for (const [index, [x, y, pressure]] of points.entries()) {
    liveStroke.addSample({ x, y, pressure, timeMs: 16 * index });
    recordPicture(size, drawFrame).dispose();
  }
  return {
    liftPen() {
      const isChanged = session.commitEdit({ ...edit, stroke: liveStroke.finish() }, liveStroke);
      liveStroke.dispose();
      return isChanged;
    },
  };
}

export function createSolidImage(color, size = TEST_PAGE_SIZE) {
  return renderImage(size, canvas => canvas.drawColor(Skia.Color(color)));
}

export function pasteRectangle(session, color = '#2080C0A0') {
  const bounds = { x: 8, y: 6, width: 20, height: 12 };
  const png = withDisposables(track => track(createSolidImage(color, bounds)).encodeToBytes());
  return session.commitPaste({ bounds, pngs: { fill: png, strokes: png } });
}

/** Keeps a round as an AI result does, with a new `fill` layer. */
export function keepFilledRound(session, color = '#FFD23F') {
  return session.keepRound({
    source: 'aiAdd',
    prompt: 'a sun',
    changes: { images: { fill: createSolidImage(color) } },
  });
}
