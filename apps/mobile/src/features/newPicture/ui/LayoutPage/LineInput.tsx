import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampValue, getDistance, type Point, type Size } from '@/engine/geometry';

import { createCenteredLine } from '../../lib/loops';
import { addLine } from '../../model/loopActions';
import { LoopOutlines } from '../LoopOutlines';

/** In points. Closer samples add only jitter. */
const MIN_SAMPLE_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'addLoop', label: 'Add a loop' }];

/** `scale` is points per page pixel. */
type Props = { pageSize: Size; scale: number };

/** Covers the page, takes the touches that draw a loop and shows the line until it is finished. */
export function LineInput({ pageSize, scale }: Props): ReactElement {
  const lineRef = useRef<Point[]>([]);
  const [visibleLine, setVisibleLine] = useState<Point[]>([]);

  const gesture = useMemo(() => {
    function setLine(line: Point[]): void {
      lineRef.current = line;
      setVisibleLine(line);
    }

    function addSample({ x, y }: Point): void {
      const point = { x: clampValue(x / scale, 0, pageSize.width), y: clampValue(y / scale, 0, pageSize.height) };
      const lastPoint = lineRef.current.at(-1);
      if (lastPoint === undefined || getDistance(lastPoint, point) * scale >= MIN_SAMPLE_DISTANCE) {
        setLine([...lineRef.current, point]);
      }
    }

    function finishLine(isCompleted: boolean): void {
      const line = lineRef.current;
      setLine([]);
      if (isCompleted && line.length > 1) addLine(line, pageSize);
    }

    return Gesture.Pan()
      .withTestId('layout-line')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(event => addSample(event))
      .onUpdate(event => addSample(event))
      .onFinalize((_event, isCompleted) => finishLine(isCompleted));
  }, [pageSize, scale]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Layout page"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => addLine(createCenteredLine(pageSize), pageSize)}
        style={StyleSheet.absoluteFill}
      >
        <LoopOutlines loops={[{ id: 0, points: visibleLine, isClosed: false, name: '' }]} pageSize={pageSize} />
      </View>
    </GestureDetector>
  );
}
