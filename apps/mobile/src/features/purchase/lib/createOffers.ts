import type { Pack } from '@scribloop/api';

import type { StorePack } from '@/shared/services';

export type Offer = { pack: Pack; priceText: string; unitPriceText: string; isBestValue: boolean };

function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
}

/** Prices each pack. The store's localized price replaces the server's, because it is what the buyer pays. */
export function createOffers(packs: Pack[], storePacks: StorePack[]): Offer[] {
  const pricedPacks = packs.map(pack => {
    const storePack = storePacks.find(({ id }) => id === pack.id);
    const { price, currency } = storePack ?? pack;
    const priceText = storePack?.displayPrice ?? formatPrice(price, currency);
    return { pack, priceText, currency, unitPrice: price / pack.credits };
  });
  const lowestUnitPrice = Math.min(...pricedPacks.map(({ unitPrice }) => unitPrice));

  return pricedPacks.map(({ pack, priceText, currency, unitPrice }) => ({
    pack,
    priceText,
    unitPriceText: formatPrice(unitPrice, currency),
    isBestValue: unitPrice === lowestUnitPrice,
  }));
}
