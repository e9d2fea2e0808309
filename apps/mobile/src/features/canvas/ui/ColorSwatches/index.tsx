import { View } from 'dripsy';
import { useState, type ReactElement } from 'react';

import { SpectrumPicker } from '../SpectrumPicker';
import { SwatchRow } from '../SwatchRow';

type Props = { color: string; onChange(color: string): void };

/** A color field for a sheet: a row of swatches that expands into the full picker. */
export function ColorSwatches({ color, onChange }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View sx={{ gap: 'sm' }}>
      <SwatchRow color={color} onChange={onChange} onMorePress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <SpectrumPicker color={color} onChange={onChange} />}
    </View>
  );
}
