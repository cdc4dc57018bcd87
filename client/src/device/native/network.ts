import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../network';

export function createNativeNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    subscribeToReconnect(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
