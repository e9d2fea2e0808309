import type { SkImage } from '@shopify/react-native-skia';

import type { Pipeline } from '@/engine/raster';

import type { SparseRow } from './sparseRow';

export type DetectionOptions = {
  /** Detectors state lengths for a picture whose long side is 1024 px. This converts them to the actual picture. */
  lengthScale: number;
  /** Multiplies the contrast from which a pixel is a line. */
  thresholdScale: number;
};

/** The response of a pixel whose contrast equals its threshold. */
export const THRESHOLD_RESPONSE = 64;
/** Detectors omit fainter pixels, which would join specks to each other and to the lines near them. */
export const MIN_DRAWN_RESPONSE = 48;

/** Overwrites `output` with the line pixels of row `y`, each with a response in proportion to its contrast. */
export type DetectRow = (y: number, output: SparseRow) => void;

/** Runs the image passes from which the rows of the opaque `picture` can be detected. */
export type LineDetector = (pipeline: Pipeline, picture: SkImage, options: DetectionOptions) => Promise<DetectRow>;
