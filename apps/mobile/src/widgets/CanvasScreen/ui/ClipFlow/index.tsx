import { useEffect, type ReactElement } from 'react';

import { selectTool } from '@/features/canvas';
import { MAX_CLIP_COUNT, useClipTray } from '@/features/clips';
import { useBackHandler } from '@/shared/lib';
import { dismissToast, showDialog } from '@/shared/model';
import { Button, EmptyState, IconButton, ScreenHeader } from '@/shared/ui';

import { useCanvasScreen, useScreenState } from '../../model';
import { Slot } from '../Slot';
import { FloatingClip } from './FloatingClip';

export { useCopySelection } from './useCopySelection';

function PasteMode(): ReactElement {
  const { setMode, setSelection } = useCanvasScreen();
  const tray = useClipTray();
  const { selectedClip } = tray;
  const closeMode = (): void => setMode('draw');

  useBackHandler(closeMode);
  useEffect(() => {
    setSelection(null);
    dismissToast();
  }, [setSelection]);

  function startLasso(): void {
    selectTool('lasso');
    closeMode();
  }

  function confirmDeletion(clipId: string): void {
    showDialog({
      title: 'Delete this clip?',
      message: "Drawings you've pasted it into stay as they are.",
      buttons: [{ label: 'Cancel' }, { label: 'Delete', variant: 'danger', onPress: () => tray.removeClip(clipId) }],
    });
  }

  return (
    <>
      <Slot name="header">
        <ScreenHeader title="Paste" backButton="close" onBack={closeMode}>
          {selectedClip && (
            <IconButton icon="trash" label="Delete clip" onPress={() => confirmDeletion(selectedClip.id)} />
          )}
        </ScreenHeader>
      </Slot>
      {selectedClip ? (
        <FloatingClip tray={tray} clip={selectedClip} onPasted={closeMode} />
      ) : (
        <Slot name="tray">
          <EmptyState
            title="Nothing copied yet"
            message={`Circle a part of any drawing and tap Copy. Your last ${MAX_CLIP_COUNT} clips wait here.`}
            sx={{ p: 0 }}
          >
            <Button label="Circle a part" icon="lasso" onPress={startLasso} />
          </EmptyState>
        </Slot>
      )}
    </>
  );
}

export function ClipFlow(): ReactElement | null {
  return useScreenState(({ mode }) => mode === 'paste') ? <PasteMode /> : null;
}
