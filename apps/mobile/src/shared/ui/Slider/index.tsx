import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import { View as NativeView, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';

import { Frame } from '../Frame';
import { Text } from '../Text';

const THUMB_WIDTH = 16;
const DRAG_THRESHOLD = 3;
/** A screen reader crosses the range in at most this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  /** Leaves out the row that shows the label and value. */
  isLabelHidden?: boolean;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
  /** Called once per drag, tap or screen reader step, with the final value. */
  onChangeEnd?(value: number): void;
  sx?: Sx;
};

export function Slider({
  label,
  isLabelHidden,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onChangeEnd,
  sx,
}: Props): ReactElement {
  const [trackSize, handleLayout] = useLayoutSize();
  const range = max - min;
  const fraction = (snapValue(value) - min) / range;
  const accessibilityStep = Math.max(step, range / ACCESSIBILITY_STEP_COUNT);

  function snapValue(rawValue: number): number {
    const steppedValue = Number((min + Math.round((rawValue - min) / step) * step).toFixed(6));
    return Math.min(max, Math.max(min, steppedValue));
  }

  function getValueAt(x: number): number {
    return trackSize ? snapValue(min + (range * (x - THUMB_WIDTH / 2)) / (trackSize.width - THUMB_WIDTH)) : value;
  }

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onChangeEnd?.(finalValue);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onChange(getValueAt(x)))
    .onEnd(({ x }) => commitValue(getValueAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  return (
    <View sx={sx}>
      {!isLabelHidden && (
        <View aria-hidden sx={{ flexDirection: 'row', justifyContent: 'space-between', gap: 'sm', mb: -4 }}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="bodyMuted">{formatValue(value)}</Text>
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <NativeView
          accessible
          // `role="slider"` sets no adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            commitValue(snapValue(value + (actionName === 'increment' ? accessibilityStep : -accessibilityStep)))
          }
          onLayout={handleLayout}
          style={styles.track}
        >
          <View sx={{ height: 6, bg: 'text' }} style={{ flexGrow: fraction }} />
          <Frame fill="text" sx={{ width: THUMB_WIDTH, height: 24 }} />
          <View sx={{ height: 6, bg: 'surfaceInset' }} style={{ flexGrow: 1 - fraction }} />
        </NativeView>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
