import { useEffect } from 'react';

import type { Guest } from '@/api/types';
import { useEventMetadata } from '@/hooks/events/useEvent';
import { getContent } from '@/lib/sync/document';
import { guestsStore, NO_GUESTS } from '@/store/guests';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';
import { refreshEvent } from '@/sync/syncLoop';

interface EventGuests {
  guests: Guest[];
  /** `unavailable`: the server has guests that this device has never downloaded, and it cannot be reached. */
  loadState: 'ready' | 'loading' | 'unavailable';
}

export function useGuests(eventId: string): EventGuests {
  const document = guestsStore.useRecords((records) => records[eventId]);
  const hasServerGuests = useEventMetadata(eventId, (metadata) => (metadata?.guestCount ?? 0) > 0);
  const isSyncFailing = useNetworkStore((state) => state.isSyncFailing);
  const isSignedIn = useIsSignedIn();
  const isMissing = hasServerGuests && document === undefined;

  useEffect(() => {
    if (isMissing && isSignedIn) void refreshEvent(eventId);
  }, [eventId, isMissing, isSignedIn]);

  const missingState = isSyncFailing || !isSignedIn ? 'unavailable' : 'loading';
  return {
    guests: (document ? getContent(document) : NO_GUESTS).guests,
    loadState: isMissing ? missingState : 'ready',
  };
}
