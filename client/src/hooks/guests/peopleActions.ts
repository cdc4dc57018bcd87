import { randomUUID } from 'expo-crypto';

import type { Guest } from '@/api/types';
import { limits } from '@/constants/limits';
import { getDeviceServices } from '@/device/services';
import { mergeDuplicateGuests, type MergeResult } from '@/lib/guests/mergeDuplicateGuests';
import { CONTACT_FIELDS, getContactKey, type Person } from '@/lib/guests/person';
import type { PersonError } from '@/lib/guests/validatePerson';
import { formatCount } from '@/lib/text';
import { confirm } from '@/store/confirm';
import { addMergeReports } from '@/store/mergeReports';
import {
  createHasLinkPredicate,
  createIsProtectedPredicate,
  editPeople,
  getPeople,
  type PeopleTarget,
  type StoredPerson,
} from '@/store/people';
import { showToast } from '@/store/toast';

import { exceedsFreeLimit, resolveFreeLimit } from './freeGuestLimit';

export function formatPeopleCount(count: number, kind: PeopleTarget['kind']): string {
  return kind === 'event' ? formatCount(count, 'guest') : formatCount(count, 'person', 'people');
}

export function createStoredPerson({ name, phone, email }: Person, source?: Guest['source']): StoredPerson {
  return { id: randomUUID(), name, phone: phone ?? null, email: email ?? null, source };
}

function mergePeople(target: PeopleTarget, people: StoredPerson[]): MergeResult<StoredPerson> {
  return mergeDuplicateGuests(people, { isProtected: createIsProtectedPredicate(target) });
}

function saveMergedPeople(target: PeopleTarget, people: StoredPerson[]): MergeResult<StoredPerson> {
  const result = mergePeople(target, people);
  editPeople(target, () => result.guests);
  addMergeReports(target.id, result.merges);
  return result;
}

/** Tells whether `addPeople` would open the Unlock screen for `person`. */
export function requiresUnlock(target: PeopleTarget, person: Person): boolean {
  const currentPeople = getPeople(target);
  const { guests } = mergePeople(target, [...currentPeople, createStoredPerson(person)]);
  return guests.length > currentPeople.length && exceedsFreeLimit(target, guests.length);
}

function reportAddition(target: PeopleTarget, addedPeople: StoredPerson[], mergeCount: number): void {
  const [firstPerson] = addedPeople;
  const added = addedPeople.length === 1 ? firstPerson?.name : formatPeopleCount(addedPeople.length, target.kind);
  const merged = formatCount(mergeCount, 'duplicate');
  getDeviceServices().haptics.playFeedback('success');
  if (firstPerson) showToast(`Added ${added}${mergeCount > 0 ? `, merged ${merged}` : ''}`, { tone: 'success' });
  else if (mergeCount > 0) showToast(`Merged ${merged}`, { tone: 'info' });
}

/**
 * Adds people, merging duplicates and applying the limits.
 * Resolves to false when nothing was saved, so that the caller keeps the host's selection.
 */
export async function addPeople(target: PeopleTarget, people: Person[], source: Guest['source']): Promise<boolean> {
  const newPeople = people.map((person) => createStoredPerson(person, source));
  const currentPeople = getPeople(target);
  const { guests, merges } = mergePeople(target, [...currentPeople, ...newPeople]);
  if (guests.length > limits.guestCount) {
    const owner = target.kind === 'event' ? 'An event' : 'A list';
    const limit = formatPeopleCount(limits.guestCount, target.kind);
    showToast(`${owner} holds up to ${limit}. That would make ${guests.length.toLocaleString('en-US')}.`, {
      tone: 'error',
    });
    return false;
  }

  const isOverLimit = guests.length > currentPeople.length && exceedsFreeLimit(target, guests.length);
  const excludedIds = isOverLimit ? await resolveFreeLimit(target, guests) : new Set<string>();
  if (!excludedIds) return false;

  const excludedDuplicateIds = new Set(
    merges.filter(({ kept }) => excludedIds.has(kept.id)).map(({ duplicate }) => duplicate.id),
  );
  // The people are read again, since a sync can change them while the Unlock screen is open.
  const result = saveMergedPeople(
    target,
    [...getPeople(target), ...newPeople].filter(({ id }) => !excludedIds.has(id) && !excludedDuplicateIds.has(id)),
  );
  const newIds = new Set(newPeople.map(({ id }) => id));
  reportAddition(
    target,
    result.guests.filter(({ id }) => newIds.has(id)),
    result.merges.length,
  );
  return true;
}

/** Saves an edit, merging the person into any duplicate. Returns the errors when that would drop a guest with a link. */
export function savePerson(target: PeopleTarget, personId: string, changes: Required<Person>): PersonError[] {
  const people = getPeople(target);
  const original = people.find(({ id }) => id === personId);
  const isProtected = createIsProtectedPredicate(target);
  const errors = CONTACT_FIELDS.flatMap((field): PersonError[] => {
    const key = getContactKey(changes, field);
    if (!original || !isProtected(original) || key === null || key === getContactKey(original, field)) return [];
    const owner = people.find((person) => isProtected(person) && getContactKey(person, field) === key);
    if (!owner) return [];
    const message = `${owner.name} already has this ${field === 'phone' ? 'number' : 'email'} and their own link`;
    return [{ field, reason: `invalid_${field}`, message }];
  });
  if (errors.length > 0) return errors;

  // A person removed on another device during the edit is added again: an edit beats a deletion.
  const editedPeople = original
    ? people.map((person) => (person === original ? { ...person, ...changes } : person))
    : [...people, createStoredPerson(changes)];
  saveMergedPeople(target, editedPeople);
  return [];
}

/** Removes a person with Undo, or asks first when that revokes a link, which cannot be undone. */
export async function removePerson(target: PeopleTarget, person: StoredPerson): Promise<void> {
  const hasLink = createHasLinkPredicate(target)(person);
  const isCancelled =
    hasLink &&
    !(await confirm({
      title: `Remove ${person.name}?`,
      message: 'Their link will stop working, and their reply and any dishes they claimed will be removed.',
      confirmLabel: 'Remove guest',
      isDestructive: true,
    }));
  if (isCancelled) return;

  editPeople(target, (people) => people.filter(({ id }) => id !== person.id));
  const restorePerson = (): void => {
    // The server appends a guest that it has deleted, so the former index would not survive the next sync.
    const people = getPeople(target).filter(({ id }) => id !== person.id);
    saveMergedPeople(target, [...people, person]);
  };
  showToast(`Removed ${person.name}`, hasLink ? {} : { action: { label: 'Undo', onPress: restorePerson } });
}
