import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ExtractionSettings } from '@/engine/lines';
import { HoldHint } from '@/features/compare';
import {
  drawExtractionPreview,
  drawExtractionSource,
  ExtractionNotice,
  ExtractPanel,
  keepExtraction,
  useExtractedLines,
} from '@/features/extractLines';
import { triggerHaptic } from '@/shared/lib';
import { runWithBusyOverlay, showToast } from '@/shared/model';
import { useServices } from '@/shared/services';

import { useCanvasScreen, usePagePreview, useStagePress } from '../../model';
import { Slot } from '../Slot';

const DEFAULT_SETTINGS: ExtractionSettings = { preset: 'photo', detail: 0.5 };

type Props = { source: SkImage; onKept(): void };

/** Shows the lines of `source` on the page, with the controls that tune and keep them. */
export function LinePreview({ source, onKept }: Props): ReactElement {
  const { session } = useCanvasScreen();
  const { backgroundWork } = useServices();
  const layers = useStore(session.store, state => state.layers);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [isSourceShown, setIsSourceShown] = useState(false);
  const { lines, status } = useExtractedLines(source, settings);

  const drawPreview = useCallback(
    (canvas: SkCanvas) =>
      isSourceShown
        ? drawExtractionSource(canvas, layers, source)
        : drawExtractionPreview(canvas, layers, { source, lines }),
    [isSourceShown, layers, lines, source],
  );
  usePagePreview(drawPreview);
  useStagePress({ onHoldChange: setIsSourceShown });

  async function handleKeep(): Promise<void> {
    try {
      await runWithBusyOverlay('Keeping the lines', () => keepExtraction(session, { source, lines }, backgroundWork));
    } catch {
      showToast("Couldn't save the lines. Free up some space and try again.", { tone: 'error' });
      return;
    }
    triggerHaptic('success');
    showToast('Ready to color. The picture is hidden in Layers.', { tone: 'success' });
    onKept();
  }

  return (
    <>
      <Slot name="stage">
        {lines === null && !isSourceShown && <ExtractionNotice status={status} />}
        <HoldHint isOriginalShown={isSourceShown} onChange={setIsSourceShown} />
      </Slot>
      <Slot name="tray">
        <ExtractPanel settings={settings} status={status} onChange={setSettings} onKeep={handleKeep} />
      </Slot>
    </>
  );
}
