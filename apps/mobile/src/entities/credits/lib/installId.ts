import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/shared/lib';
import type { SecureStore } from '@/shared/services';

const INSTALL_ID_KEY = 'installId';

/** The secure store holds a mirror, because on iOS it outlives a reinstall and the id owns the paid credits. */
async function loadInstallId(secureStore: SecureStore): Promise<string> {
  const installId =
    (await AsyncStorage.getItem(INSTALL_ID_KEY)) ?? (await secureStore.getItem(INSTALL_ID_KEY)) ?? createId();
  // One successful write is sufficient; the next launch writes both again.
  await Promise.any([AsyncStorage.setItem(INSTALL_ID_KEY, installId), secureStore.setItem(INSTALL_ID_KEY, installId)]);
  return installId;
}

/** Returns a function that loads the installId once. Concurrent first calls share one id, and a failure is retried. */
export function createInstallIdLoader(secureStore: SecureStore): () => Promise<string> {
  let installIdPromise: Promise<string> | null = null;
  return () => {
    installIdPromise ??= loadInstallId(secureStore).catch((error: unknown) => {
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}
