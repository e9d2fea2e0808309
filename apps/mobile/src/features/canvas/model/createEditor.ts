import type { LiveStroke } from '@/engine/brushes';
import type { Edit } from '@/engine/edits';
import { CanvasEditor, type EditorEvent, type ToolSettings } from '@/engine/tools';
import type { DrawingSession } from '@/entities/drawing';
import { triggerHaptic } from '@/shared/lib';
import { markHintSeen, showToast, updatePreferences, usePreferences } from '@/shared/model';

import { addRecentColor, getStrokeStyle, selectColor, useToolStore } from './toolStore';

/** Until this long after a stylus touch, a finger on the page is taken to be a resting hand. */
const STYLUS_IDLE_TIMEOUT_MS = 60_000;
const NO_REGION_MESSAGE = 'Start inside a shape, not on its line';

/** Creates an editor that changes `session` with the active tool, unless `isReadOnly` returns true. */
export function createEditor(session: DrawingSession, isReadOnly: () => boolean): CanvasEditor {
  function getSettings(): ToolSettings {
    const toolState = useToolStore.getState();
    return {
      tool: toolState.activeTool,
      style: getStrokeStyle(toolState),
      smoothing: toolState.smoothing,
      gapTolerance: toolState.gapTolerance,
      isPenOnly: usePreferences.getState().isPenOnly,
      isReadOnly: isReadOnly() || session.store.getState().isBusy,
    };
  }

  async function commitEdit(edit: Edit, liveStroke?: LiveStroke): Promise<void> {
    const isChanged = await session.commitEdit(edit, liveStroke);
    if (edit.type !== 'fill') return;
    if (isChanged) triggerHaptic('fill');
    else showToast(NO_REGION_MESSAGE);
  }

  const editor = new CanvasEditor(
    {
      getLayers: () => session.store.getState().layers,
      hasPendingOperation: () => session.store.getState().hasPendingOperation,
      commitEdit: (edit, liveStroke) => void commitEdit(edit, liveStroke).catch(showEditFailure),
      findFillRegion: (point, gapTolerance) => session.findFillRegion(point, gapTolerance),
    },
    getSettings,
  );
  editor.subscribe(event => handleToolEvent(event, session));
  editor.subscribe(createPenOnlyListener());
  return editor;
}

function showEditFailure(): void {
  showToast("Couldn't draw that. Close some other apps and try again.", { tone: 'error' });
}

function handleToolEvent(event: EditorEvent, session: DrawingSession): void {
  switch (event.type) {
    case 'toolUsed':
      markHintSeen(event.tool);
      break;
    case 'regionNotFound':
      showToast(NO_REGION_MESSAGE);
      break;
    case 'selectionTooSmall':
      triggerHaptic('warning');
      showToast('Circle a bigger area', { tone: 'warning' });
      break;
    case 'colorPicked':
      triggerHaptic('select');
      selectColor(event.color);
      addRecentColor(event.color);
      break;
    case 'undoRequested':
      triggerHaptic('tap');
      session.undo();
      break;
    case 'redoRequested':
      triggerHaptic('tap');
      session.redo();
      break;
  }
}

/** Turns pen-only drawing on at the first stylus touch ever, and offers a user without the stylus to turn it off. */
function createPenOnlyListener(): (event: EditorEvent) => void {
  let nextPromptTimeMs = 0;
  return ({ type }) => {
    if (type === 'stylusDetected' && !usePreferences.getState().hasUsedStylus) {
      updatePreferences({ hasUsedStylus: true, isPenOnly: true });
      showToast('Pen-only drawing is on. Rest your hand anywhere.');
    } else if (type === 'fingerIgnored' && Date.now() >= nextPromptTimeMs) {
      const action = { label: 'Turn off', onPress: (): void => updatePreferences({ isPenOnly: false }) };
      showToast('Pen-only drawing is on', { action });
    }
    if (type === 'stylusDetected') nextPromptTimeMs = Date.now() + STYLUS_IDLE_TIMEOUT_MS;
  };
}
