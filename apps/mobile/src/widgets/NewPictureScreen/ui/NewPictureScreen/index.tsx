import { type ReactElement, useEffect, useState } from 'react';

import { type NewPictureInput, useAiRequestManager, useNewPictureJob } from '@/entities/aiRequest';
import { type NewPictureOptions, resetDraft, restoreDraft } from '@/features/newPicture';
import { createId, getPageSize, useAppRouter, useHardwareBack } from '@/shared/lib';
import { LoadingState, Screen } from '@/shared/ui';

import { PictureCompare } from '../PictureCompare';
import { PictureForm } from '../PictureForm';
import { PictureProgress } from '../PictureProgress';

type Props = { initialTab: NewPictureInput['mode'] };

/** A new picture from its form through Progress to Compare. The stored requests decide which of them is shown. */
export function NewPictureScreen({ initialTab }: Props): ReactElement {
  const router = useAppRouter();
  const manager = useAiRequestManager();
  const job = useNewPictureJob();
  const [restoredRequest] = useState(job?.latestRequest);
  const [pageSize] = useState(() => restoredRequest?.pageSize ?? getPageSize('portrait'));
  const [tab, setTab] = useState(initialTab);
  const [isKept, setIsKept] = useState(false);

  useEffect(() => {
    if (restoredRequest !== undefined) restoreDraft(restoredRequest);
  }, [restoredRequest]);
  useHardwareBack(leaveScreen, job?.phase === 'failed');

  function generatePicture({ mode, prompt, regions, style }: NewPictureOptions): void {
    const drawingId = job?.latestRequest.drawingId ?? createId();
    void manager.sendNewPicture({ drawingId, mode, prompt, regions, style, pageSize, versions: 1 });
  }

  function closeJob(keptRequestId?: string): void {
    if (job !== null) manager.closeRequests(job.latestRequest.drawingId, keptRequestId);
  }

  function leaveScreen(): void {
    closeJob();
    router.goBack();
  }

  function openKeptDrawing(drawingId: string, requestId: string): void {
    setIsKept(true);
    closeJob(requestId);
    resetDraft();
    router.replace(`/drawing/${drawingId}`);
  }

  if (isKept) {
    return (
      <Screen>
        <LoadingState label="Opening your drawing" sx={{ flex: 1 }} />
      </Screen>
    );
  }
  if (job?.phase === 'running') {
    return <PictureProgress request={job.latestRequest} />;
  }
  if (job?.phase === 'comparing') {
    return (
      <PictureCompare
        job={job}
        onDiscard={() => closeJob()}
        onTryAgain={() => generatePicture(job.latestRequest)}
        onKept={openKeptDrawing}
      />
    );
  }
  return (
    <PictureForm
      tab={tab}
      pageSize={pageSize}
      errorMessage={job?.errorMessage ?? null}
      onTabChange={setTab}
      onGenerate={generatePicture}
      onBack={leaveScreen}
    />
  );
}
