import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { changeLayers, drawLayers } from '@/engine/layers';
import type { DrawCallback } from '@/engine/raster';
import { getTextBox, upsertTextItem } from '@/engine/text';
import { ColorSwatches, useToolStore } from '@/features/canvas';
import { TextControls, TextEntrySheet, useTextEditor } from '@/features/text';
import { useBackHandler } from '@/shared/lib';
import { ScreenHeader } from '@/shared/ui';

import { useCanvasScreen, usePagePreview, useRevealRect, useScreenState, useStagePress } from '../../model';
import { Slot } from '../Slot';
import { TextHandles } from './TextHandles';

/** Adds text where the Text tool taps, and edits the text that it taps on. */
export function TextFlow(): ReactElement {
  const { session, setMode } = useCanvasScreen();
  const editor = useTextEditor(session);
  const draft = editor.selection?.draft ?? null;
  const isActive = draft !== null;
  // Without a selection, a stroke causes no render here.
  const layers = useStore(session.store, state => (isActive ? state.layers : null));
  const isDrawMode = useScreenState(state => state.mode === 'draw');
  const isTextTool = useToolStore(state => state.activeTool === 'text');
  const [sheetHeight, setSheetHeight] = useState(0);
  const pageSize = session.store.getState().layers.size;

  const preview = useMemo((): DrawCallback | null => {
    if (draft === null || layers === null) return null;
    const changes = { textItems: upsertTextItem(layers.textItems, draft), visibility: { text: true } };
    return canvas => drawLayers(canvas, changeLayers(layers, changes));
  }, [draft, layers]);

  usePagePreview(preview);
  useRevealRect(isActive && editor.isTyping ? getTextBox(draft) : null, sheetHeight);
  useBackHandler(editor.clearSelection, isActive && !editor.isTyping);
  useStagePress(
    isActive || (isDrawMode && isTextTool)
      ? { onTap: point => editor.selectItemAt(point, useToolStore.getState().color) }
      : null,
  );

  useEffect(() => {
    if (!isActive) return undefined;
    setMode('text');
    return () => setMode('draw');
  }, [isActive, setMode]);

  return (
    <>
      {isActive && (
        <Slot name="header">
          <ScreenHeader title="Text" onBack={editor.isTyping ? editor.finishTyping : editor.clearSelection} />
        </Slot>
      )}
      {isActive && !editor.isTyping && (
        <>
          <Slot name="tray">
            <TextControls
              editor={editor}
              pageSize={pageSize}
              colorField={
                <ColorSwatches color={draft.color} onChange={color => editor.commitItem({ ...draft, color })} />
              }
            />
          </Slot>
          <Slot name="stage">
            <TextHandles editor={editor} pageSize={pageSize} />
          </Slot>
        </>
      )}
      <TextEntrySheet editor={editor} onHeightChange={setSheetHeight} />
    </>
  );
}
