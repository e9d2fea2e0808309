import type { ApiClient } from '@/shared/api';

import { setBalance } from '../model/creditStore';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps the stored balance current, reconnecting with exponential backoff. Returns the unsubscribe function. */
export function subscribeToBalance(api: ApiClient, installId: string): () => void {
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = openSocket();

  function openSocket(): () => void {
    return api.watchBalance(installId, {
      onBalance(balance) {
        reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        setBalance(balance);
      },
      onClose() {
        reconnectTimer = setTimeout(() => {
          closeSocket = openSocket();
        }, reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      },
    });
  }

  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
