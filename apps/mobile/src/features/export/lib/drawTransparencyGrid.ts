import type { SkCanvas } from '@shopify/react-native-skia';

import { createRect, type Size } from '@/engine/geometry';
import { compileShader, createPaint, withDisposables } from '@/engine/raster';

const CELLS_PER_LONG_SIDE = 32;

const CHECKERBOARD_SHADER = `
  uniform float cellSide;

  half4 main(float2 position) {
    float2 cell = floor(position / cellSide);
    return half4(half3(1.0 - 0.14 * mod(cell.x + cell.y, 2.0)), 1.0);
  }
`;

export function drawTransparencyGrid(canvas: SkCanvas, pageSize: Size): void {
  const cellSide = Math.max(pageSize.width, pageSize.height) / CELLS_PER_LONG_SIDE;
  withDisposables(track => {
    const shader = track(compileShader(CHECKERBOARD_SHADER).makeShader([cellSide]));
    canvas.drawRect(createRect(pageSize), track(createPaint({ shader })));
  });
}
