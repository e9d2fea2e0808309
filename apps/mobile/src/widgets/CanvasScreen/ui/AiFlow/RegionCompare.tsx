import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { drawLayer } from '@/engine/layers';
import { drawComposite } from '@/engine/region';
import type { AiJob, RegionEditRequest } from '@/entities/aiRequest';
import {
  CompareHeader,
  ComparePanel,
  HoldHint,
  ResultSpinner,
  useKeepResult,
  useRegionResult,
  useSelectedResult,
} from '@/features/compare';

import { useCanvasScreen, usePagePreview, useStagePress } from '../../model';
import { Slot } from '../Slot';

const ROUND_SOURCES = { fix: 'aiFix', add: 'aiAdd', replace: 'aiReplace' } as const;

type Props = {
  job: AiJob<RegionEditRequest>;
  onDiscard(): void;
  onTryAgain(): void;
  onKept(requestId: string): void;
};

export function RegionCompare({ job, onDiscard, onTryAgain, onKept }: Props): ReactElement {
  const { session } = useCanvasScreen();
  const layers = useStore(session.store, state => state.layers);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [result, selectResult] = useSelectedResult(job.results);
  const { composite, isLoading, isUnreadable, createChanges, loadThumbnailUri } = useRegionResult(layers, result);
  const keepResult = useKeepResult(createChanges, layers.size);

  const drawPreview = useCallback(
    (canvas: SkCanvas) => {
      drawComposite(canvas, layers, isOriginalShown ? null : composite);
      drawLayer(canvas, layers, 'text');
    },
    [composite, isOriginalShown, layers],
  );
  usePagePreview(drawPreview);
  useStagePress({ onHoldChange: setIsOriginalShown });

  async function handleKeep(): Promise<void> {
    const { id, mode, prompt } = result.request;
    const isKept = await keepResult(changes => session.keepRound({ source: ROUND_SOURCES[mode], prompt, changes }));
    if (isKept) onKept(id);
  }

  return (
    <>
      <Slot name="header">
        <CompareHeader request={result.request} resultCount={job.results.length} onDiscard={onDiscard} />
      </Slot>
      <Slot name="stage">
        {isLoading && <ResultSpinner />}
        <HoldHint isOriginalShown={isOriginalShown} onChange={setIsOriginalShown} />
      </Slot>
      <Slot name="tray">
        <ComparePanel
          job={job}
          selectedPath={result.path}
          isUnreadable={isUnreadable}
          loadThumbnailUri={loadThumbnailUri}
          onSelect={selectResult}
          onDiscard={onDiscard}
          onTryAgain={onTryAgain}
          onKeep={handleKeep}
        />
      </Slot>
    </>
  );
}
