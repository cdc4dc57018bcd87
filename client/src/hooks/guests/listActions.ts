import { router } from 'expo-router';

import { limits } from '@/constants/limits';
import type { Person } from '@/lib/guests/person';
import { mergeDuplicateGuests } from '@/lib/guests/mergeDuplicateGuests';
import { confirm } from '@/store/confirm';
import { createList, deleteList, getList, listStore } from '@/store/lists';
import { toListEntry } from '@/store/people';
import { showToast } from '@/store/toast';

import { createStoredPerson, formatPeopleCount } from './peopleActions';

const COPY_SUFFIX = ' copy';

export function openList(listId: string): void {
  router.push(`/lists/${listId}`);
}

/** Creates a list with its own copy of `people`. Returns its ID, or shows a refusal and returns null at the limit. */
export function saveNewList(name: string, people: readonly Person[] = []): string | null {
  const listCount = listStore.listRecords().filter(({ isDeleted }) => !isDeleted).length;
  if (listCount >= limits.listCount) {
    showToast(`You can keep up to ${limits.listCount} lists. Delete one to make room.`, { tone: 'error' });
    return null;
  }
  const entries = people.map((person) => toListEntry(createStoredPerson(person)));
  return createList({ name, entries: mergeDuplicateGuests(entries).guests });
}

export function duplicateList(listId: string): void {
  const list = getList(listId);
  if (!list) return;
  const baseName = Array.from(list.name).slice(0, limits.nameLength - COPY_SUFFIX.length);
  const copyId = saveNewList(baseName.join('') + COPY_SUFFIX, list.entries);
  if (!copyId) return;
  router.replace(`/lists/${copyId}`);
  showToast('List duplicated', { tone: 'success' });
}

export async function confirmAndDeleteList(listId: string): Promise<void> {
  const list = getList(listId);
  if (!list) return;
  const isConfirmed = await confirm({
    title: `Delete ${list.name}?`,
    message: `This list of ${formatPeopleCount(list.entries.length, 'list')} will be deleted from all your devices. Your events keep their guests.`,
    confirmLabel: 'Delete list',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  router.dismissTo('/lists');
  deleteList(listId);
  showToast(`Deleted ${list.name}`);
}
