import { useSx, type Sx } from 'dripsy';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 160;

type Props = {
  /** How far below its position the view starts. */
  offsetY?: number;
  delayMs?: number;
  sx?: Sx;
  children?: ReactNode;
};

/** Fades in on mount. With reduced motion it keeps the delay and appears at once after it. */
export function FadeIn({ offsetY = 0, delayMs = 0, sx = {}, children }: Props): ReactElement {
  const resolveSx = useSx();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, { duration: DURATION_MS, reduceMotion: ReduceMotion.System }),
        ReduceMotion.Never,
      ),
    );
  }, [delayMs, progress]);

  return (
    <Animated.View pointerEvents="box-none" style={[resolveSx(sx), animatedStyle]}>
      {children}
    </Animated.View>
  );
}
