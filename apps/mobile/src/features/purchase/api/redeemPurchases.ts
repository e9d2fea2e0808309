import { setBalance } from '@/entities/credits';
import { type ApiClient, ApiError } from '@/shared/api';
import type { Billing, StorePurchase } from '@/shared/services';

import { deleteReceipt, listReceipts, saveReceipt } from '../lib/receiptStorage';
import { markPurchasePaid } from '../model/purchaseStore';
import { clearRedeemFailure, setRedeemFailure } from '../model/redeemStore';

const runningRedeemsByOrderId = new Map<string, Promise<boolean>>();

/**
 * The device and the store each hold the order until it is credited, and the server credits it once. So a failed save,
 * finish or delete is ignored: it costs at most one repeated request.
 */
async function creditAndFinishPurchase(api: ApiClient, billing: Billing, purchase: StorePurchase): Promise<boolean> {
  await Promise.allSettled([saveReceipt(purchase)]);
  markPurchasePaid(purchase);
  try {
    const { balance } = await api.redeemPurchase(purchase);
    setBalance(balance);
  } catch (error) {
    const isRefused = error instanceof ApiError && error.code === 'invalid_receipt';
    setRedeemFailure(purchase.orderId, isRefused ? 'refused' : 'unconfirmed');
    if (isRefused) {
      // The order stays unfinished, so it is retried for as long as the store lists it as paid.
      await Promise.allSettled([deleteReceipt(purchase.orderId)]);
    }
    return false;
  }
  clearRedeemFailure(purchase.orderId);
  await Promise.allSettled([billing.finishPurchase(purchase), deleteReceipt(purchase.orderId)]);
  return true;
}

/**
 * Has the server credit a paid order, then finishes it with the store. Resolves to whether it was credited. The
 * checkout, the store's listener and the return to the foreground all report the same order, and share one attempt.
 */
export function redeemPurchase(api: ApiClient, billing: Billing, purchase: StorePurchase): Promise<boolean> {
  const { orderId } = purchase;
  const redeem =
    runningRedeemsByOrderId.get(orderId) ??
    creditAndFinishPurchase(api, billing, purchase).finally(() => runningRedeemsByOrderId.delete(orderId));
  runningRedeemsByOrderId.set(orderId, redeem);
  return redeem;
}

/** Redeems every paid order that the device or the store still holds. */
export async function redeemOutstandingPurchases(api: ApiClient, billing: Billing): Promise<void> {
  const listings = await Promise.allSettled([listReceipts(), billing.listUnfinishedPurchases()]);
  const purchases = listings.flatMap(listing => (listing.status === 'fulfilled' ? listing.value : []));
  const purchaseByOrderId = new Map(purchases.map(purchase => [purchase.orderId, purchase]));
  for (const purchase of purchaseByOrderId.values()) {
    await redeemPurchase(api, billing, purchase);
  }
}
