import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SelectionBar, ToolHint, useToolStore } from '@/features/canvas';
import { Button, FadeIn, Frame, Notice } from '@/shared/ui';

import { useAiAction, useCanvasScreen, useScreenState } from '../../model';
import { useCopySelection } from '../ClipFlow';
import { EditSpinner } from '../EditSpinner';
import { HistoryButtons } from '../HistoryButtons';
import { useSlotNodes } from '../Slot';
import { StartSuggestions } from '../StartSuggestions';
import { TrayToggle } from '../TrayToggle';

const SAVE_ERROR_MESSAGE = "Couldn't save. Your work is still here and we keep trying. Free up some storage space.";

type Props = {
  /** Shows Undo, Redo and the tray toggle while the tray is collapsed. */
  hasCompactControls: boolean;
};

/** The controls and notices that overlay the stage. */
export function StageOverlay({ hasCompactControls }: Props): ReactElement {
  const { session, viewport } = useCanvasScreen();
  const isDrawMode = useScreenState(state => state.mode === 'draw');
  const hasOpenSheet = useScreenState(state => state.openSheet !== null);
  const selection = useScreenState(state => state.selection);
  const isLassoHintForced = useScreenState(state => state.isLassoHintForced);
  const isFitted = useStore(viewport.store, state => state.isFitted);
  const hasSaveError = useStore(session.store, state => state.saveError !== null);
  const isUnedited = useStore(
    session.store,
    ({ layers, rounds, canUndo, canRedo }) =>
      !canUndo &&
      !canRedo &&
      rounds.length === 1 &&
      Object.entries(layers.images).every(
        ([kind, image]) => image === null || (kind === 'background' && layers.backgroundKind === 'photo'),
      ),
  );
  const isDrawTool = useToolStore(state => state.activeTool === 'draw');
  const stageNodes = useSlotNodes('stage');
  const startAi = useAiAction();
  const copySelection = useCopySelection();

  return (
    <>
      {stageNodes}
      {isDrawMode && isDrawTool && isUnedited && isFitted && !hasOpenSheet && <StartSuggestions />}
      <View
        sx={{ position: 'absolute', inset: 0, alignItems: 'center', gap: 'sm', p: 'sm', pointerEvents: 'box-none' }}
      >
        {hasCompactControls && (
          <Frame fill="surface" sx={{ p: 'xs', alignSelf: 'flex-end', flexDirection: 'row' }}>
            <HistoryButtons />
            <TrayToggle />
          </Frame>
        )}
        {hasSaveError && <Notice message={SAVE_ERROR_MESSAGE} tone="error" sx={{ maxWidth: '100%' }} />}
        {isDrawMode && !hasOpenSheet && selection === null && <ToolHint isForced={isLassoHintForced} />}
      </View>
      {isDrawMode && <EditSpinner />}
      {!isFitted && (
        <FadeIn sx={{ position: 'absolute', left: 'sm', bottom: 'sm' }}>
          <Button
            label="Fit"
            aria-label="Fit to screen"
            icon="aspect-ratio"
            variant="secondary"
            size="small"
            onPress={() => viewport.fitPage()}
          />
        </FadeIn>
      )}
      {isDrawMode && selection !== null && (
        <SelectionBar
          selection={selection}
          viewportController={viewport}
          onCopyPress={copySelection}
          onAiPress={startAi}
        />
      )}
    </>
  );
}
