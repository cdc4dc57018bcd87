import { router } from 'expo-router';

import { createScreenRequestStore } from '@/store/screenRequest';
import { useSessionStore } from '@/store/session';

export type SignInPurpose = 'send' | 'purchase' | 'sync';

export const signInRequestStore = createScreenRequestStore<SignInPurpose, boolean>();

/** Opens sign-in when there is no session. Resolves, after the screen has closed, to whether there is one. */
export function requestSignIn(purpose: SignInPurpose = 'send'): Promise<boolean> {
  if (useSessionStore.getState().token !== null) return Promise.resolve(true);
  return signInRequestStore.openRequest(purpose, () => router.push('/sign-in'));
}
