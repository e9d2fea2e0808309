import type { Polygon } from '@/engine/geometry';
import { prepareUpload } from '@/engine/region';
import { type RegionEditInput, useAiRequestManager } from '@/entities/aiRequest';
import type { DrawingSession } from '@/entities/drawing';
import { useServices } from '@/shared/services';

export type RegionEditOptions = Pick<RegionEditInput, 'mode' | 'prompt' | 'versions'>;

/** The result replaces parts of these layers, so the user must see them. */
const EDITED_LAYER_KINDS = ['fill', 'strokes'] as const;

export function useSendRegionEdit(session: DrawingSession): (lasso: Polygon, options: RegionEditOptions) => void {
  const manager = useAiRequestManager();
  const { backgroundWork } = useServices();

  return (lasso, { mode, prompt, versions }) => {
    for (const kind of EDITED_LAYER_KINDS) {
      if (!session.store.getState().layers.visibility[kind]) {
        session.commitEdit({ type: 'setLayerVisibility', kind, visible: true });
      }
    }
    const { drawing, journalPosition, layers } = session.store.getState();
    const input: RegionEditInput = {
      drawingId: drawing.id,
      roundId: drawing.currentRoundId,
      journalPosition,
      lasso: [...lasso],
      mode,
      prompt,
      style: drawing.style,
      versions,
    };
    void manager.sendRegionEdit(input, () => prepareUpload(layers, lasso, backgroundWork));
  };
}
