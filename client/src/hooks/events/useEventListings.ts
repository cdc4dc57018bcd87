import { useMemo } from 'react';

import { useFocusedRecords } from '@/hooks/sync/useFocusedRecords';
import { useNow } from '@/hooks/ui/useNow';
import {
  createEventListing,
  groupEventListings,
  type EventListing,
  type EventListings,
} from '@/lib/events/eventListing';
import { getContent } from '@/lib/sync/document';
import { eventStore, isListedEvent } from '@/store/events';
import { guestsStore, type GuestsDocument } from '@/store/guests';

export function useEventListings(): EventListings {
  const events = useFocusedRecords(eventStore);
  const guests = useFocusedRecords(guestsStore);
  const now = useNow();
  return useMemo(() => {
    const documents = Object.values(events).filter(isListedEvent);
    return groupEventListings(
      documents.map((document) => createEventListing(document, countGuests(guests[document.id]), now)),
    );
  }, [events, guests, now]);
}

/** Undefined when the event does not exist. */
export function useEventListing(eventId: string): EventListing | undefined {
  const document = useFocusedRecords(eventStore)[eventId];
  const guestCount = countGuests(useFocusedRecords(guestsStore)[eventId]);
  const now = useNow();
  return useMemo(
    () => (document && !document.isDeleted ? createEventListing(document, guestCount, now) : undefined),
    [document, guestCount, now],
  );
}

function countGuests(document: GuestsDocument | undefined): number | undefined {
  return document && getContent(document).guests.length;
}
