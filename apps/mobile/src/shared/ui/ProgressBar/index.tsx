import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { Path } from 'react-native-svg';

import { colors } from '@/shared/config';

import { Frame } from '../Frame';
import { SvgLayer } from '../SvgLayer';

const SEGMENT_COUNT = 22;
const SEGMENT_HEIGHT = 12;
const SEGMENT_GAP = 3;

type Props = {
  label: string;
  /** 0 to 1. */
  progress: number;
};

function createDividerPath(width: number): string {
  return Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => `M${Math.round((index * width) / SEGMENT_COUNT)} 0v${SEGMENT_HEIGHT}`,
  ).join('');
}

export function ProgressBar({ label, progress }: Props): ReactElement {
  return (
    <Frame
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      fill="surfaceInset"
      sx={{ p: 'xs' }}
    >
      <View>
        <Bar
          progress={Math.round(progress * SEGMENT_COUNT) / SEGMENT_COUNT}
          animated={false}
          width={null}
          height={SEGMENT_HEIGHT}
          color={colors.primary}
          unfilledColor={colors.surfaceRaised}
          borderWidth={0}
          borderRadius={0}
        />
        <SvgLayer>
          {({ width }) => <Path d={createDividerPath(width)} stroke={colors.surfaceInset} strokeWidth={SEGMENT_GAP} />}
        </SvgLayer>
      </View>
    </Frame>
  );
}
