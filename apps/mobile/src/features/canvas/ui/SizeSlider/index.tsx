import type { ReactElement } from 'react';

import { BRUSHES } from '@/engine/brushes';
import { Slider } from '@/shared/ui';

import { getActiveBrush, getStrokeStyle, updateBrushSettings, useToolStore } from '../../model/toolStore';

const LOG_SIZE_STEP = 0.002;

type Props = { isLabelHidden?: boolean };

function toSize(logSize: number): number {
  return Math.round(Math.exp(logSize));
}

/** The scale is logarithmic, so that thin lines get as much of the track as wide ones. */
export function SizeSlider({ isLabelHidden }: Props): ReactElement {
  const { minSize, maxSize } = BRUSHES[useToolStore(getActiveBrush)];
  const size = useToolStore(state => getStrokeStyle(state).size);
  return (
    <Slider
      label="Size"
      isLabelHidden={isLabelHidden}
      value={Math.log(size)}
      min={Math.log(minSize)}
      max={Math.log(maxSize)}
      step={LOG_SIZE_STEP}
      formatValue={logSize => `${toSize(logSize)} px`}
      onChange={logSize => updateBrushSettings({ size: toSize(logSize) })}
    />
  );
}
