import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { BrushRack, QuickSettings } from '@/features/canvas';

import { useCanvasScreen } from '../../model';
import { CanvasToolBar } from '../CanvasToolBar';
import { DrawModeOnly } from '../DrawModeOnly';

const MAX_RACK_WIDTH = 376;

type Props = {
  /** One row without the toolbar, which a tablet shows at the side. */
  isSingleRow: boolean;
};

export function ToolTray({ isSingleRow }: Props): ReactElement {
  const { session, setOpenSheet } = useCanvasScreen();
  const rack = <BrushRack onOpenOptions={() => setOpenSheet('toolOptions')} />;
  const settings = <QuickSettings session={session} onOpenColors={() => setOpenSheet('colors')} />;

  return isSingleRow ? (
    <DrawModeOnly sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm' }}>
      <View sx={{ width: '55%', maxWidth: MAX_RACK_WIDTH }}>{rack}</View>
      <View sx={{ flex: 1 }}>{settings}</View>
    </DrawModeOnly>
  ) : (
    <DrawModeOnly>
      {settings}
      {rack}
      <View sx={{ height: 2, mx: -6, mb: 'xs', bg: 'surfaceInset' }} />
      <CanvasToolBar direction="row" />
    </DrawModeOnly>
  );
}
