import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import { drawShader, type ShaderCall } from '@/engine/raster';

import { drawClippedToCells, type Cells } from '../cells';

/** A shader call whose SkSL is completed by concatenation with another fragment. */
export type ShaderFragment = ShaderCall;

/**
 * An image that takes no memory, because its pixels are computed when it is drawn: by `inside` in `cells`, and by the
 * cheaper `outside` elsewhere. Each defines `half4 getPixel(float2 position)`. A null `outside` is transparent.
 */
export type ProceduralImage = { cells: Cells; inside: ShaderFragment; outside: ShaderFragment | null };

const PLAIN_MAIN: ShaderFragment = { source: 'half4 main(float2 position) { return getPixel(position); }', inputs: [] };

/** Replaces the pixels of `canvas` with the result of `main`, which calls `getPixel`. It skips a null `outside`. */
export function drawProceduralImage(
  canvas: SkCanvas,
  size: Size,
  { cells, inside, outside }: ProceduralImage,
  main: ShaderFragment = PLAIN_MAIN,
): void {
  const drawFragment = ({ source, inputs, uniforms = [] }: ShaderFragment): void =>
    drawShader(canvas, size, {
      source: source + main.source,
      inputs: [...inputs, ...main.inputs],
      uniforms: [...uniforms, ...(main.uniforms ?? [])],
    });
  drawClippedToCells(
    canvas,
    cells,
    () => drawFragment(inside),
    outside === null ? undefined : () => drawFragment(outside),
  );
}
