import { limits } from '@/constants/limits';

/** Returns how many guests one event may have. Signed-out hosts are on the free plan. */
function getGuestLimit(isUnlocked: boolean): number {
  return isUnlocked ? limits.guestCount : limits.freeGuestCount;
}

export function exceedsGuestLimit(guestCount: number, isUnlocked: boolean): boolean {
  return guestCount > getGuestLimit(isUnlocked);
}
