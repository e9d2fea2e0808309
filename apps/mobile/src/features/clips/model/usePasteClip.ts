import type { Rect } from '@/engine/geometry';
import { mergeClip, type ClipPreview } from '@/engine/region';
import type { DrawingSession } from '@/entities/drawing';
import { triggerHaptic } from '@/shared/lib';
import { runWithBusyOverlay, showToast } from '@/shared/model';
import { useServices, type FileStore } from '@/shared/services';

import { saveClipRecord, type Clip } from '../lib/clipFiles';

function persistPaperRemoved(fileStore: FileStore, clip: Clip): void {
  try {
    saveClipRecord(fileStore, clip);
  } catch {
    // The drawing reports a full disk itself, and only the initial state of a switch is lost.
  }
}

/** Returns a function that pastes a clip as one undo step. It resolves to false after showing a failure. */
export function usePasteClip(
  session: DrawingSession,
): (clip: Clip, preview: ClipPreview, rect: Rect) => Promise<boolean> {
  const { backgroundWork, fileStore } = useServices();

  return (clip, preview, rect) =>
    runWithBusyOverlay('Pasting', async () => {
      try {
        session.freeUndoCacheForArea(preview.fullSize);
        session.freeUndoCacheForArea(rect);
        await session.commitPaste(await mergeClip(session.store.getState().layers, preview, rect, backgroundWork));
      } catch {
        showToast("Couldn't paste it. Make it smaller and try again.", { tone: 'error' });
        return false;
      }
      persistPaperRemoved(fileStore, clip);
      triggerHaptic('success');
      return true;
    });
}
