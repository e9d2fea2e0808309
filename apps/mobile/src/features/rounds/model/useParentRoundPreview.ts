import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { drawLayers, type Layers, releaseLayers } from '@/engine/layers';
import type { DrawCallback } from '@/engine/raster';
import { getCurrentRound, type DrawingSession } from '@/entities/drawing';
import { useAsyncResource } from '@/shared/lib';

import { findParentRound } from '../lib/describeRound';

const HINT_PREFIXES = { loading: 'Loading', ready: 'Showing', failed: "Couldn't show" };

/** `draw` is null while there is no page to show, and `hint` then says why. */
type ParentRoundPreview = { hint: string; draw: DrawCallback | null };

function releaseLoadedLayers(layers: Layers | null): void {
  if (layers !== null) releaseLayers(layers);
}

/** Loads the page of the current round's parent, and holds it while the component is mounted. */
export function useParentRoundPreview(session: DrawingSession): ParentRoundPreview {
  const parent = useStore(session.store, state => findParentRound(getCurrentRound(state), state.rounds));
  const parentId = parent?.id;
  const loadLayers = useCallback(
    async (signal: AbortSignal) => (parentId === undefined ? null : session.loadRoundPreview(parentId, signal)),
    [session, parentId],
  );
  const { value: layers, status } = useAsyncResource(loadLayers, releaseLoadedLayers);
  const draw = useMemo((): DrawCallback | null => layers && (canvas => drawLayers(canvas, layers)), [layers]);

  return { hint: parent ? `${HINT_PREFIXES[status]} round ${parent.index}` : 'This is the first round', draw };
}
