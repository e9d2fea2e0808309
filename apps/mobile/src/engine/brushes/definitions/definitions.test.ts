import { createPaint, drawPaper, renderImage } from '@/engine/raster';
import { findChangedPixels, getAlpha, getPixel } from '@/engine/raster/testing';

import { BRUSHES, drawStroke } from '..';
import { createTestStroke, getMaxAlpha, getMeanAlpha, PAINTING_BRUSH_IDS, readAlphas, renderStrokes } from '../testing';

const CENTER = { x: 100, y: 100 };
const CENTER_ROW = { x: 40, y: 100, width: 120, height: 1 };

/** Returns the ends of a 160 px line through `CENTER`. */
function createLinePoints(angleDegrees, pressure = 0.5) {
  const angle = (angleDegrees * Math.PI) / 180;
  return [-80, 80].map(offset => [100 + offset * Math.cos(angle), 100 + offset * Math.sin(angle), pressure]);
}

function renderLine(brush, { angleDegrees = 0, pressure = 0.5, ...overrides } = {}) {
  return renderStrokes([createTestStroke(brush, createLinePoints(angleDegrees, pressure), overrides)]);
}

function countPaintedPixels(image, bounds) {
  return readAlphas(image, bounds).filter(alpha => alpha > 16).length;
}

/** Counts the runs of consecutive values above `threshold`. */
function countRuns(alphas, threshold) {
  return alphas.filter((alpha, index) => alpha > threshold && !(alphas[index - 1] > threshold)).length;
}

describe('pressure', () => {
  it.each(PAINTING_BRUSH_IDS.filter(brush => brush !== 'monoline'))('widens a %s line', brush => {
    const [lightArea, heavyArea] = [0.1, 0.9].map(pressure => countPaintedPixels(renderLine(brush, { pressure })));

    expect(heavyArea).toBeGreaterThan(1.3 * lightArea);
  });

  it('does not change a monoline', () => {
    const [lightImage, heavyImage] = [0.1, 0.9].map(pressure => renderLine('monoline', { pressure }));

    expect(findChangedPixels(lightImage, heavyImage)).toEqual([]);
  });
});

describe('pen', () => {
  it('ends round, not in a spike, when the pressure drops at the last point', () => {
    const points = [...createLinePoints(0), [180.1, 100, 0.5], [181.5, 100, 0]];

    const image = renderStrokes([createTestStroke('pen', points, { size: 20 })]);

    expect(getAlpha(image, { x: 185, y: 105 })).toBe(255);
  });

  it('is as wide as its size at pressure 0.5', () => {
    const image = renderLine('pen', { size: 20 });

    expect(countPaintedPixels(image, { x: 100, y: 0, width: 1, height: 200 })).toBe(20);
  });
});

describe('pencil', () => {
  it('darkens with pressure', () => {
    const [lightAlpha, heavyAlpha] = [0.2, 0.9].map(pressure =>
      getMeanAlpha(renderLine('pencil', { pressure }), CENTER_ROW),
    );

    expect(heavyAlpha).toBeGreaterThan(2 * lightAlpha);
  });

  it('shows grain along its center', () => {
    const image = renderLine('pencil');

    expect(countRuns(readAlphas(image, CENTER_ROW), getMeanAlpha(image, CENTER_ROW) + 20)).toBeGreaterThan(10);
  });
});

describe('fountain pen', () => {
  it('is a hairline along its nib and broad across it', () => {
    const [areaAlong, areaAcross] = [-40, 50].map(angleDegrees =>
      countPaintedPixels(renderLine('fountainPen', { angleDegrees })),
    );

    expect(areaAcross).toBeGreaterThan(4 * areaAlong);
  });
});

describe('marker', () => {
  const [horizontalPoints, verticalPoints] = [createLinePoints(0), createLinePoints(90)];

  it('is translucent at full opacity', () => {
    expect(getMaxAlpha(renderLine('marker', { opacity: 1 }))).toBeLessThan(240);
  });

  it('does not darken where a stroke crosses itself', () => {
    const image = renderStrokes([createTestStroke('marker', [...horizontalPoints, ...verticalPoints])]);

    expect(getAlpha(image, CENTER)).toBe(getAlpha(renderLine('marker'), CENTER));
  });

  it('darkens where two strokes cross', () => {
    const image = renderStrokes([horizontalPoints, verticalPoints].map(points => createTestStroke('marker', points)));

    expect(getAlpha(image, CENTER)).toBeGreaterThan(getAlpha(renderLine('marker'), CENTER) + 40);
  });
});

