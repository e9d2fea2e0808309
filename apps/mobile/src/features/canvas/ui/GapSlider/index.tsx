import type { ReactElement } from 'react';

import { MAX_GAP_TOLERANCE } from '@/engine/fill';
import { Slider } from '@/shared/ui';

import { setGapTolerance, useToolStore } from '../../model/toolStore';

type Props = { isLabelHidden?: boolean };

export function GapSlider({ isLabelHidden }: Props): ReactElement {
  const gapTolerance = useToolStore(state => state.gapTolerance);
  return (
    <Slider
      label="Close gaps"
      isLabelHidden={isLabelHidden}
      value={gapTolerance}
      min={0}
      max={MAX_GAP_TOLERANCE}
      formatValue={value => `${value} px`}
      onChange={setGapTolerance}
    />
  );
}
