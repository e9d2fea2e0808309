import type { Polygon } from '@/engine/geometry';
import { isLassoBlank, prepareUpload } from '@/engine/region';
import { type RegionEditInput, useAiRequestManager } from '@/entities/aiRequest';
import type { DrawingSession } from '@/entities/drawing';
import { runWithBusyOverlay, showToast } from '@/shared/model';
import { useServices } from '@/shared/services';

export type RegionEditOptions = Pick<RegionEditInput, 'mode' | 'prompt' | 'versions'>;

/** The result replaces parts of these layers, so the user must see them. */
const EDITED_LAYER_KINDS = ['fill', 'strokes'] as const;

type RegionEditActions = {
  /** Rejects a Fix of a blank region with a message. */
  sendEdit(lasso: Polygon, options: RegionEditOptions): void;
  resendEdit(request: RegionEditInput): void;
};

export function useSendRegionEdit(session: DrawingSession): RegionEditActions {
  const manager = useAiRequestManager();
  const { backgroundWork } = useServices();

  function sendRequest(lasso: Polygon, { mode, prompt, versions }: RegionEditOptions): void {
    for (const kind of EDITED_LAYER_KINDS) {
      if (!session.store.getState().layers.visibility[kind]) {
        void session.commitEdit({ type: 'setLayerVisibility', kind, visible: true });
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
  }

  async function sendFixRequest(lasso: Polygon, options: RegionEditOptions): Promise<void> {
    // A rendering error also fails the upload, which reports it.
    const isBlank = await runWithBusyOverlay('One moment', () =>
      isLassoBlank(session.store.getState().layers, lasso, backgroundWork),
    ).catch(() => false);
    if (isBlank) showToast('Nothing to fix here. Circle some lines, or choose Add.', { tone: 'warning' });
    else sendRequest(lasso, options);
  }

  return {
    sendEdit: (lasso, options) =>
      options.mode === 'fix' ? void sendFixRequest(lasso, options) : sendRequest(lasso, options),
    resendEdit: request => sendRequest(request.lasso, request),
  };
}
