import { callApi } from '@/api/client';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { EventDetail, EventFields, EventMetadata, EventSummary, Schemas } from '@/api/types';
import { getContent, hasLocalEdits } from '@/lib/sync/document';
import { getGuestChanges } from '@/lib/sync/guestChanges';
import { mergeGuestVersions, type GuestsContent } from '@/lib/sync/rules';
import { toEventVersion, toGuestsVersion } from '@/lib/sync/serverVersions';
import { createDraft, eventStore, getEventFields, keepDraft } from '@/store/events';
import { editGuests, getGuests, guestsStore } from '@/store/guests';
import { addMergeReports } from '@/store/mergeReports';
import { deleteOrphanedRecords } from '@/store/orphanedRecords';
import { addSyncNotice } from '@/store/syncNotices';

import type { DocumentEndpoint } from './documentEndpoint';
import { receiveVersions, removeUnlistedDocuments, runDownload } from './receiveVersions';
import { uploadDocument } from './uploadDocument';

const eventEndpoint: DocumentEndpoint<EventFields, EventMetadata> = {
  store: eventStore,
  async uploadContent(id, content, base) {
    const body = { ...content, baseRevision: base.revision };
    return toEventVersion(
      await callApi((api) => api.PUT('/events/{eventId}', { params: { path: { eventId: id } }, body })),
    );
  },
  parseCurrent: (current) => toEventVersion(current as EventSummary),
  handleGone: removeEvent,
  deletion: {
    uploadDeletion: (id, baseRevision) =>
      callApi((api) => api.DELETE('/events/{eventId}', { params: { path: { eventId: id }, query: { baseRevision } } })),
    handleRestored: (id) =>
      addSyncNotice({
        kind: 'deletionRefused',
        subject: 'event',
        documentId: id,
        name: getEventFields(id)?.title ?? '',
      }),
  },
};

const guestsEndpoint: DocumentEndpoint<GuestsContent, null> = {
  store: guestsStore,
  async uploadContent(id, content, base) {
    const body = { ...getGuestChanges(base.content.guests, content.guests), baseRevision: base.revision };
    return toGuestsVersion(
      await callApi((api) => api.POST('/events/{eventId}/guests', { params: { path: { eventId: id } }, body })),
    );
  },
  parseCurrent: (current) => toGuestsVersion(current as Schemas['EventGuests']),
  handleMerged: (id, input) => addMergeReports(id, mergeGuestVersions(input).duplicateMerges),
  handleGone: removeEvent,
};

export function uploadEventFields(eventId: string): Promise<void> {
  return uploadDocument(eventEndpoint, eventId);
}

export async function uploadEvent(eventId: string): Promise<void> {
  await uploadEventFields(eventId);
  if (canUploadGuests(eventId)) await uploadDocument(guestsEndpoint, eventId);
}

/** The server accepts guests only for an event that it has stored. */
export function canUploadGuests(eventId: string): boolean {
  const document = eventStore.getRecord(eventId);
  return document !== undefined && document.base.revision > 0 && !document.isDeleted;
}

/** Downloads every event, and the changed guests of those not past. A past event's guests are fetched on first use. */
export async function downloadEvents(): Promise<void> {
  const { events } = await callApi((api) => api.GET('/events'));
  receiveVersions(eventEndpoint, Object.fromEntries(events.map((event) => [event.id, toEventVersion(event)])));
  removeUnlistedDocuments(
    eventEndpoint,
    events.map(({ id }) => id),
  );
  for (const { id, status, guestsRevision } of events) {
    const guestsDocument = guestsStore.getRecord(id);
    const isNeeded = status !== 'past' || guestsDocument !== undefined;
    if (isNeeded && guestsRevision !== (guestsDocument?.base.revision ?? 0)) await downloadEventWithGuests(id);
  }
}

/** Downloads an event, and its guests only when the device's copy of them is missing or stale. */
export async function downloadEvent(eventId: string): Promise<void> {
  const guestsRevision = guestsStore.getRecord(eventId)?.base.revision;
  if (guestsRevision === undefined) return downloadEventWithGuests(eventId);
  await runDownload(eventEndpoint, eventId, async () => {
    const summary = await callApi((api) => api.GET('/events/{eventId}/summary', { params: { path: { eventId } } }));
    if (summary.guestsRevision !== guestsRevision) await downloadEventWithGuests(eventId);
    else receiveVersions(eventEndpoint, { [eventId]: toEventVersion(summary) });
  });
}

function downloadEventWithGuests(eventId: string): Promise<void> {
  return runDownload(eventEndpoint, eventId, async () => {
    receiveEvent(await callApi((api) => api.GET('/events/{eventId}', { params: { path: { eventId } } })));
  });
}

export function receiveEvent({ guests, ...summary }: EventDetail): void {
  receiveVersions(guestsEndpoint, { [summary.id]: toGuestsVersion({ revision: summary.guestsRevision, guests }) });
  receiveVersions(eventEndpoint, { [summary.id]: toEventVersion(summary) });
}

/** Removes an event that the server no longer has. Unsynced edits to it become a new draft. */
function removeEvent(eventId: string): void {
  const document = eventStore.getRecord(eventId);
  const guestsDocument = guestsStore.getRecord(eventId);
  if (
    document &&
    !document.isDeleted &&
    (hasLocalEdits(document) || (guestsDocument && hasLocalEdits(guestsDocument)))
  ) {
    const fields = getContent(document);
    const copyId = createDraft(fields);
    keepDraft(copyId);
    if (guestsDocument) editGuests(copyId, () => getGuests(eventId));
    addSyncNotice({ kind: 'keptAsCopy', subject: 'event', documentId: eventId, copyId, name: fields.title });
  }
  eventStore.deleteRecord(eventId);
  deleteOrphanedRecords();
  queryClient.removeQueries({ queryKey: queryKeys.replies(eventId) });
  queryClient.removeQueries({ queryKey: queryKeys.thankYou(eventId) });
}

export function deleteEvent(eventId: string): void {
  eventStore.markDeleted(eventId);
  deleteOrphanedRecords();
}
