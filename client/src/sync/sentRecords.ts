import { randomUUID } from 'expo-crypto';

import { callApi } from '@/api/client';
import { isRefusal } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { createRecordStore } from '@/store/recordStore';

import { refreshReplies } from './replies';

export type SentChange =
  | { type: 'recordAdded'; record: Schemas['SentRecordRequest'] }
  | { type: 'recordUndone'; recordId: string }
  | { type: 'guestMarkedUnsent'; guestId: string }
  | { type: 'groupLinkShared' };

interface OutboxEntry {
  id: string;
  sequence: number;
  eventId: string;
  change: SentChange;
}

const outboxStore = createRecordStore<OutboxEntry>('sentRecords');

function listEntries(): OutboxEntry[] {
  return outboxStore.listRecords().sort((first, second) => first.sequence - second.sequence);
}

/** Stores a change until the server has accepted it. Call `scheduleUpload` afterwards. */
export function addSentChange(eventId: string, change: SentChange): void {
  const id = randomUUID();
  outboxStore.setRecord(id, { id, sequence: (listEntries().at(-1)?.sequence ?? 0) + 1, eventId, change });
}

export function listEventIdsWithSentChanges(): string[] {
  return listEntries().map(({ eventId }) => eventId);
}

/** Uploads in order and stops at a failure, so that an undo never overtakes the record that it undoes. */
export async function uploadSentRecords(): Promise<void> {
  for (const { id, eventId, change } of listEntries()) {
    try {
      await uploadChange(eventId, change);
    } catch (error) {
      // A refusal means that the event or guest is gone, and the change with it.
      if (!isRefusal(error)) throw error;
    }
    outboxStore.deleteRecord(id);
    void refreshReplies(eventId);
  }
}

function uploadChange(eventId: string, change: SentChange): Promise<unknown> {
  switch (change.type) {
    case 'recordAdded':
      return callApi((api) =>
        api.POST('/events/{eventId}/sent', { params: { path: { eventId } }, body: change.record }),
      );
    case 'recordUndone':
      return callApi((api) =>
        api.DELETE('/events/{eventId}/sent/{recordId}', { params: { path: { eventId, recordId: change.recordId } } }),
      );
    case 'guestMarkedUnsent':
      return callApi((api) =>
        api.DELETE('/events/{eventId}/guests/{guestId}/sent', {
          params: { path: { eventId, guestId: change.guestId } },
        }),
      );
    case 'groupLinkShared':
      return callApi((api) => api.POST('/events/{eventId}/group-link/shared', { params: { path: { eventId } } }));
  }
}
