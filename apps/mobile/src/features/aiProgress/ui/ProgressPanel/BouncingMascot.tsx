import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Sprite } from '@/shared/ui';

const BOUNCE_HEIGHT = 4;
const BOUNCE_DURATION_MS = 450;

export function BouncingMascot(): ReactElement {
  const offsetY = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: Math.round(offsetY.get()) }] }));

  useEffect(() => {
    offsetY.set(withRepeat(withTiming(-BOUNCE_HEIGHT, { duration: BOUNCE_DURATION_MS }), -1, true));
  }, [offsetY]);

  return (
    <Animated.View style={style}>
      <Sprite name="mascot" scale={4} />
    </Animated.View>
  );
}
