import { useMemo, useState } from 'react';

import type { EventListing, EventListings } from '@/lib/events/eventListing';
import { getEventSearchText } from '@/lib/events/eventText';
import { createSearchIndex } from '@/lib/search';
import { useNetworkStore } from '@/store/network';
import { useIsSignedIn } from '@/store/session';

import { useEventListings } from './useEventListings';

export type EventGroup = keyof EventListings;

const EVENT_GROUPS: EventGroup[] = ['upcoming', 'drafts', 'past'];

interface EventsTab {
  status: 'loading' | 'failed' | 'empty' | 'ready';
  /** The events that match the search, per group. */
  matches: Record<EventGroup, readonly EventListing[]>;
  group: EventGroup;
  selectGroup: (group: EventGroup) => void;
  /** Null while the search field is closed. */
  query: string | null;
  setQuery: (query: string | null) => void;
}

export function useEventsTab(): EventsTab {
  const listings = useEventListings();
  const isSignedIn = useIsSignedIn();
  const hasAttemptedSync = useNetworkStore((state) => state.hasAttemptedSync);
  const isSyncFailing = useNetworkStore((state) => state.isSyncFailing);
  const [selectedGroup, selectGroup] = useState<EventGroup | null>(null);
  const [query, setQuery] = useState<string | null>(null);

  const isSearching = query !== null;
  const findMatches = useMemo(() => (isSearching ? createMatcher(listings) : () => listings), [isSearching, listings]);
  const matches = useMemo(() => findMatches(query ?? ''), [findMatches, query]);

  function getStatus(): EventsTab['status'] {
    if (EVENT_GROUPS.some((group) => listings[group].length > 0)) return 'ready';
    if (isSignedIn && !hasAttemptedSync) return 'loading';
    return isSignedIn && isSyncFailing ? 'failed' : 'empty';
  }

  return {
    status: getStatus(),
    matches,
    // Until the host picks a group, the first one that has something to show is open.
    group: selectedGroup ?? EVENT_GROUPS.find((group) => matches[group].length > 0) ?? 'upcoming',
    selectGroup,
    query,
    setQuery: (newQuery) => {
      setQuery(newQuery);
      if (newQuery && selectedGroup && findMatches(newQuery)[selectedGroup].length === 0) selectGroup(null);
    },
  };
}

function createMatcher(listings: EventListings): (query: string) => EventsTab['matches'] {
  const searchUpcoming = createSearchIndex(listings.upcoming, getEventSearchText);
  const searchDrafts = createSearchIndex(listings.drafts, getEventSearchText);
  const searchPast = createSearchIndex(listings.past, getEventSearchText);
  return (query) => ({ upcoming: searchUpcoming(query), drafts: searchDrafts(query), past: searchPast(query) });
}
