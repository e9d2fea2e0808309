import type { ReactElement } from 'react';

import type { DrawingSession } from '@/entities/drawing';
import { showToast } from '@/shared/model';
import { Button } from '@/shared/ui';

import { selectTool } from '../../model/toolStore';

type Props = { session: DrawingSession; onErased?(): void };

export function EraseAllButton({ session, onErased }: Props): ReactElement {
  function clearBackground(): void {
    void session.commitEdit({ type: 'clearBackground' });
    selectTool('draw');
    showToast('Background erased. Undo brings it back.');
    onErased?.();
  }
  return <Button label="Erase all" icon="trash" variant="secondary" size="small" onPress={clearBackground} />;
}
