import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/engine/geometry';
import { disposeImages } from '@/engine/layers';
import { mergeClip } from '@/engine/region';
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
export function usePasteClip(session: DrawingSession): (clip: Clip, image: SkImage, rect: Rect) => Promise<boolean> {
  const { backgroundWork, fileStore } = useServices();

  return (clip, image, rect) =>
    runWithBusyOverlay('Pasting', async () => {
      try {
        const patch = await mergeClip(session.store.getState().layers, image, rect, backgroundWork);
        await session.commitPaste(patch).finally(() => disposeImages(patch));
      } catch {
        showToast("Couldn't paste it. Make it smaller and try again.", { tone: 'error' });
        return false;
      }
      persistPaperRemoved(fileStore, clip);
      triggerHaptic('success');
      return true;
    });
}
