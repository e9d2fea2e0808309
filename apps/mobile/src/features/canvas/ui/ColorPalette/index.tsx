import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { PALETTE } from '../../config/palette';
import { Swatch } from '../Swatch';

const COLUMN_COUNT = 7;
/** Rounded down, so that a rounding error never wraps the last column. */
const COLUMN_WIDTH = `${Math.floor(1000 / COLUMN_COUNT) / 10}%` as const;

type Props = {
  label?: string;
  swatches?: readonly { name: string; color: string }[];
  color: string;
  onChange(color: string): void;
};

export function ColorPalette({ label = 'Palette', swatches = PALETTE, color, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} sx={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {swatches.map(swatch => (
        <View key={swatch.color} sx={{ width: COLUMN_WIDTH, alignItems: 'center' }}>
          <Swatch {...swatch} isSelected={swatch.color === color} onSelect={onChange} />
        </View>
      ))}
    </View>
  );
}
