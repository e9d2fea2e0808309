import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/shared/services';

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a Google URL. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until the first reading, which must not block a request.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
