import { Skia } from '@shopify/react-native-skia';

import { isPointInRect } from '@/engine/geometry';
import { createAlphaImage, renderImage } from '@/engine/raster';
import { findChangedPixels, findPixels, getAlpha } from '@/engine/raster/testing';

import { BRUSHES, drawStroke, getStrokeBounds } from '.';
import { createTestStroke, getMaxAlpha, getMeanAlpha, PAINTING_BRUSH_IDS, readAlphas, renderStrokes } from './testing';

const VISIBLE_ALPHA = 24;
// prettier-ignore
const CURVE = [[70, 70, 0.2], [130, 80, 1], [80, 130, 0.6]];

describe.each(PAINTING_BRUSH_IDS)('%s', brush => {
  const areaAroundTouchDown = { x: 97, y: 97, width: 6, height: 6 };

  it('begins at touch-down at pressure 0.01', () => {
    // prettier-ignore
    const image = renderStrokes([createTestStroke(brush, [[100, 100, 0.01], [180, 100, 0.01]])]);

    expect(getMaxAlpha(image, areaAroundTouchDown)).toBeGreaterThan(VISIBLE_ALPHA);
  });

  it.each(['minSize', 'defaultSize', 'maxSize'])('makes a dot for a tap at pressure 0.01 and %s', sizeKey => {
    const image = renderStrokes([createTestStroke(brush, [[100, 100, 0.01]], { size: BRUSHES[brush][sizeKey] })]);

    expect(getMaxAlpha(image, areaAroundTouchDown)).toBeGreaterThan(VISIBLE_ALPHA);
  });

  it('gives the same pixels after a JSON round trip', () => {
    const stroke = createTestStroke(brush, CURVE);

    const reopenedImage = renderStrokes([JSON.parse(JSON.stringify(stroke))]);

    expect(findChangedPixels(renderStrokes([stroke]), reopenedImage)).toEqual([]);
  });

  it('stays inside getStrokeBounds', () => {
    const stroke = createTestStroke(brush, CURVE);
    const bounds = getStrokeBounds(stroke);

    const image = renderStrokes([stroke]);

    expect(findPixels(image, (pixel, point) => pixel[3] > 0 && !isPointInRect(point, bounds))).toEqual([]);
  });

  it('paints only in the hue of the stroke', () => {
    const image = renderStrokes([createTestStroke(brush, CURVE, { color: '#FF0000' })]);

    expect(findPixels(image, ([red, green, blue, alpha]) => green + blue > 0 || red < 0.8 * alpha - 1)).toEqual([]);
  });

  it('halves its alpha at opacity 0.5', () => {
    const [halfAlpha, fullAlpha] = [0.5, 1].map(opacity =>
      getMeanAlpha(renderStrokes([createTestStroke(brush, CURVE, { opacity })])),
    );

    expect(halfAlpha / fullAlpha).toBeCloseTo(0.5, 1);
  });

  it('paints inside a mask only', () => {
    const bounds = { x: 60, y: 60, width: 40, height: 30 };
    const mask = { bounds, image: createAlphaImage(new Uint8Array(40 * 30).fill(255), bounds) };

    const image = renderImage({ width: 200, height: 200 }, canvas =>
      drawStroke(canvas, createTestStroke(brush, CURVE), mask),
    );

    expect(getMaxAlpha(image, bounds)).toBeGreaterThan(VISIBLE_ALPHA);
    expect(findPixels(image, (pixel, point) => pixel[3] > 0 && !isPointInRect(point, bounds))).toEqual([]);
  });
});

describe('drawStroke', () => {
  it.each(['pen', 'monoline', 'fountainPen'])('shows no segment or tile seam in a translucent %s line', brush => {
    // prettier-ignore
    const stroke = createTestStroke(brush, [[20, 20, 0.5], [580, 20, 0.5]], { opacity: 0.4 });

    const image = renderStrokes([stroke], { width: 600, height: 40 });

    expect(new Set(readAlphas(image, { x: 30, y: 19, width: 540, height: 2 }))).toEqual(new Set([102]));
  });

  it('clears the layer under an eraser stroke and nowhere else', () => {
    const image = renderImage({ width: 100, height: 100 }, canvas => {
      canvas.drawColor(Skia.Color('red'));
      // prettier-ignore
      drawStroke(canvas, createTestStroke('eraser', [[20, 50, 0.01], [80, 50, 0.01]], { size: 20 }));
    });

    expect([38, 41, 58, 61].map(y => getAlpha(image, { x: 50, y }))).toEqual([255, 0, 0, 255]);
  });
});
