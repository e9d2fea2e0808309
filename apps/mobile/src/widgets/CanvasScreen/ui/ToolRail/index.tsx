import type { ReactElement } from 'react';

import { Frame } from '@/shared/ui';

import { CanvasToolBar } from '../CanvasToolBar';
import { DrawModeOnly } from '../DrawModeOnly';

export function ToolRail(): ReactElement {
  return (
    <Frame fill="surface" notch="card" sx={{ alignSelf: 'center', mx: 'sm', p: 6 }}>
      <DrawModeOnly>
        <CanvasToolBar direction="column" />
      </DrawModeOnly>
    </Frame>
  );
}
