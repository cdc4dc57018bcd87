import { ApiError, OfflineError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { needsUpload, type Refusal } from '@/lib/sync/document';
import { eventStore } from '@/store/events';
import { guestsStore } from '@/store/guests';
import { listStore } from '@/store/lists';
import { useSessionStore } from '@/store/session';

import { canUploadGuests, downloadEvent, downloadEvents, uploadEvent, uploadEventFields } from './events';
import { downloadList, downloadLists, uploadList } from './lists';
import { uploadSentRecords } from './sentRecords';
import { runInSyncQueue } from './syncQueue';

export const documentStores = [eventStore, guestsStore, listStore] as const;

/** What a run downloads after it has uploaded every changed document. */
export interface DownloadScope {
  isFull: boolean;
  eventIds: Set<string>;
  listIds: Set<string>;
}

type SyncStep = () => Promise<void>;

/** Must be false whenever a run would upload nothing, or the loop would schedule runs without end. */
export function hasUploadableChanges(): boolean {
  const guestsDocuments = guestsStore.listRecords().filter(({ id }) => canUploadGuests(id));
  const documents = [...eventStore.listRecords(), ...guestsDocuments, ...listStore.listRecords()];
  return documents.some((document) => needsUpload(document) && !document.refusal);
}

/** One pass of the loop. A failing step does not block the others; the first error is rethrown at the end. */
export async function runSync({ isFull, eventIds, listIds }: DownloadScope): Promise<void> {
  if (isFull) clearRefusals();
  const uploads: SyncStep[] = [
    ...eventStore.listIds().map((id) => () => uploadEvent(id)),
    ...listStore.listIds().map((id) => () => uploadList(id)),
    uploadSentRecords,
  ];
  const downloads: SyncStep[] = [
    ...(isFull ? [downloadEvents, downloadLists] : []),
    ...[...eventIds].map((id) => () => downloadEvent(id)),
    ...[...listIds].map((id) => () => downloadList(id)),
  ];
  const errors: unknown[] = [];
  for (const step of [...uploads, ...downloads]) {
    if (useSessionStore.getState().token === null) return;
    try {
      await step();
    } catch (error) {
      if (error instanceof OfflineError) throw error;
      errors.push(error);
    }
  }
  if (isFull) void queryClient.invalidateQueries();
  if (errors.length > 0) throw errors[0];
}

/**
 * Uploads an event and its guests, then downloads them. Rejects with OfflineError, or with an ApiError that carries the
 * code of a refusal, such as `guest_limit`. Edits that wait for "Save changes" stay on the device.
 */
export function syncEvent(eventId: string): Promise<void> {
  return runInSyncQueue(async () => {
    clearRefusals(eventId);
    await uploadEvent(eventId);
    throwIfRefused(eventStore.getRecord(eventId));
    throwIfRefused(guestsStore.getRecord(eventId));
    await downloadEvent(eventId);
  });
}

/** Uploads the event's own fields. Unlike `syncEvent`, it succeeds while the server refuses the event's guests. */
export function syncEventFields(eventId: string): Promise<void> {
  return runInSyncQueue(async () => {
    await uploadEventFields(eventId);
    throwIfRefused(eventStore.getRecord(eventId));
  });
}

function throwIfRefused(document: { refusal: Refusal | null } | undefined): void {
  const refusal = document?.refusal;
  if (refusal) throw new ApiError(refusal.code.endsWith('_limit') ? 402 : 422, refusal);
}

/** Lets refused documents be uploaded again: the cause, such as the plan, may have changed on the server. */
function clearRefusals(onlyId?: string): void {
  for (const store of documentStores) {
    for (const { id, refusal } of store.listRecords()) {
      if (refusal && (onlyId ?? id) === id) store.clearRefusal(id);
    }
  }
}
