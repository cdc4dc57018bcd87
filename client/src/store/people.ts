import type { Guest, ListEntry } from '@/api/types';

import { eventStore } from './events';
import { editGuests, getGuests, guestsStore } from './guests';
import { editList, getList } from './lists';

/** What people are added to: an event's guests or a saved list. */
export interface PeopleTarget {
  kind: 'event' | 'list';
  id: string;
}

/** A guest or a list entry. Only guests have a `note` and a `source`. */
export type StoredPerson = ListEntry & Partial<Pick<Guest, 'note' | 'source'>>;

export function toListEntry({ id, name, phone, email }: StoredPerson): ListEntry {
  return { id, name, phone, email };
}

function toGuest(person: StoredPerson): Guest {
  return { ...toListEntry(person), note: person.note ?? '', source: person.source ?? 'manual' };
}

export function getPeople(target: PeopleTarget): StoredPerson[] {
  return target.kind === 'event' ? getGuests(target.id) : (getList(target.id)?.entries ?? []);
}

export function editPeople(target: PeopleTarget, edit: (people: StoredPerson[]) => StoredPerson[]): void {
  if (target.kind === 'event') editGuests(target.id, (guests) => edit(guests).map(toGuest));
  else editList(target.id, (list) => ({ ...list, entries: edit(list.entries).map(toListEntry) }));
}

export function updatePerson(target: PeopleTarget, personId: string, changes: Partial<StoredPerson>): void {
  editPeople(target, (people) => people.map((person) => (person.id === personId ? { ...person, ...changes } : person)));
}

/** Returns a predicate for the guests who may hold a link: all that the server knows, once links were issued. */
export function createHasLinkPredicate(target: PeopleTarget): (person: StoredPerson) => boolean {
  const hasIssuedLinks = target.kind === 'event' && eventStore.getRecord(target.id)?.base.metadata?.linksIssuedAt;
  const serverGuests = hasIssuedLinks ? (guestsStore.getRecord(target.id)?.base.content.guests ?? []) : [];
  const guestIds = new Set(serverGuests.map(({ id }) => id));
  return (person) => guestIds.has(person.id);
}

/** Returns a predicate for the guests whom a merge of duplicates must keep. */
export function createIsProtectedPredicate(target: PeopleTarget): (person: StoredPerson) => boolean {
  const hasLink = createHasLinkPredicate(target);
  return (person) => hasLink(person) || person.source === 'group';
}
