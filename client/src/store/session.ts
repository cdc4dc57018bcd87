import { create } from 'zustand';

import { getDeviceServices } from '@/device/services';

export interface SessionAccount {
  id: string;
  email: string;
}

interface SessionState {
  token: string | null;
  /** The account whose data is open. It stays set when the token expires, so unsynced edits are kept for it. */
  account: SessionAccount | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, account: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

/** True after a 401: the account's data is still shown, and syncing waits for a new sign-in. */
export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.token === null && state.account !== null);
}

export async function replaceToken(token: string): Promise<void> {
  await getDeviceServices().tokenStorage.setToken(token);
  useSessionStore.setState({ token });
}

export async function expireSession(): Promise<void> {
  useSessionStore.setState({ token: null });
  await getDeviceServices().tokenStorage.deleteToken();
}
