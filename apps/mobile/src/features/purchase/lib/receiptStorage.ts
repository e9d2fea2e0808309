import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorePurchase } from '@/shared/services';

/** One key per order, so that concurrent writers never overwrite each other. */
const KEY_PREFIX = 'receipt:';

export function saveReceipt(purchase: StorePurchase): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + purchase.orderId, JSON.stringify(purchase));
}

export function deleteReceipt(orderId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + orderId);
}

export async function listReceipts(): Promise<StorePurchase[]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(keys.filter(key => key.startsWith(KEY_PREFIX)));
  return entries.flatMap(([, value]) => (value === null ? [] : [JSON.parse(value) as StorePurchase]));
}
