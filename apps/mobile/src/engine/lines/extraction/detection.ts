import type { SkImage } from '@shopify/react-native-skia';

import type { Pipeline } from '@/engine/raster';

export type DetectionOptions = {
  /** Detectors state lengths for a picture whose long side is 1024 px. This converts them to the actual picture. */
  lengthScale: number;
  /** Multiplies the contrast from which a pixel is a line. */
  thresholdScale: number;
};

/** The response of a pixel whose contrast equals its threshold. */
export const THRESHOLD_RESPONSE = 64;
/** Detectors return 0 for fainter pixels, which would join specks to each other and to the lines near them. */
export const MIN_DRAWN_RESPONSE = 48;

/** Returns RGBA bytes, of the size of the opaque `picture`, whose alpha is a response in proportion to contrast. */
export type LineDetector = (pipeline: Pipeline, picture: SkImage, options: DetectionOptions) => Promise<Uint8Array>;
