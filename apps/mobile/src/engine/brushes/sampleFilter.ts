import { clampValue, getDistance, interpolateValue, type Point } from '@/engine/geometry';

import type { StrokePoint } from './types';

/** A pointer event in page coordinates. `pressure` is null for a pointer without a sensor, such as a finger. */
export type StrokeSample = Point & { pressure: number | null; timeMs: number };

export type FilteredSample = {
  smoothedPoint: StrokePoint;
  /** The pointer's own position. A stroke ends there, so that smoothing never leaves a gap behind the pointer. */
  pointerPoint: StrokePoint;
};

export const DEFAULT_SMOOTHING = 0.25;

/** At `smoothing` 1, the smoothed point trails the pointer by at most this time and this many screen points. */
const MAX_LAG_MS = 160;
const MAX_LAG_DISTANCE = 32;

/** Events that are delivered in one batch have equal timestamps; a digitizer reports at 240 Hz at most. */
const MIN_SAMPLE_INTERVAL_MS = 4;

/** Ordinary drawing uses the lower half of a stylus's range. This exponent maps 0.37 to the nominal 0.5. */
const STYLUS_PRESSURE_EXPONENT = 0.7;
const STYLUS_PRESSURE_LAG_MS = 12;

const FINGER_PRESSURE = { initial: 0.5, atRest: 0.8, atHighSpeed: 0.08 };
/** The speed, in screen points per millisecond, at which a finger's pressure is halfway between its limits. */
const FINGER_MEDIAN_SPEED = 0.5;
/** In screen points, not time: a finger that stops at the end of a line must not leave a blob there. */
const FINGER_PRESSURE_LAG_DISTANCE = 28;

function getStylusPressure(rawPressure: number): number {
  return clampValue(rawPressure, 0, 1) ** STYLUS_PRESSURE_EXPONENT;
}

function getFingerPressure(speed: number): number {
  return interpolateValue(FINGER_PRESSURE.atRest, FINGER_PRESSURE.atHighSpeed, speed / (speed + FINGER_MEDIAN_SPEED));
}

/** Rounds to two decimals, which keeps the journal small. */
function createStrokePoint({ x, y }: Point, pressure: number): StrokePoint {
  return [Math.round(x * 100) / 100, Math.round(y * 100) / 100, Math.round(pressure * 100) / 100];
}

/**
 * Low-pass filters the position and pressure of pointer samples. It measures in time and screen distance, so the
 * result depends on neither the sample rate nor the zoom.
 */
export class SampleFilter {
  private previousSample: StrokeSample | null = null;
  private position: Point = { x: 0, y: 0 };
  private pressure = 0;

  /** `smoothing` is 0..1; `viewScale` is screen points per page pixel. */
  constructor(
    private readonly smoothing: number,
    private readonly viewScale: number,
  ) {}

  filterSample(sample: StrokeSample): FilteredSample {
    if (this.previousSample === null) {
      this.position = sample;
      this.pressure = sample.pressure === null ? FINGER_PRESSURE.initial : getStylusPressure(sample.pressure);
    } else {
      const intervalMs = Math.max(MIN_SAMPLE_INTERVAL_MS, sample.timeMs - this.previousSample.timeMs);
      const screenDistance = getDistance(this.previousSample, sample) * this.viewScale;
      this.updatePosition(sample, intervalMs, screenDistance);
      this.updatePressure(sample, intervalMs, screenDistance);
    }
    this.previousSample = sample;
    return {
      smoothedPoint: createStrokePoint(this.position, this.pressure),
      pointerPoint: createStrokePoint(sample, this.pressure),
    };
  }

  private updatePosition(target: Point, intervalMs: number, screenDistance: number): void {
    const progress = intervalMs / MAX_LAG_MS + screenDistance / MAX_LAG_DISTANCE;
    const fraction = 1 - Math.exp(-progress / this.smoothing);
    this.position = {
      x: interpolateValue(this.position.x, target.x, fraction),
      y: interpolateValue(this.position.y, target.y, fraction),
    };
  }

  private updatePressure({ pressure }: StrokeSample, intervalMs: number, screenDistance: number): void {
    const [target, progress] =
      pressure === null
        ? [getFingerPressure(screenDistance / intervalMs), screenDistance / FINGER_PRESSURE_LAG_DISTANCE]
        : [getStylusPressure(pressure), intervalMs / STYLUS_PRESSURE_LAG_MS];
    this.pressure = interpolateValue(this.pressure, target, 1 - Math.exp(-progress));
  }
}
