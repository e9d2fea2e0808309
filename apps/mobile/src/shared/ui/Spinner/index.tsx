import { View } from 'dripsy';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, type ColorToken } from '@/shared/config';

const DOT_INDEXES = [0, 1, 2];
const DOT_COUNT = DOT_INDEXES.length;
const DOT_SIZE = 8;
const DOT_GAP = 4;
const CYCLE_DURATION_MS = 720;

type Props = { color?: ColorToken };

export function Spinner({ color = 'primary' }: Props): ReactElement {
  const phase = useSharedValue(0);
  const dotStyle = { width: DOT_SIZE, height: DOT_SIZE, backgroundColor: colors[color] };
  const activeDotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (Math.floor(phase.get()) % DOT_COUNT) * (DOT_SIZE + DOT_GAP) }],
  }));

  useEffect(() => {
    phase.set(withRepeat(withTiming(DOT_COUNT, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);

  return (
    <View aria-hidden sx={{ flexDirection: 'row', gap: DOT_GAP }}>
      {DOT_INDEXES.map(index => (
        <View key={index} style={dotStyle} sx={{ opacity: 0.3 }} />
      ))}
      <Animated.View style={[{ position: 'absolute' }, dotStyle, activeDotStyle]} />
    </View>
  );
}
