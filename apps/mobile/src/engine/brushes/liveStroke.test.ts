import { Skia } from '@shopify/react-native-skia';

import { createRect } from '@/engine/geometry';
import { drawImageAt, drawImageScaled, recordPicture, renderImage } from '@/engine/raster';
import { findChangedPixels, getAlpha } from '@/engine/raster/testing';
import { trackSkiaMemory } from '@/entities/drawing/testing/skiaMemory';

import { BRUSH_IDS, BRUSHES, createLiveStroke, drawStroke, strokeSchema } from '.';
import { createTestStyle } from './testing';

/** Four tiles, three of them cropped by the page. */
const PAGE_SIZE = { width: 330, height: 300 };

function createTestLiveStroke(style = createTestStyle('pen'), smoothing = 0.5) {
  return createLiveStroke({ style, pageSize: PAGE_SIZE, smoothing, viewScale: 1 });
}

function createLayerImage(color = '#3080C0C0') {
  return renderImage(PAGE_SIZE, canvas => canvas.drawColor(Skia.Color(color)));
}

/** Draws a loop that crosses itself, every tile and the edge of the page, with a frame after every other sample. */
function drawLoop(liveStroke, layerImages) {
  for (let index = 0; index < 22; index++) {
    const point = { x: 225 + index + 50 * Math.cos(index / 3), y: 255 + 55 * Math.sin(index / 3) };
    liveStroke.addSample({ ...point, pressure: 0.5 + 0.4 * Math.sin(index / 2), timeMs: 16 * index });
    if (index % 2 === 0) {
      recordPicture(PAGE_SIZE, canvas => layerImages.forEach(image => liveStroke.drawLayer(canvas, image))).dispose();
    }
  }
}

function renderFrame(liveStroke, layerImage = null) {
  return renderImage(PAGE_SIZE, canvas => liveStroke.drawLayer(canvas, layerImage));
}

function renderOverLayer(layerImage, draw) {
  return renderImage(PAGE_SIZE, canvas => {
    if (layerImage) drawImageAt(canvas, layerImage, { x: 0, y: 0 });
    draw(canvas);
  });
}

function renderReplay(liveStroke, layerImage) {
  return renderOverLayer(layerImage, canvas => drawStroke(canvas, strokeSchema.parse(liveStroke.finish())));
}

/** Shows the corner where the four tiles meet. */
function renderZoomedView(draw) {
  return renderImage({ width: 90, height: 90 }, canvas => {
    canvas.translate(45.3, 45.6);
    canvas.rotate(25, 0, 0);
    canvas.scale(1.7, 1.7);
    canvas.translate(-256, -256);
    draw(canvas);
  });
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0.25));
afterEach(() => jest.restoreAllMocks());

describe('createLiveStroke', () => {
  it.each(BRUSH_IDS)('shows a %s stroke exactly as it is replayed', brush => {
    const layerImage = createLayerImage();
    const liveStroke = createTestLiveStroke(createTestStyle(brush, { color: '#E04060', size: 20, opacity: 0.8 }));

    drawLoop(liveStroke, [layerImage]);

    expect(findChangedPixels(renderFrame(liveStroke, layerImage), renderReplay(liveStroke, layerImage))).toEqual([]);
  });

  it('previews one stroke on two layers', () => {
    const layerImages = [createLayerImage(), null];
    const liveStroke = createTestLiveStroke();

    drawLoop(liveStroke, layerImages);

    for (const layerImage of layerImages) {
      expect(findChangedPixels(renderFrame(liveStroke, layerImage), renderReplay(liveStroke, layerImage))).toEqual([]);
    }
  });

  it.each(['watercolor', 'eraser'])('writes the tiles of a %s stroke exactly as it is replayed', brush => {
    const layerImage = createLayerImage();
    const liveStroke = createTestLiveStroke(createTestStyle(brush, { size: 20 }));
    drawLoop(liveStroke, [layerImage]);

    const [image] = liveStroke.renderLayerImages([layerImage]);

    expect(findChangedPixels(image, renderReplay(liveStroke, layerImage))).toEqual([]);
  });

  it('shows a dot in the frame of the touch-down at pressure 0.01', () => {
    const liveStroke = createTestLiveStroke();

    liveStroke.addSample({ x: 50.5, y: 50.5, pressure: 0.01, timeMs: 0 });

    expect(getAlpha(renderFrame(liveStroke), { x: 50, y: 50 })).toBe(255);
  });

  it('sizes the dot of a stylus tap by its peak pressure', () => {
    const liveStroke = createTestLiveStroke();

    [0.01, 0.9, 0.9, 0.01].forEach((pressure, index) =>
      liveStroke.addSample({ x: 50, y: 50, pressure, timeMs: 20 * index }),
    );

    expect(getAlpha(renderFrame(liveStroke), { x: 55, y: 50 })).toBe(255);
  });

  it('reaches the pointer at the highest smoothing', () => {
    const liveStroke = createTestLiveStroke(createTestStyle('pen'), 1);

    for (let x = 20; x <= 200; x += 10) liveStroke.addSample({ x, y: 50, pressure: 0.5, timeMs: x });

    expect(getAlpha(renderFrame(liveStroke), { x: 200, y: 50 })).toBe(255);
  });

  it('leaves no seam between tiles in a rotated and zoomed view', () => {
    const layerImage = createLayerImage();
    const liveStroke = createTestLiveStroke(createTestStyle('crayon', { size: 90 }));
    drawLoop(liveStroke, [layerImage]);
    const committedImage = renderReplay(liveStroke, layerImage);

    const view = renderZoomedView(canvas => liveStroke.drawLayer(canvas, layerImage));

    const expectedView = renderZoomedView(canvas => drawImageScaled(canvas, committedImage, createRect(PAGE_SIZE)));
    expect(findChangedPixels(view, expectedView, 2)).toEqual([]);
  });

  it('frees all of its images on dispose', () => {
    const layerImage = createLayerImage();
    const memory = trackSkiaMemory();
    const liveStroke = createTestLiveStroke();
    drawLoop(liveStroke, [layerImage, null]);

    liveStroke.dispose();

    memory.stopTracking();
    expect(memory.peakByteCount).toBeGreaterThan(0);
    expect(memory.byteCount).toBe(0);
  });

  it('draws no more segments in the last second of a 60 s scribble than in the first', () => {
    const drawMarks = jest.spyOn(BRUSHES.pen, 'drawMarks');
    const liveStroke = createTestLiveStroke();

    const segmentCounts = Array.from({ length: 60 }, (_, second) => {
      drawMarks.mockClear();
      for (let index = 60 * second; index < 60 * (second + 1); index++) {
        const angle = (2 * Math.PI * index) / 60;
        liveStroke.addSample({
          x: 100 + 40 * Math.cos(angle),
          y: 100 + 40 * Math.sin(angle),
          pressure: 0.5,
          timeMs: index * 16,
        });
      }
      recordPicture(PAGE_SIZE, canvas => liveStroke.drawLayer(canvas, null)).dispose();
      return drawMarks.mock.calls.length;
    });

    // A segment can straddle two seconds.
    expect(segmentCounts.at(-1)).toBeLessThanOrEqual(segmentCounts[0] + 1);
  });
});
