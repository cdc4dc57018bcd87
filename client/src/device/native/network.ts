import { addNetworkStateListener, type NetworkStateType } from 'expo-network';

import type { Network } from '../network';

export function createNativeNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    subscribeToReconnect(listener) {
      let previousType: NetworkStateType | undefined;
      // Android also emits on each change of signal strength or bandwidth. `type` is NONE while disconnected.
      const subscription = addNetworkStateListener(({ isConnected, type }) => {
        if (isConnected && type !== previousType) listener();
        previousType = type;
      });
      return () => subscription.remove();
    },
  };
}
