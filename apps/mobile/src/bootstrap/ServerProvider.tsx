import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createInstallIdLoader, useCredits } from '@/entities/credits';
import { usePurchaseRecovery } from '@/features/purchase';
import { ApiContext, createApiClient, createQueryClient } from '@/shared/api';
import { useServices } from '@/shared/services';

type Props = { children: ReactNode };

/** Keeps the balance current and redeems paid orders, whichever screen is open. */
function CreditSynchronizer(): null {
  useCredits();
  usePurchaseRecovery();
  return null;
}

export function ServerProvider({ children }: Props): ReactElement {
  const { network, secureStore, server } = useServices();
  const [api] = useState(() => createApiClient(server, createInstallIdLoader(secureStore)));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => network.subscribe(isOnline => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>
        <CreditSynchronizer />
        {children}
      </ApiContext>
    </QueryClientProvider>
  );
}
