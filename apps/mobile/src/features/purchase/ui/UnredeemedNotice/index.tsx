import { type ReactElement, useEffect } from 'react';

import { Notice } from '@/shared/ui';

import { useRedeemOutstandingPurchases } from '../../api/useRedeemOutstandingPurchases';
import { type RedeemFailure, useRedeemStore } from '../../model/redeemStore';

const FAILURE_MESSAGES: Record<RedeemFailure, string> = {
  unconfirmed: "You've paid, but the credits haven't arrived yet. Your purchase is safe and we'll keep trying.",
  refused: "We couldn't verify a purchase. If you were charged, ask the store for a refund.",
};

/** Retries paid orders on mount, and reports one that is still not credited. */
export function UnredeemedNotice(): ReactElement | null {
  const failure = useRedeemStore(state => Object.values(state.failureByOrderId)[0]);
  const { mutate: retryRedeem, isPending } = useRedeemOutstandingPurchases();

  useEffect(() => retryRedeem(), [retryRedeem]);

  if (failure === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={FAILURE_MESSAGES[failure]}
      action={isPending ? undefined : { label: 'Retry', onPress: retryRedeem }}
    />
  );
}
