import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { BrushPicker, QuickSettings } from '@/features/canvas';
import { useLayoutClass } from '@/shared/lib';

import { useCanvasScreen } from '../../model';
import { CanvasToolBar } from '../CanvasToolBar';
import { DrawModeOnly } from '../DrawModeOnly';

const MAX_BRUSH_PICKER_WIDTH = 376;

/** A tablet has one row without the toolbar, which `ToolRail` renders there. */
export function ToolTray(): ReactElement {
  const layoutClass = useLayoutClass();
  const { session, setOpenSheet } = useCanvasScreen();
  const brushPicker = <BrushPicker onOpenOptions={() => setOpenSheet('toolOptions')} />;
  const settings = (
    <QuickSettings
      hasFullPalette={layoutClass === 'landscape'}
      session={session}
      onOpenColors={() => setOpenSheet('colors')}
    />
  );

  return layoutClass === 'tablet' ? (
    <DrawModeOnly sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm' }}>
      <View sx={{ width: '55%', maxWidth: MAX_BRUSH_PICKER_WIDTH }}>{brushPicker}</View>
      <View sx={{ flex: 1 }}>{settings}</View>
    </DrawModeOnly>
  ) : (
    <DrawModeOnly>
      {settings}
      {brushPicker}
      <View sx={{ height: 2, mx: -6, mb: 'xs', bg: 'surfaceInset' }} />
      <CanvasToolBar direction="row" />
    </DrawModeOnly>
  );
}
