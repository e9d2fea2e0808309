import type { Point } from '@/engine/geometry';
import type { PointPair } from '@/engine/viewport';

/** One sample of one pointer. */
export type PointerInput = Point & {
  id: number;
  kind: 'finger' | 'stylus' | 'mouse';
  /** 0..1, or null when the pointer reports none. */
  pressure: number | null;
  timeMs: number;
};

/** A one-pointer gesture in progress. Exactly one of `end` and `cancel` is called. */
export type Drag = {
  /** After `MAX_SECOND_FINGER_DELAY_MS`, a second finger no longer cancels such a drag. */
  makesMarks?: boolean;
  move?(input: PointerInput): void;
  /** `isTap` is true when the pointer stayed within the tap slop. */
  end?(result: { isTap: boolean }): void;
  cancel?(): void;
};

/** A two-finger gesture in progress. */
export type Pinch = { update(pair: PointPair): void; end(): void };

/** Receives the gestures that a `TouchArbiter` recognizes. */
export type GestureTarget = {
  beginDrag(input: PointerInput): Drag;
  beginPinch(pair: PointPair): Pinch;
  handleMultiFingerTap(fingerCount: number): void;
  /** The system cancelled a drag that `makesMarks`. */
  handleInterruption(): void;
};
