import { callApi } from '@/api/client';
import { queryClient, queryKeys } from '@/api/queryClient';
import { getDefaultAudience } from '@/lib/send/audience';
import type { Recipient } from '@/lib/send/recipients';
import { dispatchQueueAction, findResumableQueue, openSendQueue, type QueueKey } from '@/store/sendQueues';

import { fetchReplies } from './replies';
import { uploadSentRecords } from './sentRecords';
import { runInSyncQueue } from './syncQueue';
import { syncEvent } from './syncRun';

export interface PreparedSend {
  recipientsById: Record<string, Recipient>;
  groupUrl: string | null;
  groupTextUrl: string | null;
}

/** Syncs the event, issues its links and opens the queue. Rejects with OfflineError or ApiError. */
export async function prepareSend(key: QueueKey): Promise<PreparedSend> {
  const { eventId, kind } = key;
  const params = { path: { eventId } };

  // First, so that the statuses read below include what this device sent while it was offline.
  await runInSyncQueue(uploadSentRecords);
  await syncEvent(eventId);
  const links =
    kind === 'cancellation' ? null : await callApi((api) => api.POST('/events/{eventId}/links', { params }));
  const [replies] = await Promise.all([
    fetchReplies(eventId),
    // Issuing links raises the event's revision.
    syncEvent(eventId),
  ]);
  queryClient.setQueryData(queryKeys.replies(eventId), replies);

  const urlByGuestId = new Map(links?.guests.map(({ guestId, url }) => [guestId, url]));
  // A guest who was added between the two requests has no link yet.
  const guests = replies.guests.filter(({ id }) => links === null || urlByGuestId.has(id));
  const recipientsById = Object.fromEntries(
    guests.map(({ id, name, phone, email, status }): [string, Recipient] => {
      const hasOpened = status !== 'unsent' && status !== 'unopened';
      return [id, { id, name, phone, email, url: urlByGuestId.get(id) ?? null, hasOpened }];
    }),
  );

  const chosenGuestIds = kind === 'invitation' ? undefined : findResumableQueue(key)?.guestIds;
  openSendQueue(key, chosenGuestIds?.filter((id) => id in recipientsById) ?? getDefaultAudience(kind, guests));
  if (kind === 'invitation') {
    const sentGuestIds = guests.filter(({ status }) => status !== 'unsent').map(({ id }) => id);
    dispatchQueueAction(key, { type: 'serverStateReceived', sentGuestIds });
  }
  return { recipientsById, groupUrl: links?.groupUrl ?? null, groupTextUrl: links?.groupTextUrl ?? null };
}
