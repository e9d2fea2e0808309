import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';

import type { DrawingSession } from '@/entities/drawing';
import { IconButton, Text } from '@/shared/ui';

import { getStrokeStyle, selectColor, useToolStore } from '../../model/toolStore';
import { ColorPalette } from '../ColorPalette';
import { EraseAllButton } from '../EraseAllButton';
import { GapSlider } from '../GapSlider';
import { SizeSlider } from '../SizeSlider';
import { SwatchRow } from '../SwatchRow';

type Props = { session: DrawingSession; hasFullPalette: boolean; onOpenColors(): void };

function QuickSlider({ sx }: { sx: Sx }): ReactElement {
  const isFill = useToolStore(state => state.activeTool === 'fill');
  const value = useToolStore(state => (isFill ? state.gapTolerance : getStrokeStyle(state).size));
  return (
    <View sx={{ mr: 'sm', ...sx }}>
      {isFill ? <GapSlider isLabelHidden /> : <SizeSlider isLabelHidden />}
      <Text aria-hidden variant="toolLabel" sx={{ position: 'absolute', right: 0, top: 36, pointerEvents: 'none' }}>
        {isFill ? 'Close gaps' : 'Size'} {value}
      </Text>
    </View>
  );
}

/** The top of the tray: the settings of the active tool that change most often. */
export function QuickSettings({ session, hasFullPalette, onOpenColors }: Props): ReactElement {
  const isErasingBackground = useToolStore(state => state.activeTool === 'eraseBackground');
  const color = useToolStore(state => state.color);

  if (isErasingBackground) {
    return (
      <View sx={{ flexDirection: 'row', gap: 'xl', pl: 'sm' }}>
        <EraseAllButton session={session} />
        <QuickSlider sx={{ flex: 1 }} />
      </View>
    );
  }
  if (hasFullPalette) {
    return (
      <>
        <ColorPalette color={color} onChange={selectColor} label="Color" />
        <View sx={{ flexDirection: 'row', gap: 'sm', pl: 3 }}>
          <IconButton icon="colors-swatch" label="All colors" color="textMuted" onPress={() => onOpenColors()} />
          <QuickSlider sx={{ flex: 1 }} />
        </View>
      </>
    );
  }
  return (
    <View sx={{ flexDirection: 'row', gap: 'xs' }}>
      <View sx={{ flex: 1 }}>
        <SwatchRow color={color} onChange={selectColor} onMorePress={onOpenColors} />
      </View>
      <QuickSlider sx={{ width: '27%', minWidth: 96 }} />
    </View>
  );
}
