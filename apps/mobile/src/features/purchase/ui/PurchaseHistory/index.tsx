import type { LedgerEntry } from '@scribloop/api';
import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { formatRelativeDay } from '@/shared/lib';
import { Text } from '@/shared/ui';

type Props = { entries: LedgerEntry[] };

/** Returns null for the charges and refunds of AI requests, which the history leaves out. */
function getEntryTitle({ reason, delta }: LedgerEntry): string | null {
  switch (reason) {
    case 'grant':
      return 'Welcome credits';
    case 'purchase':
      return `${delta}-credit pack`;
    case 'transfer':
      return delta > 0 ? 'Moved from another device' : 'Moved to another device';
    case 'charge':
    case 'refund':
      return null;
  }
}

export function PurchaseHistory({ entries }: Props): ReactElement {
  const listedEntries = entries.filter(entry => getEntryTitle(entry) !== null);

  return (
    <View sx={{ mt: 'lg' }}>
      <Text role="heading" variant="subheading">
        History
      </Text>
      {listedEntries.length === 0 && (
        <Text variant="bodyMuted" sx={{ py: 'md' }}>
          Packs you buy will show up here.
        </Text>
      )}
      {listedEntries.map(entry => (
        <View
          key={entry.id}
          accessible
          sx={{ flexDirection: 'row', alignItems: 'center', py: 'md', borderBottomWidth: 2, borderColor: 'surface' }}
        >
          <View sx={{ flex: 1 }}>
            <Text>{getEntryTitle(entry)}</Text>
            <Text variant="caption">{formatRelativeDay(entry.at)}</Text>
          </View>
          <Text variant="subheading" sx={{ color: entry.delta > 0 ? 'success' : 'textMuted' }}>
            {entry.delta > 0 ? `+${entry.delta}` : entry.delta}
          </Text>
        </View>
      ))}
    </View>
  );
}
