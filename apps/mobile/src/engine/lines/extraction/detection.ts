import type { SkImage } from '@shopify/react-native-skia';

import type { Pipeline } from '@/engine/raster';

export type DetectionOptions = {
  /** Pixels of the picture per pixel of one whose long side is 1024 px, in which the detectors state their lengths. */
  lengthScale: number;
  /** Multiplies the contrast from which a pixel is a line. */
  thresholdScale: number;
};

/** Returns an image of the size of the opaque `picture`, whose pixels are made by `encodeLine`. */
export type LineDetector = (pipeline: Pipeline, picture: SkImage, options: DetectionOptions) => Promise<SkImage>;

/**
 * `ratio` is a pixel's contrast over the threshold. Alpha takes the line's coverage, and red how far the pixel
 * exceeds the threshold, which tells a small but distinct mark from a smudge.
 */
export const ENCODE_LINE_SKSL = `
  half4 encodeLine(float ratio) {
    return saturate(ratio * float2(0.4, 1.4) - float2(0.32, 0.9)).xxxy;
  }
`;
