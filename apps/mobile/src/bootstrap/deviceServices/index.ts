import { openSettings } from 'expo-linking';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Services } from '@/shared/services';

import { createDeviceBackgroundWork } from './backgroundWork';
import { deviceBilling } from './billing';
import { deviceFileStore } from './fileStore';
import { createDeviceNetwork } from './network';
import { devicePhotoLibrary, devicePhotoPicker, deviceSharing } from './photos';
import { createServerConnection } from './serverConnection';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return {
    backgroundWork: createDeviceBackgroundWork(),
    billing: deviceBilling,
    fileStore: deviceFileStore,
    network: createDeviceNetwork(),
    photoLibrary: devicePhotoLibrary,
    photoPicker: devicePhotoPicker,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync },
    server: createServerConnection(apiUrl),
    sharing: deviceSharing,
    openSystemSettings: openSettings,
  };
}
