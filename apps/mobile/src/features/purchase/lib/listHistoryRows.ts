import type { LedgerEntry } from '@scribloop/api';

import type { Purchase } from '../model/purchaseStore';

const UNPAID_STATUS_LABELS = { created: 'Not paid yet', failed: 'Not charged' };

type HistoryRow = { id: string; title: string; at: string; amountText: string; isCredited: boolean };

/** Returns null for the charges and refunds of AI requests, which the history omits. */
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

/** Merges the server's ledger, which has the credited purchases, with this device's unpaid ones. Newest first. */
export function listHistoryRows(entries: LedgerEntry[], purchases: Purchase[]): HistoryRow[] {
  const ledgerRows = entries.flatMap(entry => {
    const { id, at, delta } = entry;
    const title = getEntryTitle(entry);
    return title === null
      ? []
      : { id, title, at, amountText: delta > 0 ? `+${delta}` : `${delta}`, isCredited: delta > 0 };
  });
  const unpaidRows = purchases.flatMap(({ id, at, credits, status }) =>
    status === 'paid'
      ? []
      : { id, title: `Order of ${credits} credits`, at, amountText: UNPAID_STATUS_LABELS[status], isCredited: false },
  );
  return [...ledgerRows, ...unpaidRows].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}
