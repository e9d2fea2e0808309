import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PackId } from '@scribloop/api';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createId } from '@/shared/lib';
import type { StorePurchase } from '@/shared/services';

const PACK_SIZES = { credits_10: 10, credits_50: 50, credits_150: 150 } as const satisfies Record<PackId, number>;
const MAX_PURCHASE_COUNT = 50;

/** One checkout on this device. `orderId` is null until the store reports the payment. */
export type Purchase = {
  id: string;
  pack: (typeof PACK_SIZES)[PackId];
  orderId: string | null;
  status: 'created' | 'paid' | 'failed';
  credits: number;
  at: string;
};

/** `purchases` is ordered by the time of the last change, newest first. */
type PurchaseState = { purchases: Purchase[] };

export const usePurchaseStore = create<PurchaseState>()(
  persist((): PurchaseState => ({ purchases: [] }), {
    name: 'purchases',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function savePurchase(purchase: Purchase): void {
  usePurchaseStore.setState(({ purchases }) => ({
    purchases: [purchase, ...purchases.filter(({ id }) => id !== purchase.id)].slice(0, MAX_PURCHASE_COUNT),
  }));
}

export function addPurchase(packId: PackId): Purchase {
  const pack = PACK_SIZES[packId];
  const purchase: Purchase = {
    id: createId(),
    pack,
    orderId: null,
    status: 'created',
    credits: pack,
    at: new Date().toISOString(),
  };
  savePurchase(purchase);
  return purchase;
}

export function markPurchaseFailed(purchase: Purchase): void {
  savePurchase({ ...purchase, status: 'failed' });
}

/** Assigns the order to the latest `created` purchase of its pack. Idempotent per `orderId`. */
export function markPurchasePaid({ packId, orderId }: StorePurchase): void {
  const { purchases } = usePurchaseStore.getState();
  if (purchases.some(purchase => purchase.orderId === orderId)) return;
  const createdPurchase = purchases.find(({ pack, status }) => pack === PACK_SIZES[packId] && status === 'created');
  savePurchase({ ...(createdPurchase ?? addPurchase(packId)), orderId, status: 'paid' });
}
