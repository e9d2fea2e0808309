import type { LedgerEntry } from '@scribloop/api';
import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { formatRelativeDay } from '@/shared/lib';
import { Text } from '@/shared/ui';

import { listHistoryRows } from '../../lib/listHistoryRows';
import { usePurchaseStore } from '../../model/purchaseStore';

type Props = { entries: LedgerEntry[] };

export function PurchaseHistory({ entries }: Props): ReactElement {
  const purchases = usePurchaseStore(state => state.purchases);
  const rows = listHistoryRows(entries, purchases);

  return (
    <View sx={{ mt: 'lg' }}>
      <Text role="heading" variant="subheading">
        History
      </Text>
      {rows.length === 0 && (
        <Text variant="bodyMuted" sx={{ py: 'md' }}>
          Packs you buy will show up here.
        </Text>
      )}
      {rows.map(({ id, title, at, amountText, isCredited }) => (
        <View
          key={id}
          accessible
          sx={{ flexDirection: 'row', alignItems: 'center', py: 'md', borderBottomWidth: 2, borderColor: 'surface' }}
        >
          <View sx={{ flex: 1 }}>
            <Text>{title}</Text>
            <Text variant="caption">{formatRelativeDay(at)}</Text>
          </View>
          <Text variant="subheading" sx={{ color: isCredited ? 'success' : 'textMuted' }}>
            {amountText}
          </Text>
        </View>
      ))}
    </View>
  );
}
