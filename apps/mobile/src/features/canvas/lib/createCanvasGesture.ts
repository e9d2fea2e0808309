import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { PointerInput, TouchArbiter } from '@/engine/input';

type PointerHandler = Pick<TouchArbiter, 'handleDown' | 'handleMove' | 'handleUp' | 'handleCancel'>;

function getPointerKind(pointerType: PointerType): PointerInput['kind'] {
  if (pointerType === PointerType.STYLUS) return 'stylus';
  return pointerType === PointerType.MOUSE ? 'mouse' : 'finger';
}

/**
 * Feeds every pointer on a view to `handler`, on the JavaScript thread.
 *
 * Positions come from touch events, which identify each pointer and also report a tap. Pressure comes only with the
 * Pan events of the same gesture. Android sends `onBegin` before the first touch event, and iOS sends it after.
 */
export function createCanvasGesture(handler: PointerHandler): PanGesture {
  let hasBegun = false;
  let stylusPressure: number | null = null;
  let pendingDownEvent: GestureTouchEvent | null = null;

  function toInputs({ changedTouches, pointerType }: GestureTouchEvent): PointerInput[] {
    const kind = getPointerKind(pointerType);
    const pressure = kind === 'stylus' ? stylusPressure : null;
    return changedTouches.map(({ id, x, y }) => ({ id, x, y, kind, pressure, timeMs: performance.now() }));
  }

  function readPressure({ stylusData }: PanGestureHandlerEventPayload): void {
    // iOS divides by `maximumPossibleForce`, which is 0 for a stylus without a pressure sensor.
    if (stylusData && Number.isFinite(stylusData.pressure)) stylusPressure = stylusData.pressure;
  }

  function flushPendingDown(): void {
    const inputs = pendingDownEvent ? toInputs(pendingDownEvent) : [];
    pendingDownEvent = null;
    inputs.forEach(input => handler.handleDown(input));
  }

  return Gesture.Pan()
    .withTestId('canvas')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(event => {
      hasBegun = true;
      readPressure(event);
      flushPendingDown();
    })
    .onUpdate(readPressure)
    .onTouchesDown(event => {
      flushPendingDown();
      pendingDownEvent = event;
      if (hasBegun) flushPendingDown();
    })
    .onTouchesMove(event => {
      flushPendingDown();
      toInputs(event).forEach(input => handler.handleMove(input));
    })
    .onTouchesUp(event => {
      flushPendingDown();
      toInputs(event).forEach(input => handler.handleUp(input));
    })
    .onTouchesCancelled(() => handler.handleCancel())
    .onFinalize(() => {
      hasBegun = false;
      stylusPressure = null;
      pendingDownEvent = null;
      handler.handleCancel();
    });
}
