import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type AiJob, createJob } from './aiJob';
import {
  type AiRequest,
  isNewPictureRequest,
  isRequestClosed,
  type NewPictureRequest,
  type RegionEditRequest,
} from './aiRequest';
import { useAiRequestManager } from './context';

function useOpenRequests(): AiRequest[] {
  return useStore(
    useAiRequestManager().store,
    useShallow(({ requests }) => requests.filter(request => !isRequestClosed(request))),
  );
}

/** Returns the job of each drawing that has one, oldest first. */
export function useAiJobs(): AiJob[] {
  const requests = useOpenRequests();
  return useMemo(() => {
    const drawingIds = [...new Set(requests.map(({ drawingId }) => drawingId))];
    return drawingIds.flatMap(id => createJob(requests.filter(({ drawingId }) => drawingId === id)) ?? []);
  }, [requests]);
}

export function useRegionEditJob(drawingId: string): AiJob<RegionEditRequest> | null {
  const isRegionEditOfDrawing = (job: AiJob): job is AiJob<RegionEditRequest> =>
    !isNewPictureRequest(job.latestRequest) && job.latestRequest.drawingId === drawingId;
  return useAiJobs().find(isRegionEditOfDrawing) ?? null;
}

/** There is at most one, because New Picture shows it in place of its form. */
export function useNewPictureJob(): AiJob<NewPictureRequest> | null {
  return useAiJobs().find((job): job is AiJob<NewPictureRequest> => isNewPictureRequest(job.latestRequest)) ?? null;
}
