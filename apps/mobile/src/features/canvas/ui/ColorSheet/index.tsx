import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { Frame, IconButton, Text } from '@/shared/ui';

import { SWATCH_BORDER_COLOR } from '../../config/palette';
import { toSwatch } from '../../lib/swatches';
import { addRecentColor, selectColor, selectTool, useToolStore } from '../../model/toolStore';
import { ColorPalette } from '../ColorPalette';
import { SettingsSheet, type SettingsSheetProps } from '../SettingsSheet';
import { SpectrumPicker } from '../SpectrumPicker';

export function ColorSheet({ onClose, ...sheetProps }: SettingsSheetProps): ReactElement {
  const color = useToolStore(state => state.color);
  const recentColors = useToolStore(state => state.recentColors);

  // Only the color at closing is added to `recentColors`, not the intermediate ones.
  function handleClose(): void {
    addRecentColor(color);
    onClose();
  }

  function startEyedropper(): void {
    selectTool('eyedropper');
    onClose();
  }

  return (
    <SettingsSheet
      {...sheetProps}
      onClose={handleClose}
      title="Colors"
      trayEnd="right"
      headerAccessory={
        <>
          <Text variant="caption">{color}</Text>
          <Frame fill={color} border={SWATCH_BORDER_COLOR} sx={{ width: 44, height: 28, mx: 'xs' }} />
          <IconButton icon="pipette" label="Eyedropper" onPress={startEyedropper} />
        </>
      }
    >
      <SpectrumPicker color={color} onChange={selectColor} />
      <View sx={{ mx: -10 }}>
        <ColorPalette color={color} onChange={selectColor} />
        {recentColors.length > 0 && (
          <>
            <Text variant="caption" sx={{ mt: 'sm', mx: 10 }}>
              Recent
            </Text>
            <ColorPalette
              label="Recent colors"
              swatches={recentColors.map(toSwatch)}
              color={color}
              onChange={selectColor}
            />
          </>
        )}
      </View>
    </SettingsSheet>
  );
}
