import type { ReactElement } from 'react';

import { useAppRouter } from '@/shared/lib';
import { Frame, Icon, Pressable, Sprite, Text } from '@/shared/ui';

import { describeBalance, formatBalance } from '../../lib/formatBalance';
import { useBalance, useIsBalanceUpdating } from '../../model/creditStore';

/** Shows the balance and opens the Credits screen. */
export function BalanceChip(): ReactElement {
  const router = useAppRouter();
  const balance = useBalance();
  const isUpdating = useIsBalanceUpdating();

  return (
    <Pressable
      aria-label={describeBalance(balance)}
      aria-busy={isUpdating}
      onPress={() => router.push('/credits')}
      sx={{ justifyContent: 'center' }}
    >
      <Frame fill="surfaceRaised" sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm', minHeight: 36, px: 10 }}>
        <Sprite name="coin" scale={2} />
        <Text variant="heading" sx={{ color: 'credit' }}>
          {formatBalance(balance)}
        </Text>
        {isUpdating && <Icon name="reload" color="textMuted" size={16} />}
      </Frame>
    </Pressable>
  );
}
