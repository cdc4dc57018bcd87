import { router } from 'expo-router';

import type { SendKind } from '@/lib/send/queue';
import { confirm } from '@/store/confirm';
import { openSendQueue } from '@/store/sendQueues';
import { showToast } from '@/store/toast';
import { deleteEvent } from '@/sync/events';

/** Opens the Send screen for `guestIds`, or for the kind's default audience. An unfinished queue keeps its progress. */
export function openSend(eventId: string, kind: SendKind, guestIds?: string[]): void {
  if (guestIds) openSendQueue({ eventId, kind }, guestIds);
  router.push({ pathname: '/event/[eventId]/send', params: { eventId, kind } });
}

export async function deleteCancelledEvent(eventId: string): Promise<void> {
  const isConfirmed = await confirm({
    title: 'Delete this event?',
    message: 'Its links stop working, and its replies are removed for good.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  router.dismissTo('/events');
  deleteEvent(eventId);
  showToast('Event deleted');
}
