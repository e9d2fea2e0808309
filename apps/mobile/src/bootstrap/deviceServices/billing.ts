import type { PackId } from '@scribloop/api';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, PurchaseOutcome, StorePurchase } from '@/shared/services';

/** Each pack's id is also its product id in both stores. */
const PACK_IDS: PackId[] = ['credits_10', 'credits_50', 'credits_150'];

const OUTCOME_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.BillingUnavailable]: { status: 'storeUnreachable' },
  [ErrorCode.IapNotAvailable]: { status: 'storeUnreachable' },
  [ErrorCode.InitConnection]: { status: 'storeUnreachable' },
  [ErrorCode.NetworkError]: { status: 'storeUnreachable' },
  [ErrorCode.NotPrepared]: { status: 'storeUnreachable' },
  [ErrorCode.ServiceDisconnected]: { status: 'storeUnreachable' },
  [ErrorCode.ServiceTimeout]: { status: 'storeUnreachable' },
};

function isPackId(productId: string): productId is PackId {
  return PACK_IDS.some(packId => packId === productId);
}

function getErrorOutcome({ code = ErrorCode.Unknown }: { code?: ErrorCode }): PurchaseOutcome {
  return OUTCOME_BY_ERROR_CODE[code] ?? { status: 'failed' };
}

/** Returns null unless `transaction` is a paid pack that has not been refunded. */
function convertToStorePurchase(transaction: Purchase): StorePurchase | null {
  const { id, productId, purchaseState, purchaseToken } = transaction;
  const isRevoked = 'revocationDateIOS' in transaction && Boolean(transaction.revocationDateIOS);
  if (purchaseState !== 'purchased' || isRevoked || !purchaseToken || !isPackId(productId)) {
    return null;
  }
  const storeName = Platform.OS === 'ios' ? 'apple' : 'google';
  return { packId: productId, orderId: id, receipt: `${storeName}:${purchaseToken}` };
}

async function listUnfinishedTransactions(): Promise<Purchase[]> {
  await initConnection();
  // On iOS `getAvailablePurchases` reads entitlements, which leave out consumables.
  return Platform.OS === 'ios' ? getPendingTransactionsIOS() : getAvailablePurchases();
}

async function openCheckout(packId: PackId): Promise<void> {
  await initConnection();
  await requestPurchase({ type: 'in-app', request: { apple: { sku: packId }, google: { skus: [packId] } } });
}

/** The outcome arrives in one of two listeners, or as a rejection of the call that opens the checkout. */
function buyPack(packId: PackId): Promise<PurchaseOutcome> {
  return new Promise(resolve => {
    const subscriptions = [
      purchaseUpdatedListener(transaction => {
        if (transaction.productId === packId) {
          const purchase = convertToStorePurchase(transaction);
          settleCheckout(purchase === null ? { status: 'pending' } : { status: 'paid', purchase });
        }
      }),
      purchaseErrorListener(error => settleCheckout(getErrorOutcome(error))),
    ];

    function settleCheckout(outcome: PurchaseOutcome): void {
      subscriptions.forEach(subscription => subscription.remove());
      resolve(outcome);
    }

    openCheckout(packId).catch(error => settleCheckout(getErrorOutcome(error)));
  });
}

/** The App Store or Google Play. `initConnection` returns at once when the connection is already open. */
export const deviceBilling: Billing = {
  async products() {
    await initConnection();
    const products = (await fetchProducts({ skus: PACK_IDS, type: 'in-app' })) ?? [];
    return products.flatMap(({ id, price, currency, displayPrice }) =>
      isPackId(id) && typeof price === 'number' ? [{ id, price, currency, displayPrice }] : [],
    );
  },
  buy: buyPack,
  async finishPurchase({ orderId }) {
    const transactions = await listUnfinishedTransactions();
    // On Android the server has usually consumed the purchase already, so it is no longer listed.
    const transaction = transactions.find(({ id }) => id === orderId);
    if (transaction !== undefined) {
      await finishTransaction({ purchase: transaction, isConsumable: true });
    }
  },
  async listUnfinishedPurchases() {
    const transactions = await listUnfinishedTransactions();
    return transactions.map(convertToStorePurchase).filter(purchase => purchase !== null);
  },
  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener(transaction => {
      const purchase = convertToStorePurchase(transaction);
      if (purchase !== null) {
        listener(purchase);
      }
    });
    return () => subscription.remove();
  },
};
