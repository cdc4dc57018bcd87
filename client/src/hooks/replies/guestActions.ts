import { randomUUID } from 'expo-crypto';

import { callApi } from '@/api/client';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { GuestReply } from '@/api/types';
import { getDeviceServices } from '@/device/services';
import { removePerson } from '@/hooks/guests/peopleActions';
import { getFirstName } from '@/lib/guests/format';
import { confirm } from '@/store/confirm';
import { getGuests } from '@/store/guests';
import { showToast } from '@/store/toast';
import { reportSentChange } from '@/sync/sendOutcomes';
import { syncEvent } from '@/sync/syncRun';

async function runWithErrorToast(action: () => Promise<void>): Promise<void> {
  try {
    await action();
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'error' });
  }
}

async function syncReplies(eventId: string): Promise<void> {
  await syncEvent(eventId);
  await queryClient.invalidateQueries({ queryKey: queryKeys.replies(eventId) });
}

export function copyGuestLink(eventId: string, guest: GuestReply): Promise<void> {
  return runWithErrorToast(async () => {
    const links = await callApi((api) => api.POST('/events/{eventId}/links', { params: { path: { eventId } } }));
    const url = links.guests.find(({ guestId }) => guestId === guest.id)?.url;
    if (!url) return showToast(`${guest.name} is no longer on the list`);
    await getDeviceServices().clipboard.setText(url);
    if (guest.status === 'unsent') markSentByLink(eventId, guest.id);
    else showToast(`Copied ${getFirstName(guest.name)}’s link`);
  });
}

function markSentByLink(eventId: string, guestId: string): void {
  reportSentChange(eventId, {
    type: 'recordAdded',
    record: { id: randomUUID(), kind: 'invitation', sentVia: 'link', guestIds: [guestId], groupText: false },
  });
  const markUnsent = (): void => reportSentChange(eventId, { type: 'guestMarkedUnsent', guestId });
  showToast('Copied and marked as sent', { action: { label: 'Undo', onPress: markUnsent } });
}

export async function mergeGuest(eventId: string, duplicate: GuestReply, kept: GuestReply): Promise<void> {
  const isConfirmed = await confirm({
    title: `Merge into ${kept.name}?`,
    message: `${duplicate.name} and ${kept.name} become one guest. Both links keep working, and the newest reply counts.`,
    confirmLabel: 'Merge',
  });
  if (!isConfirmed) return;
  await runWithErrorToast(async () => {
    await syncEvent(eventId);
    const params = { path: { eventId, guestId: duplicate.id } };
    await callApi((api) =>
      api.POST('/events/{eventId}/guests/{guestId}/merge', { params, body: { intoGuestId: kept.id } }),
    );
    await syncReplies(eventId);
    showToast(`Merged into ${kept.name}`, { tone: 'success' });
  });
}

/** Replies come from the server, so the removal needs a connection to show. */
export function removeGuest(eventId: string, guestId: string): Promise<void> {
  return runWithErrorToast(async () => {
    // Removing a guest is one way to get back within the plan's limit.
    await syncEvent(eventId).catch((error: unknown) => {
      if (!hasErrorCode(error, 'guest_limit')) throw error;
    });
    const guest = getGuests(eventId).find(({ id }) => id === guestId);
    if (guest) await removePerson({ kind: 'event', id: eventId }, guest);
    await syncReplies(eventId);
  });
}
