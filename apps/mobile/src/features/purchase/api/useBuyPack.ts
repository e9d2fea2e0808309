import type { Pack } from '@scribloop/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/shared/api';
import { type PurchaseOutcome, useServices } from '@/shared/services';

import { addPurchase, markPurchaseFailed } from '../model/purchaseStore';
import { redeemPurchase } from './redeemPurchases';

/** `paid` is an order that the server has not credited yet. */
export type CheckoutStatus = PurchaseOutcome['status'] | 'credited';

export function useBuyPack(): UseMutationResult<CheckoutStatus, Error, Pack> {
  const api = useApi();
  const { billing } = useServices();

  return useMutation({
    async mutationFn(pack: Pack): Promise<CheckoutStatus> {
      const purchase = addPurchase(pack.id);
      const outcome = await billing.buy(pack.id);
      if (outcome.status !== 'paid' && outcome.status !== 'pending') markPurchaseFailed(purchase);
      const isCredited = outcome.status === 'paid' && (await redeemPurchase(api, billing, outcome.purchase));
      return isCredited ? 'credited' : outcome.status;
    },
  });
}
