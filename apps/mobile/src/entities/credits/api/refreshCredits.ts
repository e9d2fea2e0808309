import type { CreditsResponse } from '@scribloop/api';

import type { ApiClient } from '@/shared/api';

import { setBalance, useCreditStore } from '../model/creditStore';

/** Reads `GET /credits` into the credit store. A balance that arrived in the meantime is newer and stays. */
export async function refreshCredits(api: ApiClient): Promise<CreditsResponse> {
  const { balanceRevision } = useCreditStore.getState();
  const credits = await api.fetchCredits();
  if (useCreditStore.getState().balanceRevision === balanceRevision) {
    setBalance(credits.balance);
  }
  useCreditStore.setState({ modelProviderName: credits.modelProviderName });
  return credits;
}
