import { router } from 'expo-router';

import type { UnlockReason } from '@/lib/unlockMessages';
import { createScreenRequestStore } from '@/store/screenRequest';

export type UnlockResult = 'unlocked' | 'choose' | 'dismissed';

export const unlockRequestStore = createScreenRequestStore<UnlockReason, UnlockResult>();

/** Opens the Unlock screen and resolves after it has closed. */
export function requestUnlock(reason: UnlockReason): Promise<UnlockResult> {
  return unlockRequestStore.openRequest(reason, () => router.push('/unlock'));
}
