import { randomUUID } from 'expo-crypto';

import type { EventFields, EventMetadata } from '@/api/types';
import { getUpdateTime } from '@/lib/events/eventListing';
import { createDocument, getContent, saveContent, type SyncDocument } from '@/lib/sync/document';
import { eventRules } from '@/lib/sync/rules';

import { createDocumentStore } from './documentStore';

export type EventDocument = SyncDocument<EventFields, EventMetadata>;
export type NewEventFields = Pick<EventFields, 'occasionId' | 'designId' | 'timezone'> & Partial<EventFields>;

export const eventStore = createDocumentStore('events', eventRules);

/** Returns the draft's ID. Until its first edit the draft is not listed or uploaded, and the next launch drops it. */
export function createDraft(fields: NewEventFields): string {
  const id = randomUUID();
  const content: EventFields = {
    title: '',
    hostName: getLastHostName(),
    startAt: null,
    endAt: null,
    place: '',
    message: '',
    potluck: false,
    showAttendees: false,
    groupLinkEnabled: false,
    emailRemindersEnabled: false,
    dishes: [],
    ...fields,
  };
  eventStore.setRecord(id, createDocument<EventFields, EventMetadata>(id, { revision: 0, content, metadata: null }));
  return id;
}

export function editEvent(eventId: string, changes: Partial<EventFields>): void {
  eventStore.editContent(eventId, (fields) => ({ ...fields, ...changes }));
}

/** Makes an untouched draft a real one. */
export function keepDraft(eventId: string): void {
  const document = eventStore.getRecord(eventId);
  if (document && isUntouchedDraft(document)) editEvent(eventId, {});
}

/** "Save changes": releases the edits that were held because the event's links are issued. */
export function saveHeldEdits(eventId: string): void {
  eventStore.updateDocument(eventId, (document) => saveContent(document, getContent(document)));
}

export function discardHeldEdits(eventId: string): void {
  eventStore.updateDocument(eventId, (document) => ({ ...document, heldEdits: null }));
}

export function isUntouchedDraft(document: EventDocument): boolean {
  return document.base.revision === 0 && document.edits === null;
}

export function deleteUntouchedDrafts(): void {
  eventStore
    .listRecords()
    .filter(isUntouchedDraft)
    .forEach(({ id }) => eventStore.deleteRecord(id));
}

export function isListedEvent(document: EventDocument): boolean {
  return !document.isDeleted && !isUntouchedDraft(document);
}

/** Whether the server counts the event as sent or past, which uses up the free plan's one event. */
export function isSentEvent({ base, isDeleted }: EventDocument): boolean {
  return !isDeleted && base.metadata !== null && base.metadata.status !== 'draft';
}

export function getEventFields(eventId: string): EventFields | undefined {
  const document = eventStore.getRecord(eventId);
  return document && !document.isDeleted ? getContent(document) : undefined;
}

function getLastHostName(): string {
  const documents = eventStore.listRecords().filter(isListedEvent);
  documents.sort((first, second) => getUpdateTime(second) - getUpdateTime(first));
  return documents.map((document) => getContent(document).hostName).find((name) => name.trim() !== '') ?? '';
}
