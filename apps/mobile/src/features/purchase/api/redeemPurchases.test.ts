import { createFakeBilling } from '@scribloop/dev/standIns/fakeBilling';

import { ApiError } from '@/shared/api';

import { useRedeemStore } from '../model/redeemStore';
import { redeemPurchase } from './redeemPurchases';

it('reports no failure for a credited order that the store announced twice', async () => {
  const billing = createFakeBilling(() => 'paid');
  const { purchase } = await billing.buy('credits_10');
  const api = {
    redeemPurchase: jest.fn().mockResolvedValueOnce({ balance: 12 }).mockRejectedValue(new ApiError('timeout', '')),
  };

  const outcomes = await Promise.all([redeemPurchase(api, billing, purchase), redeemPurchase(api, billing, purchase)]);

  expect(useRedeemStore.getState().failureByOrderId).toEqual({});
  expect(outcomes).toEqual([true, true]);
});
