import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useModelProviderName } from '@/entities/credits';

type Consent = { agreedProviderName: string | null };

const useConsentStore = create<Consent>()(
  persist((): Consent => ({ agreedProviderName: null }), {
    name: 'aiConsent',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Consent is given to one provider, so it lapses when the server names another. */
export function useHasConsent(): boolean {
  const providerName = useModelProviderName();
  return useConsentStore(({ agreedProviderName }) => providerName !== null && providerName === agreedProviderName);
}

export function recordConsent(providerName: string): void {
  useConsentStore.setState({ agreedProviderName: providerName });
}

export function withdrawConsent(): void {
  useConsentStore.setState({ agreedProviderName: null });
}
