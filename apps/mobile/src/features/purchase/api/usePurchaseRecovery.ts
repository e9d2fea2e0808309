import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useIsOnline } from '@/shared/api';
import { useServices } from '@/shared/services';

import { redeemOutstandingPurchases, redeemPurchase } from './redeemPurchases';

/** Redeems paid orders on launch, on reconnect, on return to the foreground and when the store reports one. */
export function usePurchaseRecovery(): void {
  const api = useApi();
  const { billing } = useServices();
  const isOnline = useIsOnline();

  useEffect(
    () => billing.subscribeToPurchases(purchase => void redeemPurchase(api, billing, purchase)),
    [api, billing],
  );

  useEffect(() => {
    function redeemIfActive(): void {
      if (isOnline && focusManager.isFocused()) {
        void redeemOutstandingPurchases(api, billing);
      }
    }
    redeemIfActive();
    return focusManager.subscribe(redeemIfActive);
  }, [api, billing, isOnline]);
}
