import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { PointerInput, TouchArbiter } from '@/engine/input';

/** Feeds every pointer on a view to `arbiter`, on the JavaScript thread. */
export function createCanvasGesture(arbiter: TouchArbiter): PanGesture {
  // The worklets Babel plugin makes these callbacks capture variables by value, so mutable state needs an object.
  const adapter = new PointerAdapter(arbiter);
  return Gesture.Pan()
    .withTestId('canvas')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(event => adapter.handleBegin(event))
    .onUpdate(event => adapter.readPressure(event))
    .onTouchesDown(event => adapter.handleTouchesDown(event))
    .onTouchesMove(event => adapter.handleTouchesMove(event))
    .onTouchesUp(event => adapter.handleTouchesUp(event))
    .onTouchesCancelled(() => arbiter.handleCancel())
    .onFinalize(() => adapter.handleFinalize());
}

/**
 * Positions come from touch events, which identify each pointer and also report a tap. Pressure comes only with the
 * Pan events of the same gesture. Android sends `onBegin` before the first touch event and iOS sends it after, so a
 * touch-down waits for it.
 */
class PointerAdapter {
  private hasBegun = false;
  private stylusPressure: number | null = null;
  private pendingDownEvent: GestureTouchEvent | null = null;

  constructor(private readonly arbiter: TouchArbiter) {}

  handleBegin(event: PanGestureHandlerEventPayload): void {
    this.hasBegun = true;
    this.readPressure(event);
    this.flushPendingDown();
  }

  readPressure({ stylusData }: PanGestureHandlerEventPayload): void {
    // iOS divides by `maximumPossibleForce`, which can be 0 for a stylus without a pressure sensor.
    if (stylusData && Number.isFinite(stylusData.pressure)) this.stylusPressure = stylusData.pressure;
  }

  handleTouchesDown(event: GestureTouchEvent): void {
    this.flushPendingDown();
    this.pendingDownEvent = event;
    if (this.hasBegun) this.flushPendingDown();
  }

  handleTouchesMove(event: GestureTouchEvent): void {
    this.flushPendingDown();
    this.toInputs(event).forEach(input => this.arbiter.handleMove(input));
  }

  handleTouchesUp(event: GestureTouchEvent): void {
    this.flushPendingDown();
    this.toInputs(event).forEach(input => this.arbiter.handleUp(input));
  }

  handleFinalize(): void {
    this.hasBegun = false;
    this.stylusPressure = null;
    this.pendingDownEvent = null;
    this.arbiter.handleCancel();
  }

  private flushPendingDown(): void {
    const inputs = this.pendingDownEvent ? this.toInputs(this.pendingDownEvent) : [];
    this.pendingDownEvent = null;
    inputs.forEach(input => this.arbiter.handleDown(input));
  }

  private toInputs({ changedTouches, pointerType }: GestureTouchEvent): PointerInput[] {
    const kind = getPointerKind(pointerType);
    const pressure = kind === 'stylus' ? this.stylusPressure : null;
    return changedTouches.map(({ id, x, y }) => ({ id, x, y, kind, pressure, timeMs: performance.now() }));
  }
}

function getPointerKind(pointerType: PointerType): PointerInput['kind'] {
  if (pointerType === PointerType.STYLUS) return 'stylus';
  return pointerType === PointerType.MOUSE ? 'mouse' : 'finger';
}
