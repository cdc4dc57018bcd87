import { randomUUID } from 'expo-crypto';

import { createDocument, getContent, saveContent } from '@/lib/sync/document';
import { listRules, type ListContent } from '@/lib/sync/rules';

import { createDocumentStore } from './documentStore';

export const listStore = createDocumentStore('lists', listRules);

/** Returns the new list's ID. */
export function createList(content: ListContent): string {
  const id = randomUUID();
  const emptyDocument = createDocument<ListContent, null>(id, {
    revision: 0,
    content: { name: '', entries: [] },
    metadata: null,
  });
  listStore.setRecord(id, saveContent(emptyDocument, content));
  return id;
}

export function getList(listId: string): ListContent | undefined {
  const document = listStore.getRecord(listId);
  return document && !document.isDeleted ? getContent(document) : undefined;
}

export function editList(listId: string, edit: (list: ListContent) => ListContent): void {
  listStore.editContent(listId, edit);
}

export function deleteList(listId: string): void {
  listStore.markDeleted(listId);
}
