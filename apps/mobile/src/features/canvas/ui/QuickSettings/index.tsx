import { View } from 'dripsy';
import type { ReactElement } from 'react';

import type { DrawingSession } from '@/entities/drawing';
import { Text } from '@/shared/ui';

import { getStrokeStyle, selectColor, useToolStore } from '../../model/toolStore';
import { EraseAllButton } from '../EraseAllButton';
import { GapSlider } from '../GapSlider';
import { SizeSlider } from '../SizeSlider';
import { SwatchRow } from '../SwatchRow';

type Props = { session: DrawingSession; onOpenColors(): void };

function QuickSlider(): ReactElement {
  const isFill = useToolStore(state => state.activeTool === 'fill');
  const value = useToolStore(state => (isFill ? state.gapTolerance : getStrokeStyle(state).size));
  return (
    <View sx={{ width: '27%', minWidth: 96, mr: 'sm' }}>
      {isFill ? <GapSlider isLabelHidden /> : <SizeSlider isLabelHidden />}
      <Text aria-hidden variant="toolLabel" sx={{ position: 'absolute', right: 0, top: 34, pointerEvents: 'none' }}>
        {isFill ? 'Close gaps' : 'Size'} {value}
      </Text>
    </View>
  );
}

/** The tray's top row: the settings of the active tool that change most often. */
export function QuickSettings({ session, onOpenColors }: Props): ReactElement {
  const isErasingBackground = useToolStore(state => state.activeTool === 'eraseBackground');
  const color = useToolStore(state => state.color);
  return (
    <View sx={{ flexDirection: 'row', alignItems: 'center' }}>
      {isErasingBackground ? (
        <View sx={{ flex: 1, alignItems: 'flex-start', pl: 'sm' }}>
          <EraseAllButton session={session} />
        </View>
      ) : (
        <View sx={{ flex: 1, pr: 'xs' }}>
          <SwatchRow color={color} onChange={selectColor} onMorePress={onOpenColors} />
        </View>
      )}
      <QuickSlider />
    </View>
  );
}
