import { openSend } from '@/hooks/navigation';
import { confirm } from '@/store/confirm';
import { guestUpdateStore } from '@/store/guestUpdates';

/** Asks whether to message the guests about a change. Either answer clears the event's `guestUpdateStore` record. */
export async function offerGuestUpdate(eventId: string, changeDescription: string): Promise<void> {
  const isAccepted = await confirm({
    title: 'Tell your guests?',
    message: `Guests who already opened the invitation won’t know about the new ${changeDescription} unless you tell them.`,
    confirmLabel: 'Tell your guests',
    cancelLabel: 'No, thanks',
  });
  guestUpdateStore.deleteRecord(eventId);
  if (isAccepted) openSend(eventId, 'update');
}
