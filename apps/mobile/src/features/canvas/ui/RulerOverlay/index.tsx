import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getRulerDegrees, ROTATION_HANDLE_OFFSET, type Ruler } from '@/engine/ruler';
import type { CanvasEditor } from '@/engine/tools';
import { Frame, Icon, Text } from '@/shared/ui';

const HANDLE_SIZE = 32;
const WIDTH = 2 * ROTATION_HANDLE_OFFSET + HANDLE_SIZE;
const ACCESSIBILITY_STEP = Math.PI / 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { editor: CanvasEditor };

function RotationHandle(): ReactElement {
  return (
    <Frame fill="text" sx={{ width: HANDLE_SIZE, height: HANDLE_SIZE, alignItems: 'center', justifyContent: 'center' }}>
      <Icon name="refresh" color="onLight" />
    </Frame>
  );
}

/** The ruler's angle and rotation handles. The editor draws its body and handles its touches. */
export function RulerOverlay({ editor }: Props): ReactElement | null {
  const [degrees, setDegrees] = useState<number | null>(null);
  const sharedRuler = useSharedValue<Ruler>({ center: { x: 0, y: 0 }, angle: 0 });
  const rowStyle = useAnimatedStyle(() => {
    const { center, angle } = sharedRuler.get();
    return { transform: [{ translateX: center.x }, { translateY: center.y }, { rotate: `${angle}rad` }] };
  });
  const labelStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-sharedRuler.get().angle}rad` }] }));

  useEffect(() => {
    function mirrorRuler(): void {
      const ruler = editor.ruler.getRuler();
      if (ruler !== null) sharedRuler.set(ruler);
      setDegrees(ruler && getRulerDegrees(ruler, editor.viewport.getViewport().rotation));
    }
    mirrorRuler();
    const subscriptions = [editor.ruler.store.subscribe(mirrorRuler), editor.viewport.store.subscribe(mirrorRuler)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [editor, sharedRuler]);

  if (degrees === null) return null;
  return (
    <Animated.View style={[styles.row, rowStyle]}>
      <RotationHandle />
      <Animated.View style={labelStyle}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Ruler angle"
          aria-valuetext={`${degrees} degrees`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            editor.ruler.rotateBy(nativeEvent.actionName === 'increment' ? -ACCESSIBILITY_STEP : ACCESSIBILITY_STEP)
          }
        >
          <Frame fill="surfaceInset" sx={{ minWidth: 56, alignItems: 'center' }}>
            <Text variant="title">{degrees}°</Text>
          </Frame>
        </View>
      </Animated.View>
      <RotationHandle />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: -WIDTH / 2,
    top: -HANDLE_SIZE / 2,
    width: WIDTH,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
