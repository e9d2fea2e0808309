import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { describeBalance, formatBalance, useBalance } from '@/entities/credits';
import { DottedBackdrop, Sprite, Text } from '@/shared/ui';

const BALANCE_FONT_SIZE = 96;

export function BalanceHero(): ReactElement {
  const balance = useBalance();

  return (
    <View sx={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', px: 'lg', pt: 'xxl', pb: 'xl' }}>
      <DottedBackdrop />
      <View
        accessible
        role="status"
        aria-label={describeBalance(balance)}
        sx={{ flexDirection: 'row', alignItems: 'center', gap: 'lg' }}
      >
        <Sprite name="coin" scale={6} />
        <Text
          variant="display"
          allowFontScaling={false}
          sx={{ fontSize: BALANCE_FONT_SIZE, lineHeight: BALANCE_FONT_SIZE, color: 'credit' }}
        >
          {formatBalance(balance)}
        </Text>
      </View>
      <Text variant="bodyMuted" sx={{ textAlign: 'center' }}>
        One credit a picture. No subscription.
      </Text>
    </View>
  );
}
