import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { drawLayers, releaseLayers } from '@/engine/layers';
import type { DrawCallback } from '@/engine/raster';
import { getCurrentRound, type DrawingSession } from '@/entities/drawing';

import { findParentRound } from '../lib/describeRound';

/** `draw` is null while there is no page to show, and `hint` then says why. */
type ParentRoundPreview = { hint: string; draw: DrawCallback | null };

/** Loads the page of the current round's parent, and holds it while the component is mounted. */
export function useParentRoundPreview(session: DrawingSession): ParentRoundPreview {
  const parent = useStore(session.store, state => findParentRound(getCurrentRound(state), state.rounds));
  const [parentId, parentIndex] = [parent?.id, parent?.index];
  const [preview, setPreview] = useState<ParentRoundPreview | null>(null);

  useEffect(() => {
    if (parentId === undefined) return undefined;
    let isCurrent = true;
    const loading = session.loadRoundLayers(parentId).catch(() => null);
    void loading.then(layers => {
      if (!isCurrent) return;
      if (layers === null) setPreview({ hint: `Couldn't show round ${parentIndex}`, draw: null });
      else setPreview({ hint: `Showing round ${parentIndex}`, draw: canvas => drawLayers(canvas, layers) });
    });
    return () => {
      isCurrent = false;
      setPreview(null);
      void loading.then(layers => layers && releaseLayers(layers));
    };
  }, [session, parentId, parentIndex]);

  return preview ?? { hint: parent ? `Loading round ${parent.index}` : 'This is the first round', draw: null };
}
