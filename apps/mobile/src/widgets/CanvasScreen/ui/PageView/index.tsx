import type { ReactElement } from 'react';

import { PageRenderer } from '@/features/canvas';

import { useCanvasScreen, useScreenState } from '../../model';
import { useSlotNodes } from '../Slot';

export function PageView(): ReactElement {
  const { session, editor } = useCanvasScreen();
  const selection = useScreenState(state => (state.previewCount === 0 ? state.selection : null));
  const isAiMode = useScreenState(state => state.mode === 'ai');
  const pageNodes = useSlotNodes('page');
  return (
    <PageRenderer editor={editor} session={session} selection={selection} dimsOutsideSelection={isAiMode}>
      {pageNodes}
    </PageRenderer>
  );
}
