import { useState } from 'react';

import { callApi } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { getDeviceServices } from '@/device/services';
import { formatTextMessage } from '@/lib/send/messages';
import { confirm } from '@/store/confirm';
import { showToast } from '@/store/toast';
import { reportSentChange } from '@/sync/sendOutcomes';

export interface GroupLink {
  url: string;
  copyLink(): Promise<void>;
  shareLink(): Promise<void>;
  replaceLink(): Promise<void>;
}

function confirmShared(): Promise<boolean> {
  return confirm({
    title: 'Did you share the link?',
    message: 'Once it’s shared, you can follow the replies.',
    confirmLabel: 'Yes, it’s shared',
    cancelLabel: 'Not yet',
  });
}

/** Null when `initialUrl` is null, as it is while the event's group link is off. */
export function useGroupLink(eventId: string, initialUrl: string | null, messageText: string): GroupLink | null {
  const [url, setUrl] = useState(initialUrl);
  const { clipboard, sharing } = getDeviceServices();
  if (url === null) return null;

  return {
    url,

    async copyLink() {
      await clipboard.setText(url);
      reportSentChange(eventId, { type: 'groupLinkShared' });
      showToast('Group link copied');
    },

    async shareLink() {
      try {
        const result = await sharing.shareText(formatTextMessage({ guestName: null, text: messageText, url }));
        const isShared = result === 'shared' || (result === 'unconfirmed' && (await confirmShared()));
        if (isShared) reportSentChange(eventId, { type: 'groupLinkShared' });
      } catch {
        showToast('Sharing didn’t open. Copy the link instead.', { tone: 'error' });
      }
    },

    async replaceLink() {
      const isConfirmed = await confirm({
        title: 'Replace the group link?',
        message: 'The current link stops working. Everyone who has already joined keeps their own link and reply.',
        confirmLabel: 'Replace link',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      try {
        const { groupUrl } = await callApi((api) =>
          api.POST('/events/{eventId}/group-link/replace', { params: { path: { eventId } }, body: { groupUrl: url } }),
        );
        setUrl(groupUrl);
        showToast('You have a new group link');
      } catch (error) {
        showToast(getErrorMessage(error), { tone: 'error' });
      }
    },
  };
}
