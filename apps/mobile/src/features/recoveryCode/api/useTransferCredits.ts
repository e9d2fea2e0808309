import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { refreshCredits, setBalance } from '@/entities/credits';
import { useApi } from '@/shared/api';

/** Moves another install's purchased credits to this one. Resolves to the number of credits moved. */
export function useTransferCredits(): UseMutationResult<number, Error, string> {
  const api = useApi();

  return useMutation({
    async mutationFn(sourceInstallId: string): Promise<number> {
      const { balance: previousBalance } = await refreshCredits(api);
      const { balance } = await api.transferCredits(sourceInstallId);
      setBalance(balance);
      return balance - previousBalance;
    },
  });
}
