import { getDistance } from '@/engine/geometry';
import type { PointPair } from '@/engine/viewport';

import type { Drag, GestureTarget, Pinch, PointerInput } from './types';

/** How far a pointer can move, in screen points, and still tap. */
const TAP_SLOP = 8;
const MAX_TAP_DURATION_MS = 350;
/** The fingers of a pinch land up to 150 ms apart. The rest allows for events that wait for the JavaScript thread. */
const MAX_SECOND_FINGER_DELAY_MS = 250;

type TrackedPointer = { start: PointerInput; latest: PointerInput; hasMoved: boolean };

type State =
  | { name: 'idle' }
  | { name: 'dragging'; pointer: TrackedPointer; drag: Drag }
  | {
      name: 'multiTouch';
      fingers: readonly [TrackedPointer, TrackedPointer];
      startPair: PointPair;
      pinch: Pinch | null;
    };

/** Decides whether the pointers on the screen are a drag, a pinch, a multi-finger tap or a resting hand. */
export class TouchArbiter {
  private readonly pointers = new Map<number, TrackedPointer>();
  private state: State = { name: 'idle' };

  constructor(private readonly target: GestureTarget) {}

  handleDown(input: PointerInput): void {
    const pointer = { start: input, latest: input, hasMoved: false };
    this.pointers.set(input.id, pointer);
    if (this.shouldIgnore(input)) return;

    const [firstPointer] = this.pointers.values();
    if (input.kind !== 'finger' || firstPointer === pointer) {
      this.cancelGesture();
      this.state = { name: 'dragging', pointer, drag: this.target.beginDrag(input) };
    } else if (firstPointer !== undefined && this.pointers.size === 2) {
      this.cancelGesture();
      const startPair = [firstPointer.latest, input] as const;
      this.state = { name: 'multiTouch', fingers: [firstPointer, pointer], startPair, pinch: null };
    }
  }

  handleMove(input: PointerInput): void {
    const pointer = this.pointers.get(input.id);
    if (pointer === undefined) return;
    pointer.latest = input;
    pointer.hasMoved ||= getDistance(pointer.start, input) > TAP_SLOP;

    const { state } = this;
    if (state.name === 'dragging' && state.pointer === pointer) {
      state.drag.move?.(input);
    } else if (state.name === 'multiTouch' && state.fingers.some(finger => finger.hasMoved)) {
      state.pinch ??= this.target.beginPinch(state.startPair);
      state.pinch.update([state.fingers[0].latest, state.fingers[1].latest]);
    }
  }

  handleUp(input: PointerInput): void {
    const pointer = this.pointers.get(input.id);
    if (pointer === undefined) return;
    if (getDistance(pointer.latest, input) > 0) this.handleMove(input);
    const pointers = [...this.pointers.values()];
    this.pointers.delete(input.id);

    const { state } = this;
    if (state.name === 'dragging' && state.pointer === pointer) {
      this.state = { name: 'idle' };
      state.drag.end?.({ isTap: !pointer.hasMoved });
    } else if (state.name === 'multiTouch') {
      this.cancelGesture();
      const isTap = pointers.every(
        ({ start, hasMoved }) => !hasMoved && input.timeMs - start.timeMs <= MAX_TAP_DURATION_MS,
      );
      if (isTap) this.target.handleMultiFingerTap(pointers.length);
    }
  }

  /** Call when the system cancels the touches, as it does for a palm or an edge swipe. */
  handleCancel(): void {
    if (this.state.name === 'dragging' && this.state.drag.makesMarks) this.target.handleInterruption();
    this.pointers.clear();
    this.cancelGesture();
  }

  /** New pointers are ignored during a stylus drag, and new fingers once a finger stroke is past the pinch delay. */
  private shouldIgnore(input: PointerInput): boolean {
    if (this.state.name !== 'dragging') return false;
    const { pointer, drag } = this.state;
    if (pointer.start.kind !== 'finger') return true;
    const isPastPinchDelay = pointer.hasMoved && input.timeMs - pointer.start.timeMs > MAX_SECOND_FINGER_DELAY_MS;
    return input.kind === 'finger' && drag.makesMarks === true && isPastPinchDelay;
  }

  private cancelGesture(): void {
    const { state } = this;
    this.state = { name: 'idle' };
    if (state.name === 'dragging') state.drag.cancel?.();
    if (state.name === 'multiTouch') state.pinch?.end();
  }
}
