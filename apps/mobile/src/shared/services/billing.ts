import type { PackId } from '@scribloop/api';

/** A pack as the store sells it. `displayPrice` is localized and is what the buyer pays. */
export type StorePack = { id: PackId; price: number; currency: string; displayPrice: string };

/** A paid order. `receipt` starts with `apple:` or `google:`. */
export type StorePurchase = { packId: PackId; orderId: string; receipt: string };

export type PurchaseOutcome =
  { status: 'paid'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'failed' | 'storeUnreachable' };

export type Billing = {
  /** Rejects when the store is unreachable. */
  products(): Promise<StorePack[]>;
  buy(packId: PackId): Promise<PurchaseOutcome>;
  /** Tells the store that the order was delivered. Call it only after the server has credited the order. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Reports orders that are paid outside a `buy` call, such as an approved pending order. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
};
