import type { ReactElement } from 'react';

import { ToolBar } from '@/features/canvas';

import { useCanvasMenus, useCanvasScreen } from '../../model';

type Props = { direction: 'row' | 'column' };

export function CanvasToolBar({ direction }: Props): ReactElement {
  const { editor, setOpenSheet } = useCanvasScreen();
  const { showMoreTools } = useCanvasMenus();
  return (
    <ToolBar
      direction={direction}
      ruler={editor.ruler}
      onOpenOptions={() => setOpenSheet('toolOptions')}
      onMorePress={showMoreTools}
    />
  );
}
