import type { Pack } from '@scribloop/api';
import { View } from 'dripsy';
import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { useIsOnline } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import { dismissToast, showToast } from '@/shared/model';
import { useServices } from '@/shared/services';
import { Notice } from '@/shared/ui';

import { type CheckoutStatus, useBuyPack } from '../../api/useBuyPack';
import { useStorePacks } from '../../api/useStorePacks';
import { createOffers } from '../../lib/createOffers';
import { PackCard } from '../PackCard';

const CHECKOUT_NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof Notice>>> = {
  pending: {
    tone: 'warning',
    icon: 'clock',
    message: 'Waiting for approval. Your credits arrive once it goes through.',
  },
  cancelled: { tone: 'info', message: "Purchase cancelled. You weren't charged." },
  failed: { tone: 'error', message: "The purchase didn't go through. You weren't charged." },
  storeUnreachable: { tone: 'error', message: "Can't reach the store. Try again in a moment." },
};

type Props = { packs: Pack[] };

export function PackList({ packs }: Props): ReactElement {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const storePacks = useStorePacks();
  const checkout = useBuyPack();
  const checkoutNotice = checkout.data && CHECKOUT_NOTICES[checkout.data];
  const buyingPackId = checkout.isPending ? checkout.variables.id : null;
  const isAwaitingApproval = checkout.data === 'pending';

  useEffect(() => {
    if (isAwaitingApproval) {
      return billing.subscribeToPurchases(checkout.reset);
    }
  }, [billing, checkout.reset, isAwaitingApproval]);

  async function buyPack(pack: Pack): Promise<void> {
    dismissToast();
    if ((await checkout.mutateAsync(pack)) === 'credited') {
      triggerHaptic('success');
      showToast(`${pack.credits} credits added. Thank you!`, { tone: 'success' });
    }
  }

  return (
    <View sx={{ gap: 'sm' }}>
      {checkoutNotice && <Notice {...checkoutNotice} />}
      {!checkoutNotice && storePacks.isError && (
        <Notice
          tone="error"
          message="Can't reach the store right now."
          action={{ label: 'Retry', onPress: storePacks.refetch }}
        />
      )}
      {createOffers(packs, storePacks.data ?? []).map((offer, index) => (
        <PackCard
          key={offer.pack.id}
          offer={offer}
          coinCount={index + 1}
          isBuying={buyingPackId === offer.pack.id}
          disabled={!isOnline || (checkout.isPending && buyingPackId !== offer.pack.id)}
          onBuy={() => void buyPack(offer.pack)}
        />
      ))}
    </View>
  );
}
