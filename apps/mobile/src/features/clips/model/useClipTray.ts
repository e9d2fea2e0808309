import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { showToast } from '@/shared/model';
import { useServices } from '@/shared/services';

import { deleteClip, listClips, type Clip } from '../lib/clipFiles';

export type ClipTrayState = {
  clips: Clip[];
  /** Undefined only when there are no clips. */
  selectedClip: Clip | undefined;
  selectClip(clipId: string): void;
  setPaperRemoved(clipId: string, paperRemoved: boolean): void;
  removeClip(clipId: string): void;
};

/** Lists the stored clips and selects the one that the system clipboard names, or else the newest. */
export function useClipTray(): ClipTrayState {
  const { fileStore } = useServices();
  const [clips, setClips] = useState(() => listClips(fileStore));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasChoice = clips.length > 1;

  useEffect(() => {
    // iOS asks the user before an app reads another app's text, and they may refuse.
    if (!hasChoice) return;
    getStringAsync().then(
      clipboardText => setSelectedId(currentId => currentId ?? clipboardText),
      () => undefined,
    );
  }, [hasChoice]);

  return {
    clips,
    selectedClip: clips.find(({ id }) => id === selectedId) ?? clips[0],
    selectClip: setSelectedId,
    setPaperRemoved: (clipId, paperRemoved) =>
      setClips(clips.map(clip => (clip.id === clipId ? { ...clip, paperRemoved } : clip))),
    removeClip: clipId => {
      try {
        deleteClip(fileStore, clipId);
        setClips(clips.filter(({ id }) => id !== clipId));
      } catch {
        showToast("Couldn't delete the clip", { tone: 'error' });
      }
    },
  };
}
