import { useRef } from 'react';
import { Gesture, type PanGesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import type { Point } from '@/engine/geometry';
import { toPageVector } from '@/engine/viewport';

import { useCanvasScreen } from './screenContext';

const DRAG_THRESHOLD = 3;

export type PageDragOptions<Value> = {
  /** The accessible name of the dragged view, and the gesture's test id. */
  label: string;
  value: Value;
  /** `offset` is the pointer's total movement in page pixels. */
  applyOffset(startValue: Value, offset: Point): Value;
  onChange(value: Value): void;
  onChangeEnd?(value: Value): void;
};

/** Returns a one-pointer gesture that changes a value in page pixels, at any zoom and rotation. */
export function usePageDrag<Value>({
  label,
  value,
  applyOffset,
  onChange,
  onChangeEnd,
}: PageDragOptions<Value>): PanGesture {
  const { editor } = useCanvasScreen();
  const startValue = useRef(value);

  function getDraggedValue({ translationX: x, translationY: y }: PanGestureHandlerEventPayload): Value {
    return applyOffset(startValue.current, toPageVector(editor.viewport.getViewport(), { x, y }));
  }

  return Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onStart(() => {
      startValue.current = value;
    })
    .onUpdate(event => onChange(getDraggedValue(event)))
    .onEnd(event => onChangeEnd?.(getDraggedValue(event)));
}
