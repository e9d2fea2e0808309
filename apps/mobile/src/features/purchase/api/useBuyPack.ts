import type { Pack } from '@scribloop/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/shared/api';
import { type PurchaseOutcome, useServices } from '@/shared/services';

import { redeemPurchase } from './redeemPurchases';

/** `paid` is an order that the server has not credited yet. */
export type CheckoutStatus = PurchaseOutcome['status'] | 'credited';

export function useBuyPack(): UseMutationResult<CheckoutStatus, Error, Pack> {
  const api = useApi();
  const { billing } = useServices();

  return useMutation({
    async mutationFn(pack: Pack): Promise<CheckoutStatus> {
      const outcome = await billing.buy(pack.id);
      const isCredited = outcome.status === 'paid' && (await redeemPurchase(api, billing, outcome.purchase));
      return isCredited ? 'credited' : outcome.status;
    },
  });
}
