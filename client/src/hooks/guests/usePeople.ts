import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useEventSelector } from '@/hooks/events/useEvent';
import { createDuplicateMatcher, type Person } from '@/lib/guests/person';
import type { PeopleTarget } from '@/store/people';

import { useGuests } from './useGuests';
import { useList } from './useLists';

export type AddMethod = 'contacts' | 'paste' | 'lists';

export function openAddPeople(target: PeopleTarget, method: AddMethod): void {
  router.push({ pathname: `/add-guests/${method}`, params: { [`${target.kind}Id`]: target.id } });
}

/** Reads the `eventId` or `listId` route parameter. Undefined when that event or list does not exist. */
export function useRouteTarget(): PeopleTarget | undefined {
  const { eventId = '', listId = '' } = useLocalSearchParams<{ eventId?: string; listId?: string }>();
  const hasEvent = useEventSelector(eventId, () => true) ?? false;
  const hasList = useList(listId) !== undefined;
  return useMemo(() => {
    if (hasEvent) return { kind: 'event', id: eventId };
    return hasList ? { kind: 'list', id: listId } : undefined;
  }, [hasEvent, hasList, eventId, listId]);
}

/** Returns a predicate for people who share a phone or an email with someone already in `target`. */
export function useIsAlreadyAdded(target: PeopleTarget): (person: Person) => boolean {
  const { guests } = useGuests(target.id);
  const entries = useList(target.id)?.entries;
  return useMemo(() => createDuplicateMatcher(entries ?? guests), [entries, guests]);
}

export function getAlreadyAddedLabel(target: PeopleTarget): string {
  return target.kind === 'event' ? 'Invited' : 'On the list';
}