describe('watercolor', () => {
  it('has a rim that is darker than its wash', () => {
    const image = renderLine('watercolor');

    const rimContrasts = [60, 80, 100, 120, 140].map(x => {
      const alphas = readAlphas(image, { x, y: 0, width: 1, height: 200 }).filter(alpha => alpha > 0);
      return alphas[1] - alphas[12];
    });

    expect(rimContrasts.reduce((sum, contrast) => sum + contrast) / rimContrasts.length).toBeGreaterThan(25);
  });

  it('mixes yellow over blue to green', () => {
    const image = renderImage({ width: 200, height: 200 }, canvas => {
      drawPaper(canvas);
      drawStroke(canvas, createTestStroke('watercolor', createLinePoints(0), { color: '#20B0F0' }));
      drawStroke(canvas, createTestStroke('watercolor', createLinePoints(90), { color: '#FFE020' }));
    });

    const [red, green, blue] = getPixel(image, CENTER);
    expect(green).toBeGreaterThan(Math.max(red, blue) + 20);
  });
});

describe('crayon', () => {
  it('leaves gaps in opaque wax', () => {
    const alphas = readAlphas(renderLine('crayon'), { ...CENTER_ROW, y: 96, height: 8 });

    expect([Math.min(...alphas), Math.max(...alphas)]).toEqual([0, 255]);
  });
});

describe('spray', () => {
  it('is separate droplets away from its center', () => {
    expect(countRuns(readAlphas(renderLine('spray'), { ...CENTER_ROW, y: 124 }), 64)).toBeGreaterThan(5);
  });

  it('never passes an empty array to drawPoints, which throws on a phone', () => {
    const canvas = { drawPoints: jest.fn() };
    const lastSegment = { points: [{ ...CENTER, pressure: 0.5, distance: 36, angle: 0 }], isLast: true };

    BRUSHES.spray.drawMarks(canvas, lastSegment, { size: 70, seed: 1, paint: createPaint(), getRadius: () => 49 });

    expect(canvas.drawPoints).not.toHaveBeenCalled();
  });

  it('scatters differently for each seed', () => {
    const changedPixels = findChangedPixels(renderLine('spray', { seed: 1 }), renderLine('spray', { seed: 2 }), 32);

    expect(changedPixels.length).toBeGreaterThan(1000);
  });
});

describe('ink brush', () => {
  const PAGE_SIZE = { width: 900, height: 120 };
  // prettier-ignore
  const createInkLine = y => createTestStroke('ink', [[0, y, 0.5], [900, y, 0.5]]);
  const getCrossSection = (distance, y = 30) => ({ x: distance, y: y - 10, width: 1, height: 20 });

  it('fades from opacity 1.0 to 0.2 over 600 px and stays there', () => {
    const image = renderStrokes([createInkLine(30)], PAGE_SIZE);

    const [start, middle, end, afterEnd] = [0, 400, 600, 850].map(x => getMaxAlpha(image, getCrossSection(x)) / 255);

    expect([start, end, afterEnd]).toEqual([1, 0.2, 0.2]);
    expect(middle).toBeGreaterThan(0.3);
    expect(middle).toBeLessThan(0.9);
  });

  it('starts solid and breaks into streaks', () => {
    const image = renderStrokes([createInkLine(30)], PAGE_SIZE);

    const [wetRunCount, ...dryRunCounts] = [30, 600, 700, 800].map(x =>
      countRuns(readAlphas(image, getCrossSection(x)), 25),
    );

    expect(wetRunCount).toBe(1);
    expect(Math.max(...dryRunCounts)).toBeGreaterThan(2);
  });

  it('is refilled by the next stroke', () => {
    const image = renderStrokes([createInkLine(30), createInkLine(90)], PAGE_SIZE);

    expect(getMeanAlpha(image, getCrossSection(0, 90))).toBe(255);
  });
});
