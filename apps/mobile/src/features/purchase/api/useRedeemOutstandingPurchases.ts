import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/shared/api';
import { useServices } from '@/shared/services';

import { redeemOutstandingPurchases } from './redeemPurchases';

export function useRedeemOutstandingPurchases(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { billing } = useServices();
  return useMutation({ mutationFn: () => redeemOutstandingPurchases(api, billing) });
}
