import { useMemo, useState } from 'react';

import type { GuestReply, GuestStatus } from '@/api/types';
import { MIN_SEARCHABLE_COUNT } from '@/constants/limits';
import { useSearch } from '@/hooks/ui/useSearch';
import { getReplySearchText, sortByNewestReply } from '@/lib/replies/replyText';

/** On a phone the list starts short, so that the dishes and the reminders below it are in reach. */
const COLLAPSED_ROW_COUNT = 4;

export interface ReplyList {
  guests: readonly GuestReply[];
  isCollapsed: boolean;
  canCollapse: boolean;
  toggleCollapsed: () => void;
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  filter: GuestStatus | null;
  toggleFilter: (status: GuestStatus) => void;
}

export function useReplyList(allGuests: GuestReply[], isCompact: boolean): ReplyList {
  const [isExpanded, setIsExpanded] = useState(false);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<GuestStatus | null>(null);
  const sortedGuests = useMemo(() => sortByNewestReply(allGuests), [allGuests]);
  const matches = useSearch(sortedGuests, query, getReplySearchText);

  const canCollapse = isCompact && filter === null && query === '' && allGuests.length > COLLAPSED_ROW_COUNT + 1;
  const isCollapsed = canCollapse && !isExpanded;
  const guests = useMemo(() => {
    if (isCollapsed) return matches.slice(0, COLLAPSED_ROW_COUNT);
    return filter === null ? matches : matches.filter(({ status }) => status === filter);
  }, [matches, filter, isCollapsed]);

  return {
    guests,
    isCollapsed,
    canCollapse,
    toggleCollapsed: () => setIsExpanded(!isExpanded),
    isSearchable: query !== '' || (!isCollapsed && allGuests.length >= MIN_SEARCHABLE_COUNT),
    query,
    setQuery,
    filter,
    toggleFilter: (status) => setFilter(status === filter ? null : status),
  };
}
