import { type ReactElement, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getBounds } from '@/engine/geometry';
import { useAiRequestManager, useRegionEditJob } from '@/entities/aiRequest';
import { ProgressPanel, Shimmer } from '@/features/aiProgress';
import { RegionEditSheet, useSendRegionEdit } from '@/features/regionEdit';

import { useCanvasScreen, useRevealRect, useScreenState } from '../../model';
import { Slot } from '../Slot';
import { RegionCompare } from './RegionCompare';

/** A region edit from the sheet through Progress to Compare. The stored requests decide which of them is shown. */
export function AiFlow(): ReactElement {
  const { session, setMode, setSelection } = useCanvasScreen();
  const manager = useAiRequestManager();
  const { sendEdit, resendEdit } = useSendRegionEdit(session);
  const isAiMode = useScreenState(({ mode }) => mode === 'ai');
  const selection = useScreenState(state => state.selection);
  const drawingId = useStore(session.store, ({ drawing }) => drawing.id);
  const roundId = useStore(session.store, ({ drawing }) => drawing.currentRoundId);
  const [sheetHeight, setSheetHeight] = useState(0);

  const storedJob = useRegionEditJob(drawingId);
  // Only Keep changes the round of a drawing that has a job. The app can stop before Keep closes the job.
  const isJobKept = storedJob !== null && storedJob.latestRequest.roundId !== roundId;
  const job = isJobKept ? null : storedJob;
  const jobLasso = job?.latestRequest.lasso;
  const isSheetOpen = isAiMode && selection !== null && (job === null || job.phase === 'failed');
  const revealedRect = useMemo(() => (isSheetOpen ? getBounds(selection) : null), [isSheetOpen, selection]);

  useRevealRect(revealedRect, sheetHeight);
  useEffect(() => {
    if (isJobKept) manager.closeRequests(drawingId);
  }, [drawingId, isJobKept, manager]);
  useEffect(() => () => manager.dismissFailure(drawingId), [drawingId, manager]);
  useLayoutEffect(() => {
    if (jobLasso !== undefined) {
      setSelection(jobLasso);
      setMode('ai');
    }
  }, [jobLasso, setMode, setSelection]);
  useEffect(() => {
    if (isAiMode && selection !== null) session.freeUndoCacheForArea(getBounds(selection));
  }, [isAiMode, selection, session]);

  function closeFlow(): void {
    manager.closeRequests(drawingId);
    setMode('draw');
  }

  function finishKeep(keptRequestId: string): void {
    manager.closeRequests(drawingId, keptRequestId);
    setSelection(null);
    setMode('draw');
  }

  return (
    <>
      {job?.phase === 'running' && (
        <>
          <Slot name="page">
            <Shimmer polygon={job.latestRequest.lasso} />
          </Slot>
          <Slot name="tray">
            <ProgressPanel request={job.latestRequest} />
          </Slot>
        </>
      )}
      {job?.phase === 'comparing' && (
        <RegionCompare
          job={job}
          onDiscard={closeFlow}
          onTryAgain={() => resendEdit(job.latestRequest)}
          onKept={finishKeep}
        />
      )}
      <RegionEditSheet
        // A new round starts with an empty form.
        key={roundId}
        isOpen={isSheetOpen}
        initialOptions={job?.latestRequest}
        errorMessage={job?.errorMessage ?? null}
        onSend={options => isSheetOpen && sendEdit(selection, options)}
        onClose={closeFlow}
        onHeightChange={setSheetHeight}
      />
    </>
  );
}
