import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampValue, type Point, type Size } from '@/engine/geometry';
import { sizes } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { Frame, Text } from '@/shared/ui';

import { getLoopColor, type Loop, moveLoop } from '../../lib/loops';
import { saveLoop } from '../../model/draftStore';
import { OPEN_LOOP_MESSAGE, showLoopMenu } from '../../model/loopActions';

/** Offsets are fractions of the page size. */
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -0.2 } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: 0.2 } },
  { name: 'moveLeft', label: 'Move left', offset: { x: -0.2, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: 0.2, y: 0 } },
];
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))];
const MAX_WIDTH = 170;
/** In points. On a narrower page, full-size labels would hide their loops. */
const FULL_SIZE_MIN_PAGE_WIDTH = 300;

type Props = {
  loop: Loop;
  /** Where the label is centered, in page pixels. */
  center: Point;
  pageSize: Size;
  /** Points per page pixel. */
  scale: number;
  /** Receives the moved loop during a drag, and null after it. */
  onDragChange(draggedLoop: Loop | null): void;
};

/** A loop's name. Tapping it opens the loop's menu, and dragging it moves the loop. */
export function LoopLabel({ loop, center, pageSize, scale, onDragChange }: Props): ReactElement {
  const [labelSize, handleLayout] = useLayoutSize();
  const [isPressed, setIsPressed] = useState(false);
  const text = loop.isClosed ? loop.name || 'Tap to name' : OPEN_LOOP_MESSAGE;
  const isFullSize = pageSize.width * scale >= FULL_SIZE_MIN_PAGE_WIDTH;
  const { width, height } = labelSize ?? { width: 0, height: 0 };
  const position = {
    left: clampValue(center.x * scale - width / 2, 0, pageSize.width * scale - width),
    top: clampValue(center.y * scale - height / 2, 0, pageSize.height * scale - height),
  };

  function getDraggedLoop(drag: { translationX: number; translationY: number }): Loop {
    return moveLoop(loop, { x: drag.translationX / scale, y: drag.translationY / scale }, pageSize);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.offset;
    if (offset === undefined) showLoopMenu(loop);
    else saveLoop(moveLoop(loop, { x: offset.x * pageSize.width, y: offset.y * pageSize.height }, pageSize));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onUpdate(event => onDragChange(getDraggedLoop(event)))
    .onEnd((event, isCompleted) => isCompleted && saveLoop(getDraggedLoop(event)))
    .onFinalize(() => {
      setIsPressed(false);
      onDragChange(null);
    });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => showLoopMenu(loop));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        role="button"
        aria-label={text}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={[styles.label, position, isPressed && styles.pressed]}
      >
        <Frame fill={getLoopColor(loop).label} sx={isFullSize ? { px: 10, py: 6 } : { px: 6, py: 3 }}>
          <Text
            variant={isFullSize ? 'bodyStrong' : 'captionStrong'}
            numberOfLines={1}
            sx={{ color: 'onLight', textAlign: 'center' }}
          >
            {text}
          </Text>
        </Frame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: MAX_WIDTH,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.75 },
});
