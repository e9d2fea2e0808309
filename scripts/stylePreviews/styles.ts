import type { PictureStyle } from '@scribloop/api';
import type { SkCanvas } from '@shopify/react-native-skia';

import { type DrawCallback, drawPaper, renderImage } from '@/engine/raster';

import * as scene from './scene';
import { drawOutsidePaths, drawScreentone, fillPaths, hatchPaths, tracePaths, washPath } from './strokes';

const RED_SHAPES = [scene.ROOF, ...scene.STRIPES];

function drawSimpleLines(canvas: SkCanvas): void {
  tracePaths(canvas, [...scene.OUTLINES, ...scene.BEAM_EDGES], { brush: 'monoline', color: '#2B2238', size: 5.5 });
}

function drawPencil(canvas: SkCanvas): void {
  const pencil = { brush: 'pencil', color: '#33313A', size: 3.5 } as const;
  const lightPencil = { ...pencil, size: 5, pressure: 0.3 };
  drawOutsidePaths(canvas, [...scene.SOLID_SHAPES, scene.BEAM], () =>
    hatchPaths(canvas, [scene.UPPER_SKY], lightPencil, { spacing: 7, angleDegrees: -28 }),
  );
  hatchPaths(canvas, [...RED_SHAPES, scene.DOOR], pencil, { spacing: 4.5, angleDegrees: -50 });
  hatchPaths(canvas, [scene.TOWER_SHADOW, scene.DOOR], { ...pencil, pressure: 0.5 }, { spacing: 5, angleDegrees: 40 });
  hatchPaths(canvas, [scene.ROCK], { ...pencil, pressure: 0.55 }, { spacing: 7, angleDegrees: -55 });
  hatchPaths(canvas, [scene.SEA], lightPencil, { spacing: 8, angleDegrees: -1 });
  tracePaths(canvas, scene.OUTLINES, { ...pencil, pressure: 1 });
}

function drawWatercolor(canvas: SkCanvas): void {
  drawOutsidePaths(canvas, [...scene.SOLID_SHAPES, scene.BEAM, scene.SEA], () => {
    washPath(canvas, scene.UPPER_SKY, '#8A70F0', 44);
    washPath(canvas, scene.MIDDLE_SKY, '#FF7FA6', 44);
    washPath(canvas, scene.LOWER_SKY, '#FFAE4A', 44);
  });
  drawOutsidePaths(canvas, [scene.ROCK], () => washPath(canvas, scene.SEA, '#1E96E0', 14));
  [scene.BEAM, scene.LANTERN, scene.LANTERN].forEach(shape => washPath(canvas, shape, '#FFD23F', 9));
  [...RED_SHAPES, ...RED_SHAPES].forEach(shape => washPath(canvas, shape, '#F5564E', 7));
  [scene.ROCK, scene.BALCONY, scene.DOOR].forEach(shape => washPath(canvas, shape, '#4F4478', 7));
  washPath(canvas, scene.TOWER_SHADOW, '#B9AFE3', 7);
  tracePaths(canvas, scene.WAVES, { brush: 'watercolor', color: '#1664C0', size: 7 });
  tracePaths(canvas, scene.BIRDS, { brush: 'watercolor', color: '#2B2238', size: 5 });
}

function drawCrayon(canvas: SkCanvas): void {
  const crayon = { brush: 'crayon', size: 11, pressure: 0.9 } as const;
  const hatching = { spacing: 9, angleDegrees: -32 };
  drawOutsidePaths(canvas, [...scene.SOLID_SHAPES, scene.BEAM], () =>
    hatchPaths(canvas, [scene.SKY], { ...crayon, color: '#8FD0FF', pressure: 0.6 }, { ...hatching, spacing: 15 }),
  );
  hatchPaths(canvas, [scene.BEAM, scene.LANTERN], { ...crayon, color: '#FFCE2E' }, hatching);
  hatchPaths(canvas, RED_SHAPES, { ...crayon, color: '#F5483F' }, { ...hatching, spacing: 7 });
  hatchPaths(canvas, [scene.SEA], { ...crayon, color: '#2FA4F0' }, { ...hatching, angleDegrees: -6 });
  hatchPaths(canvas, [scene.ROCK], { ...crayon, color: '#5CC24E' }, hatching);
  tracePaths(canvas, scene.OUTLINES, { ...crayon, color: '#2A3FB8', size: 7, pressure: 1 });
}

function drawMangaLines(canvas: SkCanvas): void {
  drawOutsidePaths(canvas, [...scene.SOLID_SHAPES, scene.BEAM], () =>
    drawScreentone(canvas, scene.SKY, y => 3 - y / 75),
  );
  drawScreentone(canvas, scene.ROCK, y => (y - 290) / 26);
  drawScreentone(canvas, scene.SEA, () => 1.1);
  fillPaths(canvas, [...RED_SHAPES, scene.DOOR], 'black');
  const pen = { brush: 'pen', color: '#000000' } as const;
  hatchPaths(canvas, [scene.TOWER_SHADOW], { ...pen, size: 2 }, { spacing: 6, angleDegrees: -35 });
  tracePaths(canvas, [...scene.OUTLINES, ...scene.BEAM_EDGES], { ...pen, size: 4.5, pressure: 0.9 });
}

const DRAW_CALLBACKS: Record<PictureStyle, DrawCallback> = {
  simple: drawSimpleLines,
  pencil: drawPencil,
  watercolor: drawWatercolor,
  crayon: drawCrayon,
  manga: drawMangaLines,
};

/** Returns each style's name and PNG. */
export function renderStylePreviews(): [string, Uint8Array][] {
  return Object.entries(DRAW_CALLBACKS).map(([style, drawScene]) => {
    const image = renderImage(scene.SCENE_SIZE, canvas => {
      drawPaper(canvas);
      drawScene(canvas);
    });
    return [style, image.encodeToBytes()];
  });
}
