import type { PackId } from '@scribloop/api';

import type { Billing, PurchaseOutcome, StorePack, StorePurchase } from '@/shared/services';

export type FakeBilling = Billing & {
  /** Pays the orders that ended as `pending`, as a parent's approval would. */
  approvePendingOrders(): void;
};

const STORE_PACKS: StorePack[] = [
  { id: 'credits_10', price: 1.99, currency: 'USD', displayPrice: '$1.99' },
  { id: 'credits_50', price: 7.99, currency: 'USD', displayPrice: '$7.99' },
  { id: 'credits_150', price: 19.99, currency: 'USD', displayPrice: '$19.99' },
];

/** A store whose checkout ends with `getOutcome()`. Like a real one, it lists a paid order until it is finished. */
export function createFakeBilling(getOutcome: () => PurchaseOutcome['status']): FakeBilling {
  const unfinishedPurchases = new Map<string, StorePurchase>();
  const pendingPackIds: PackId[] = [];
  const listeners = new Set<(purchase: StorePurchase) => void>();

  function payOrder(packId: PackId): StorePurchase {
    const orderId = `order-${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const purchase = { packId, orderId, receipt: `fake:${orderId}` };
    unfinishedPurchases.set(orderId, purchase);
    listeners.forEach(listener => listener(purchase));
    return purchase;
  }

  return {
    async products() {
      if (getOutcome() === 'storeUnreachable') {
        throw new Error('the fake store is set to storeUnreachable');
      }
      return STORE_PACKS;
    },
    async buy(packId) {
      const status = getOutcome();
      if (status === 'pending') {
        pendingPackIds.push(packId);
      }
      return status === 'paid' ? { status, purchase: payOrder(packId) } : { status };
    },
    async finishPurchase({ orderId }) {
      unfinishedPurchases.delete(orderId);
    },
    listUnfinishedPurchases: async () => [...unfinishedPurchases.values()],
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approvePendingOrders: () => pendingPackIds.splice(0).forEach(payOrder),
  };
}
