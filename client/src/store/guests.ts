import type { Guest } from '@/api/types';
import { createDocument, getContent, type SyncDocument } from '@/lib/sync/document';
import { guestsRules, type GuestsContent } from '@/lib/sync/rules';

import { createDocumentStore } from './documentStore';
import { getEventFields, keepDraft } from './events';

export type GuestsDocument = SyncDocument<GuestsContent>;

export const NO_GUESTS: GuestsContent = { guests: [] };

/** One document per event, under the event's ID. */
export const guestsStore = createDocumentStore('guests', guestsRules);

export function getGuests(eventId: string): Guest[] {
  const document = guestsStore.getRecord(eventId);
  return (document ? getContent(document) : NO_GUESTS).guests;
}

/** Does nothing when the event no longer exists: an Undo or a purchase can finish after a deletion or a sign-out. */
export function editGuests(eventId: string, edit: (guests: Guest[]) => Guest[]): void {
  if (!getEventFields(eventId)) return;
  keepDraft(eventId);
  if (!guestsStore.getRecord(eventId)) {
    guestsStore.setRecord(eventId, createDocument(eventId, { revision: 0, content: NO_GUESTS, metadata: null }));
  }
  guestsStore.editContent(eventId, ({ guests }) => ({ guests: edit(guests) }));
}
