import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/engine/geometry';
import { getImageSize, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

import { closeImage } from '../closing';

/** In pixels of the half-size image. The far blur spans the thickest line. */
const NEAR_SIGMA = 1.5;
const FAR_SIGMA = 7;

/** A line is clearly darker than its surroundings, and either thin or as dark as ink. A brown ear is neither. */
const LINE_MASK_SKSL = `${SKSL_PRELUDE}
  uniform shader picture, thinClosing, thickClosing;

  const float MIN_THIN_CONTRAST = 0.18;
  const float MIN_THICK_CONTRAST = 0.5;
  const float MAX_INK_BRIGHTNESS = 0.3;

  float getContrast(float3 color, float3 surroundings) {
    return getMaxChannel((surroundings - color) / max(surroundings, 0.3));
  }

  bool isOnThickLine(float2 position, float3 color) {
    return getContrast(color, thickClosing.eval(position).rgb) >= MIN_THICK_CONTRAST;
  }

  half4 main(float2 position) {
    float3 color = picture.eval(position).rgb;
    bool isThin = getContrast(color, thinClosing.eval(position).rgb) > MIN_THIN_CONTRAST;
    bool isThick = getMaxChannel(color) <= MAX_INK_BRIGHTNESS ? isOnThickLine(position, color) : false;
    return half4(isThin || isThick ? 1 : 0);
  }
`;

/** The blurred line mask passes this density on a line and its antialiased edge, but not on a speck of grain. */
const LINE_DENSITY_SKSL = 'const float LINE_DENSITY = 0.2;';

const KNOWN_COLORS_SKSL = `${LINE_DENSITY_SKSL}
  uniform shader picture, lineDensity;

  half4 main(float2 position) {
    return picture.eval(position) * step(lineDensity.eval(position).a, LINE_DENSITY);
  }
`;

/** Inpaints by normalized convolution. The near blur wins, so the color of each side reaches under the line. */
const INPAINT_SKSL = `${LINE_DENSITY_SKSL}
  uniform shader lineDensity, nearColors, farColors;

  const float FAR_WEIGHT = 0.01;

  half4 inpaintPixel(float2 position) {
    half4 near = nearColors.eval(position);
    // At a low alpha, 8 bits no longer hold the hue.
    float nearWeight = smoothstep(0.03, 0.15, near.a);
    return unpremul(nearWeight * near + FAR_WEIGHT * farColors.eval(position)).rgb1;
  }

  half4 main(float2 position) {
    return lineDensity.eval(position).a > LINE_DENSITY ? inpaintPixel(position) : half4(0);
  }
`;

function renderLineDensity(pipeline: Pipeline, picture: SkImage): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const size = getImageSize(picture);
    const halved = await stage.resizeImage(picture, scaleSize(size, 1 / 2));
    const quartered = await stage.resizeImage(halved, scaleSize(size, 1 / 4));
    const inputs = [picture, await closeImage(stage, halved), await closeImage(stage, quartered)];
    return stage.blurImage(await stage.renderShader(size, { source: LINE_MASK_SKSL, inputs }), 1);
  });
}

/**
 * Returns a half-size image that covers each line of the opaque `picture` in the colors beside it, and is transparent
 * elsewhere. A line is up to about 12 px wide, or 24 px if it is nearly black.
 */
export function inpaintLines(pipeline: Pipeline, picture: SkImage): Promise<SkImage> {
  return pipeline.runStage(async stage => {
    const size = scaleSize(getImageSize(picture), 1 / 2);
    const reduced = await stage.resizeImage(picture, size);
    const density = await renderLineDensity(stage, reduced);
    const known = await stage.renderShader(size, { source: KNOWN_COLORS_SKSL, inputs: [reduced, density] });
    const inputs = [density, await stage.blurImage(known, NEAR_SIGMA), await stage.blurImage(known, FAR_SIGMA)];
    return stage.renderShader(size, { source: INPAINT_SKSL, inputs });
  });
}
