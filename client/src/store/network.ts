import { create } from 'zustand';

interface NetworkState {
  /** Derived from the outcome of the last request, not from the radio's state. */
  isOffline: boolean;
  /** The last sync run ended with an error, and a retry is scheduled. */
  isSyncFailing: boolean;
  /** A sync run has finished or failed since sign-in, so an empty store no longer means "still loading". */
  hasAttemptedSync: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isOffline: false,
  isSyncFailing: false,
  hasAttemptedSync: false,
}));

export function setOffline(isOffline: boolean): void {
  useNetworkStore.setState({ isOffline });
}
