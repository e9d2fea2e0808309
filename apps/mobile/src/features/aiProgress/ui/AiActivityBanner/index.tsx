import { View } from 'dripsy';
import { type Href, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { type AiJob, type AiRequest, isNewPictureRequest, useAiJobs } from '@/entities/aiRequest';
import { useAppRouter } from '@/shared/lib';
import { Notice } from '@/shared/ui';

function getRequestHref(request: AiRequest): Href {
  return isNewPictureRequest(request) ? `/new-picture?tab=${request.mode}` : `/drawing/${request.drawingId}`;
}

function JobNotice({ job }: { job: AiJob }): ReactElement {
  const router = useAppRouter();
  const action = { label: 'Open', onPress: () => router.push(getRequestHref(job.latestRequest)) };

  switch (job.phase) {
    case 'running':
      return <Notice icon="sparkles" message="AI is drawing your picture" action={action} />;
    case 'comparing':
      return <Notice tone="success" icon="sparkles" message="Your picture is ready" action={action} />;
    case 'failed':
      return <Notice tone="error" message={job.errorMessage ?? ''} action={action} />;
  }
}

/** Links to each request whose screen is closed. On mount, which is at launch, it reopens a waiting Compare. */
export function AiActivityBanner(): ReactElement | null {
  const router = useAppRouter();
  const isFocused = useIsFocused();
  const jobs = useAiJobs().filter(({ phase, errorMessage }) => phase !== 'failed' || errorMessage !== null);
  const [restoredJob] = useState(() => jobs.findLast(({ phase }) => phase === 'comparing'));

  useEffect(() => {
    if (restoredJob !== undefined) router.push(getRequestHref(restoredJob.latestRequest));
  }, [restoredJob, router]);

  // A notice on a covered screen would still be announced by screen readers.
  if (!isFocused || jobs.length === 0) return null;

  return (
    <View sx={{ alignSelf: 'center', width: '100%', maxWidth: 'column', gap: 'sm', px: 'lg', pb: 'md' }}>
      {jobs.map(job => (
        <JobNotice key={job.latestRequest.drawingId} job={job} />
      ))}
    </View>
  );
}
