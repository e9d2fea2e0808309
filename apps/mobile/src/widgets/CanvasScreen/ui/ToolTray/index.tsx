import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { BrushRack, QuickSettings } from '@/features/canvas';
import { useLayoutClass } from '@/shared/lib';

import { useCanvasScreen } from '../../model';
import { CanvasToolBar } from '../CanvasToolBar';
import { DrawModeOnly } from '../DrawModeOnly';

const MAX_RACK_WIDTH = 376;

/** A tablet has one row without the toolbar, which stands at the side there. */
export function ToolTray(): ReactElement {
  const layoutClass = useLayoutClass();
  const { session, setOpenSheet } = useCanvasScreen();
  const rack = <BrushRack onOpenOptions={() => setOpenSheet('toolOptions')} />;
  const settings = (
    <QuickSettings
      hasFullPalette={layoutClass === 'landscape'}
      session={session}
      onOpenColors={() => setOpenSheet('colors')}
    />
  );

  return layoutClass === 'tablet' ? (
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
