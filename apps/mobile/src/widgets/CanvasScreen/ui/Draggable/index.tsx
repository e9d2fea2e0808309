import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { findNudgeOffset, NUDGE_ACTIONS } from '../../lib/nudgeActions';
import { usePageDrag, type PageDragOptions } from '../../model/usePageDrag';

type Props<Value> = PageDragOptions<Value> & {
  /** Gestures that compete with the drag. */
  otherGestures?: GestureType[];
  style: ViewStyle;
  children?: ReactNode;
};

/** A view on the stage that a pointer drags and a screen reader nudges. */
export function Draggable<Value>({ otherGestures = [], style, children, ...options }: Props<Value>): ReactElement {
  const drag = usePageDrag(options);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = findNudgeOffset(nativeEvent.actionName);
    if (offset === undefined) return;
    const value = options.applyOffset(options.value, offset);
    options.onChange(value);
    options.onChangeEnd?.(value);
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, ...otherGestures)}>
      <View
        accessible
        aria-label={options.label}
        accessibilityActions={NUDGE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.view, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
