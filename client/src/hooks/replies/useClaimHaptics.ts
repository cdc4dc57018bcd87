import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Replies } from '@/api/types';
import { getDeviceServices } from '@/device/services';

/** Gives haptic feedback when a claim arrives for the event that is showing. */
export function useClaimHaptics(eventId: string, replies: Replies | undefined): void {
  const claimedCount = replies?.dishes.reduce((sum, dish) => sum + dish.quantityClaimed, 0);
  const previous = useRef({ eventId, claimedCount });
  const isFocused = useIsFocused();

  useEffect(() => {
    const previousCount = previous.current.eventId === eventId ? previous.current.claimedCount : undefined;
    const hasNewClaim = claimedCount !== undefined && previousCount !== undefined && claimedCount > previousCount;
    if (isFocused && hasNewClaim) getDeviceServices().haptics.playFeedback('success');
    previous.current = { eventId, claimedCount };
  }, [eventId, claimedCount, isFocused]);
}
