import type { FileStore, Network, Services } from '@/shared/services';

import { useOutcomeStore } from './outcomeStore';

function isPermissionDenied(): boolean {
  return useOutcomeStore.getState().permissions === 'denied';
}

function wrapNetwork(network: Network): Network {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void => listener(isDeviceOnline && useOutcomeStore.getState().network === 'online');
      const unsubscribeFromOutcomes = useOutcomeStore.subscribe(notifyListener);
      const unsubscribeFromDevice = network.subscribe(isOnline => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      return () => {
        unsubscribeFromOutcomes();
        unsubscribeFromDevice();
      };
    },
  };
}

function wrapWrite<Content>(write: (path: string, content: Content) => void): typeof write {
  return (path, content) => {
    if (useOutcomeStore.getState().disk === 'full') {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    write(path, content);
  };
}

function wrapFileStore(fileStore: FileStore): FileStore {
  return {
    ...fileStore,
    appendText: wrapWrite(fileStore.appendText),
    copyFile: wrapWrite(fileStore.copyFile),
    writeBase64: wrapWrite(fileStore.writeBase64),
    writeFile: wrapWrite(fileStore.writeFile),
  };
}

/** Wraps `services` so that they return the outcomes in `useOutcomeStore`. */
export function applyForcedOutcomes(services: Services): Services {
  const { fileStore, network, photoLibrary, photoPicker } = services;
  return {
    ...services,
    fileStore: wrapFileStore(fileStore),
    network: wrapNetwork(network),
    photoLibrary: { savePhoto: async uri => (isPermissionDenied() ? 'denied' : photoLibrary.savePhoto(uri)) },
    photoPicker: {
      ...photoPicker,
      pickPhoto: async () => (isPermissionDenied() ? { status: 'denied' } : photoPicker.pickPhoto()),
    },
  };
}
