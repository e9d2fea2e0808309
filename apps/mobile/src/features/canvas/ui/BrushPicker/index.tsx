import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BRUSH_GROUPS, BRUSHES, type BrushId } from '@/engine/brushes';
import { sizes } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { Pressable, Sprite } from '@/shared/ui';

import { BRUSH_TOOLS } from '../../config/tools';
import { getActiveBrush, selectBrush, useToolStore } from '../../model/toolStore';

const HEIGHT = 66;
const SPRITE_SCALE = 3;
const RAISED_OFFSET = 2;
const LOWERED_OFFSET = 20;
const RISE_DURATION_MS = 140;

type Props = { onOpenOptions(): void };
type ButtonProps = { brush: BrushId; isSelected: boolean; onPress(): void };

/** When the brushes overflow `rowWidth`, returns a width that clips one in half to indicate scrolling. */
function getContentWidth(rowWidth: number): number {
  const visibleCount = Math.round(rowWidth / sizes.touchTarget);
  return visibleCount >= BRUSH_GROUPS.length ? rowWidth : (rowWidth * BRUSH_GROUPS.length) / (visibleCount - 0.5);
}

function BrushButton({ brush, isSelected, onPress }: ButtonProps): ReactElement {
  const spriteStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isSelected ? RAISED_OFFSET : LOWERED_OFFSET, { duration: RISE_DURATION_MS }) },
    ],
  }));
  return (
    <Pressable
      role="radio"
      aria-label={BRUSHES[brush].label}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? 'Opens its options' : undefined}
      haptic="select"
      onPress={onPress}
      sx={{ flex: 1, height: HEIGHT, alignItems: 'center', overflow: 'hidden' }}
    >
      <Animated.View style={spriteStyle}>
        <Sprite name={BRUSHES[brush].spriteName} scale={SPRITE_SCALE} />
      </Animated.View>
    </Pressable>
  );
}

/** The selected brush is raised, and a second tap opens its options. */
export function BrushPicker({ onOpenOptions }: Props): ReactElement {
  const activeBrush = useToolStore(state => (BRUSH_TOOLS.includes(state.activeTool) ? getActiveBrush(state) : null));
  const recentBrushes = useToolStore(state => state.recentBrushes);
  const [size, handleLayout] = useLayoutSize();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Brush"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      onLayout={handleLayout}
      contentContainerStyle={[styles.content, size && { minWidth: getContentWidth(size.width) }]}
    >
      {BRUSH_GROUPS.map(group => {
        const brush = recentBrushes.find(recentBrush => group.includes(recentBrush)) ?? group[0];
        const isSelected = brush === activeBrush;
        return (
          <BrushButton
            key={group[0]}
            brush={brush}
            isSelected={isSelected}
            onPress={() => (isSelected ? onOpenOptions() : selectBrush(brush))}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, height: HEIGHT },
  content: { flexGrow: 1 },
});
