import type { BlendMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Point } from '@/engine/geometry';
import type { SpriteName } from '@/shared/lib';

/** A stored point of a stroke, in page pixels, with `pressure` in 0..1. */
export type StrokePoint = [x: number, y: number, pressure: number];

export type CurvePoint = Point & { pressure: number };

export type CenterlinePoint = CurvePoint & {
  /** Arc length from the start of the stroke. */
  distance: number;
  /** Smoothed direction of travel, in radians. */
  angle: number;
};

/** A short run of the centerline. Its first point is the last point of the previous segment; a tap has one point. */
export type Segment = { points: readonly CenterlinePoint[]; isLast: boolean };

export type MarkOptions = {
  size: number;
  seed: number;
  /** Interpolates the brush's `radiusRatios`, in pixels. */
  getRadius(pressure: number): number;
  /** An opaque fill paint in the stroke's color. The brush may change it. */
  paint: SkPaint;
};

/**
 * A stroke is rendered in two stages. `drawMarks` accumulates each segment in a transparent buffer. That buffer then
 * passes through `pigmentShader` and is blended into the layer once, at the stroke's opacity.
 */
export type Brush = {
  label: string;
  spriteName: SpriteName;
  /** Brushes with the same group name are variants that share one position in the tray. */
  groupName?: string;
  /** Sizes are the width of the line at pressure 0.5, in page pixels. */
  defaultSize: number;
  minSize: number;
  maxSize: number;
  defaultOpacity: number;
  blendMode: BlendMode;
  /** Distance between centerline points, as a fraction of the size. */
  spacingRatio: number;
  /** How far marks extend from the centerline at pressure 0 and at pressure 1, as fractions of the size. */
  radiusRatios: [min: number, max: number];
  /** Must depend on its arguments only: it runs once for each tile that `segment` touches, and again on replay. */
  drawMarks(canvas: SkCanvas, segment: Segment, options: MarkOptions): void;
  /**
   * SkSL that defines `float4 shadePixel(float4 mark, float2 position)` and returns a premultiplied color. It can use
   * the uniforms declared in `pigment.ts`. Without it, the marks are blended as they are.
   */
  pigmentShader?: string;
};
