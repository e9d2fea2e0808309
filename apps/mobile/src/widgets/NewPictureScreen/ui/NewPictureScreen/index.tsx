import { type ReactElement, useEffect, useState } from 'react';

import { type NewPictureInput, useAiRequestManager, useNewPictureJob } from '@/entities/aiRequest';
import { type NewPictureOptions, resetDraft, restoreDraft } from '@/features/newPicture';
import { createId, getPageSize, useAppRouter } from '@/shared/lib';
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
  const [drawingId] = useState(() => restoredRequest?.drawingId ?? createId());
  const [pageSize] = useState(() => restoredRequest?.pageSize ?? getPageSize('portrait'));
  const [tab, setTab] = useState(initialTab);
  const [isKept, setIsKept] = useState(false);

  useEffect(() => {
    if (restoredRequest !== undefined) restoreDraft(restoredRequest);
  }, [restoredRequest]);
  useEffect(() => () => manager.dismissFailure(drawingId), [drawingId, manager]);

  function generatePicture({ mode, prompt, regions, style }: NewPictureOptions): void {
    void manager.sendNewPicture({ drawingId, mode, prompt, regions, style, pageSize, versions: 1 });
  }

  function openKeptDrawing(requestId: string): void {
    setIsKept(true);
    manager.closeRequests(drawingId, requestId);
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
        onDiscard={() => manager.closeRequests(drawingId)}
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
      onBack={router.goBack}
    />
  );
}
