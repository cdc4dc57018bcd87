import { useMemo } from 'react';

import { getPlaceSuggestions } from '@/lib/editor/placeSuggestions';
import { getUpdateTime } from '@/lib/events/eventListing';
import { getContent } from '@/lib/sync/document';
import { eventStore, isListedEvent } from '@/store/events';

function getEarlierPlaces(eventId: string): string[] {
  return eventStore
    .listRecords()
    .filter((document) => document.id !== eventId && isListedEvent(document))
    .sort((first, second) => getUpdateTime(second) - getUpdateTime(first))
    .map((document) => getContent(document).place);
}

/** Places of the host's other events that could complete `typedPlace`, the most recent first. */
export function usePlaceSuggestions(eventId: string, typedPlace: string): string[] {
  const earlierPlaces = useMemo(() => getEarlierPlaces(eventId), [eventId]);
  return getPlaceSuggestions(earlierPlaces, typedPlace);
}
