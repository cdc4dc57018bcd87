import { router } from 'expo-router';

import { createScreenRequestStore } from '@/store/screenRequest';

export type UnlockReason =
  /** `guestCount` is the size that the list would have. `canChoose` offers "Choose 3 to keep". */
  { kind: 'guests'; guestCount: number; canChoose?: boolean } | { kind: 'events' | 'photos' | 'general' };

export type UnlockResult = 'unlocked' | 'choose' | 'dismissed';

export const unlockRequestStore = createScreenRequestStore<UnlockReason, UnlockResult>();

/** Opens the Unlock screen and resolves after it has closed. */
export function requestUnlock(reason: UnlockReason): Promise<UnlockResult> {
  return unlockRequestStore.openRequest(reason, () => router.push('/unlock'));
}
