import type { Network } from '@/device/network';

import type { DevSettingsStore } from './settings';

export type Transport = Omit<Network, 'subscribeToReconnect'>;

const SLOW_DELAY_MS = 3000;

/** Applies the `network` setting to `transport`. */
export function createStandInNetwork(settingsStore: DevSettingsStore, transport: Transport): Network {
  const isOffline = (): boolean => settingsStore.getState().network === 'offline';

  return {
    apiUrl: transport.apiUrl,

    async fetch(request) {
      if (settingsStore.getState().network === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
      }
      if (isOffline()) throw new TypeError('Network request failed');
      return transport.fetch(request);
    },

    createWebSocket(url) {
      const socket = transport.createWebSocket(url);
      const closeIfOffline = (): void => {
        if (!isOffline()) return;
        unsubscribe();
        socket.close();
      };
      const unsubscribe = settingsStore.subscribe(closeIfOffline);
      // Deferred, so that the caller can attach its close handler first.
      queueMicrotask(closeIfOffline);
      return socket;
    },

    subscribeToReconnect: (listener) =>
      settingsStore.subscribe((settings, previousSettings) => {
        if (previousSettings.network === 'offline' && settings.network !== 'offline') listener();
      }),
  };
}
