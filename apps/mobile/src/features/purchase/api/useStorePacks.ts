import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type StorePack, useServices } from '@/shared/services';

export function useStorePacks(): UseQueryResult<StorePack[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storePacks'], queryFn: () => billing.products(), retry: false });
}
