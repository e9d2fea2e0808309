import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The server's last answer. Each field is null until the first one. */
type CreditState = {
  balance: number | null;
  updatedAt: string | null;
  modelProviderName: string | null;
};

type CreditStore = CreditState & {
  /** Counts `setBalance` calls, so that a slow reply can tell that a newer balance has arrived. */
  balanceRevision: number;
};

export const useCreditStore = create<CreditStore>()(
  persist(
    (): CreditStore => ({
      balance: null,
      updatedAt: null,
      modelProviderName: null,
      balanceRevision: 0,
    }),
    {
      name: 'creditState',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ balance, updatedAt, modelProviderName }): CreditState => ({
        balance,
        updatedAt,
        modelProviderName,
      }),
    },
  ),
);

/**
 * True while a refund may be outstanding. It is set at launch, when a write to `useCreditStore` would replace the
 * stored balance before it has been read.
 */
export const useIsBalanceUpdating = create<boolean>(() => false);

export function setBalance(balance: number): void {
  useCreditStore.setState(({ balanceRevision }) => ({
    balance,
    updatedAt: new Date().toISOString(),
    balanceRevision: balanceRevision + 1,
  }));
}

export function setBalanceUpdating(isBalanceUpdating: boolean): void {
  useIsBalanceUpdating.setState(isBalanceUpdating);
}

export function useBalance(): number | null {
  return useCreditStore(state => state.balance);
}

export function useModelProviderName(): string | null {
  return useCreditStore(state => state.modelProviderName);
}
