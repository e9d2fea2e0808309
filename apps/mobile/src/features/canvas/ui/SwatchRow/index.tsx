import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { sizes } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { IconButton } from '@/shared/ui';

import { listQuickSwatches } from '../../lib/swatches';
import { Swatch } from '../Swatch';

const UNMEASURED_SWATCH_COUNT = 5;

type Props = { color: string; onChange(color: string): void; onMorePress(): void };

/** As many swatches as fit, then a button for all colors. */
export function SwatchRow({ color, onChange, onMorePress }: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const swatchCount = size ? Math.max(1, Math.floor(size.width / sizes.touchTarget) - 1) : UNMEASURED_SWATCH_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label="Color"
      onLayout={handleLayout}
      sx={{ flexDirection: 'row', justifyContent: 'space-between', overflow: 'hidden' }}
    >
      {listQuickSwatches(color, swatchCount).map(swatch => (
        <Swatch key={swatch.color} {...swatch} isSelected={swatch.color === color} onSelect={onChange} />
      ))}
      <IconButton icon="colors-swatch" label="All colors" color="textMuted" onPress={() => onMorePress()} />
    </View>
  );
}
