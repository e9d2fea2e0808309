import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkShader,
} from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { compileShader, createPaint, withDisposables, type ImagePatch } from '@/engine/raster';

import { BRUSHES } from './brushTable';
import { getNoiseOffset, getPaperShader } from './paperTexture';
import type { SeededStrokeStyle } from './stroke';

const SHADER_UNIFORMS = `
  uniform shader marks;
  uniform shader paper;
  uniform float3 color;
  uniform float size;
  uniform float2 noiseOffset;
`;

/** On the CPU, Skia skips the unused side of a ternary, but evaluates the body of an `if` for every pixel. */
const SHADER_MAIN = `
  half4 main(float2 position) {
    float4 mark = marks.eval(position);
    return mark.a > 0 ? shadePixel(mark, position) : float4(0);
  }
`;

function createPatchShader({ image, bounds }: ImagePatch, tileMode = TileMode.Clamp): SkShader {
  return withDisposables(track => {
    const matrix = track(Skia.Matrix());
    matrix.translate(bounds.x, bounds.y);
    return image.makeShaderOptions(tileMode, tileMode, FilterMode.Nearest, MipmapMode.None, matrix);
  });
}

function createPigmentShader(marks: ImagePatch, { brush, color, size, seed }: SeededStrokeStyle): SkShader {
  const { pigmentShader } = BRUSHES[brush];
  if (pigmentShader === undefined) {
    return createPatchShader(marks);
  }
  const effect = compileShader(SHADER_UNIFORMS + pigmentShader + SHADER_MAIN);
  const uniforms = [...Skia.Color(color).slice(0, 3), size, ...getNoiseOffset(seed)];
  return withDisposables(track =>
    effect.makeShaderWithChildren(uniforms, [track(createPatchShader(marks)), getPaperShader(FilterMode.Nearest)]),
  );
}

/** Colors `marks` and blends them into `canvas`, once for each pixel in the union of the integer rects `areas`. */
export function drawPigment(
  canvas: SkCanvas,
  marks: ImagePatch,
  areas: readonly Rect[],
  style: SeededStrokeStyle,
  mask?: ImagePatch,
): void {
  withDisposables(track => {
    const pigment = track(createPigmentShader(marks, style));
    const shader = mask
      ? track(Skia.Shader.MakeBlend(BlendMode.DstIn, pigment, track(createPatchShader(mask, TileMode.Decal))))
      : pigment;
    const paint = track(createPaint({ shader, opacity: style.opacity, blendMode: BRUSHES[style.brush].blendMode }));
    paint.setAntiAlias(false);

    const pathBuilder = track(Skia.PathBuilder.Make());
    areas.forEach(area => pathBuilder.addRect(area));
    canvas.drawPath(track(pathBuilder.build()), paint);
  });
}
