import { router } from 'expo-router';

import { confirm } from '@/store/confirm';
import { showToast } from '@/store/toast';
import { deleteEvent } from '@/sync/events';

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
