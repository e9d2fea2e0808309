import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Frame, Sprite, Text } from '@/shared/ui';

import type { Offer } from '../../lib/createOffers';

/** Both are in sprite pixels. */
const COIN_OVERLAP = 6;
const COIN_ROW_WIDTH = 18;
const MIN_WIDTH_FOR_FULL_SIZE = 375;

type Props = { offer: Offer; coinCount: number; isBuying: boolean; disabled: boolean; onBuy(): void };

export function PackCard({ offer, coinCount, isBuying, disabled, onBuy }: Props): ReactElement {
  const title = `${offer.pack.credits} credits`;
  const isCompact = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_SIZE;
  const coinScale = isCompact ? 2 : 3;

  return (
    <Frame fill="surface" notch="card" sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md', p: 14 }}>
      <View sx={{ flexDirection: 'row', justifyContent: 'center', width: coinScale * COIN_ROW_WIDTH }}>
        {Array.from({ length: coinCount }, (_, index) => (
          <View key={index} style={{ marginLeft: index === 0 ? 0 : -coinScale * COIN_OVERLAP }}>
            <Sprite name="coin" scale={coinScale} />
          </View>
        ))}
      </View>
      <View sx={{ flex: 1 }}>
        <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <View sx={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 'sm' }}>
          <Text variant="caption">{offer.unitPriceText} each</Text>
          {offer.isBestValue && (
            <Text variant="caption" sx={{ color: 'success' }}>
              Best value
            </Text>
          )}
        </View>
      </View>
      <Button
        label={offer.priceText}
        aria-label={`Buy ${title} for ${offer.priceText}`}
        variant={offer.isBestValue ? 'primary' : 'secondary'}
        size="small"
        isLoading={isBuying}
        disabled={disabled}
        onPress={onBuy}
        sx={{ minWidth: 80, minHeight: 48 }}
      />
    </Frame>
  );
}
