import { create } from 'zustand';
import { immer } from 'zustand/middleware/immer';

/** Why a paid order has not been credited: the server gave no verdict, or it refused the receipt. */
export type RedeemFailure = 'unconfirmed' | 'refused';

type RedeemState = { failureByOrderId: Record<string, RedeemFailure> };

export const useRedeemStore = create<RedeemState>()(immer((): RedeemState => ({ failureByOrderId: {} })));

export function setRedeemFailure(orderId: string, failure: RedeemFailure): void {
  useRedeemStore.setState(state => {
    state.failureByOrderId[orderId] = failure;
  });
}

export function clearRedeemFailure(orderId: string): void {
  useRedeemStore.setState(state => {
    delete state.failureByOrderId[orderId];
  });
}
