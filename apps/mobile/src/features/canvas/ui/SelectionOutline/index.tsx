import { DashPathEffect, Group, Path, Rect } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useDerivedValue, useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Polygon, Size } from '@/engine/geometry';
import { LASSO_STYLE } from '@/engine/tools';
import type { Viewport } from '@/engine/viewport';
import { colors } from '@/shared/config';

const DIM_OPACITY = 0.38;
/** The dashes advance in steps, because each step redraws the whole canvas. */
const DASH_STEP_LENGTH = 2;
const DASH_STEP_INTERVAL_MS = 100;

type Props = {
  selection: Polygon;
  viewport: SharedValue<Viewport>;
  /** When set, a page of this size is dimmed outside the selection. */
  dimmedPageSize: Size | null;
};

/** Skia nodes for the marching outline, which has the same width on screen at every zoom. */
export function SelectionOutline({ selection, viewport, dimmedPageSize }: Props): ReactElement {
  const { color, gapColor, width, dashLength, gapLength } = LASSO_STYLE;
  const isMotionReduced = useReducedMotion();
  const path = useMemo(
    () => `M${selection.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`,
    [selection],
  );
  const dashOffset = useSharedValue(0);
  const strokeWidth = useDerivedValue(() => width / viewport.get().scale);
  const intervals = useDerivedValue(() => [dashLength / viewport.get().scale, gapLength / viewport.get().scale]);
  const phase = useDerivedValue(() => dashOffset.get() / viewport.get().scale);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    let offset = 0;
    const timer = setInterval(() => {
      offset = (offset + DASH_STEP_LENGTH) % (dashLength + gapLength);
      dashOffset.set(offset);
    }, DASH_STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dashLength, dashOffset, gapLength, isMotionReduced]);

  return (
    <>
      {dimmedPageSize && (
        <Group clip={path} invertClip>
          <Rect x={0} y={0} {...dimmedPageSize} color={colors.background} opacity={DIM_OPACITY} />
        </Group>
      )}
      <Path path={path} style="stroke" strokeJoin="round" strokeWidth={strokeWidth} color={gapColor} />
      <Path path={path} style="stroke" strokeJoin="round" strokeWidth={strokeWidth} color={color}>
        <DashPathEffect intervals={intervals} phase={phase} />
      </Path>
    </>
  );
}
