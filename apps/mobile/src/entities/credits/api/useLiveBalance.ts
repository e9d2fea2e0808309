import { useEffect } from 'react';

import { useApi, useIsOnline } from '@/shared/api';

import { subscribeToBalance } from './subscribeToBalance';
import { useInstallId } from './useInstallId';

/** Receives balance changes over a WebSocket while `isEnabled` is true and the device is online. */
export function useLiveBalance(isEnabled: boolean): void {
  const api = useApi();
  const installId = useInstallId();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isEnabled && isOnline && installId !== undefined) {
      return subscribeToBalance(api, installId);
    }
  }, [api, installId, isEnabled, isOnline]);
}
