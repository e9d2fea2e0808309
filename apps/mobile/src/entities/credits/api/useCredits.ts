import type { CreditsResponse } from '@scribloop/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/shared/api';

import { refreshCredits } from './refreshCredits';

const RETRY_INTERVAL_MS = 15_000;

/** The packs and history. Refetches on mount, on reconnect and when the app returns to the foreground. */
export function useCredits(): UseQueryResult<CreditsResponse> {
  const api = useApi();
  return useQuery({
    queryKey: ['credits'],
    queryFn: () => refreshCredits(api),
    refetchInterval: query => query.state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
