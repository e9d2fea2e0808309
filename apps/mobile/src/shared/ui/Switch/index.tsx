import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Frame } from '../Frame';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

type Props = { label: string; description?: string; value: boolean; onChange(value: boolean): void; sx?: Sx };

/** A labelled row that toggles wherever it is tapped. */
export function Switch({ label, description, value, onChange, sx }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 120 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      haptic="select"
      onPress={() => onChange(!value)}
      sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md', ...sx }}
    >
      <View sx={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant="bodyStrong">{label}</Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      <Frame
        fill={value ? 'success' : 'surfaceInset'}
        border={value ? undefined : 'border'}
        sx={{ width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, p: TRACK_PADDING }}
      >
        <Animated.View style={thumbStyle}>
          <Frame fill={value ? 'background' : 'textMuted'} sx={{ size: THUMB_SIZE }} />
        </Animated.View>
      </Frame>
    </Pressable>
  );
}
