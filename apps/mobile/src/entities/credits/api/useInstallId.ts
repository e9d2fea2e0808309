import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/shared/api';

/** Returns undefined until the id has been read from the device. */
export function useInstallId(): string | undefined {
  const api = useApi();
  return useQuery({ queryKey: ['installId'], queryFn: api.getInstallId, networkMode: 'always', staleTime: Infinity })
    .data;
}
