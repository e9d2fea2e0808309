import { createServerConnection } from '@/bootstrap/deviceServices/serverConnection';
import type { Network, Services } from '@/shared/services';

import { devAddresses } from '../addresses';
import { createInlineBackgroundWork } from '../standIns/inlineBackgroundWork';
import { loadBrowserFileStore } from './browserFileStore';
import { browserPhotoLibrary, browserPhotoPicker, browserSharing } from './browserPhotos';

const browserNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export async function createBrowserServices(): Promise<Omit<Services, 'billing'>> {
  return {
    backgroundWork: createInlineBackgroundWork(() => new Promise(resolve => setTimeout(resolve))),
    fileStore: await loadBrowserFileStore(),
    network: browserNetwork,
    photoLibrary: browserPhotoLibrary,
    photoPicker: browserPhotoPicker,
    secureStore: {
      getItem: async key => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    },
    server: createServerConnection(devAddresses.apiUrl),
    sharing: browserSharing,
    openSystemSettings: async () => console.info('A phone would open the system settings.'),
  };
}
