import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { readPixels, renderImage } from '@/engine/raster';

import { BRUSH_IDS, BRUSHES, type BrushId } from '../brushTable';
import { drawStroke } from '../drawStroke';
import type { Stroke, StrokeStyle } from '../stroke';

export { createRandomGenerator } from '../random';

export const PAINTING_BRUSH_IDS = BRUSH_IDS.filter(brush => brush !== 'eraser');

export function createTestStyle(brush: BrushId, overrides: Partial<StrokeStyle> = {}): StrokeStyle {
  const { defaultSize, defaultOpacity } = BRUSHES[brush];
  return { brush, color: '#000000', size: defaultSize, opacity: defaultOpacity, ...overrides };
}

export function createTestStroke(brush: BrushId, points: Stroke['points'], overrides: Partial<Stroke> = {}): Stroke {
  return { ...createTestStyle(brush), seed: 1, points, ...overrides };
}

export function renderStrokes(strokes: Stroke[], size = { width: 200, height: 200 }): SkImage {
  return renderImage(size, canvas => strokes.forEach(stroke => drawStroke(canvas, stroke)));
}

export function readAlphas(image: SkImage, bounds?: Rect): number[] {
  return [...readPixels(image, bounds).filter((_, offset) => offset % 4 === 3)];
}

export function getMeanAlpha(image: SkImage, bounds?: Rect): number {
  const alphas = readAlphas(image, bounds);
  return alphas.reduce((sum, alpha) => sum + alpha, 0) / alphas.length;
}

export function getMaxAlpha(image: SkImage, bounds?: Rect): number {
  return readAlphas(image, bounds).reduce((max, alpha) => Math.max(max, alpha), 0);
}
