import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';

import { receiveEvent } from './events';
import { runInSyncQueue } from './syncQueue';
import { syncEvent } from './syncRun';

/** Has the server copy an event into the draft `body.id`. A retry with the same ID makes no second draft. */
export async function reuseEvent(eventId: string, body: Schemas['ReuseEventRequest']): Promise<void> {
  await syncEvent(eventId);
  await runInSyncQueue(async () => {
    receiveEvent(await callApi((api) => api.POST('/events/{eventId}/reuse', { params: { path: { eventId } }, body })));
  });
}
