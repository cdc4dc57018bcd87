import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { confirm } from '@/store/confirm';
import { deleteList } from '@/store/lists';
import { useStorageStore } from '@/store/recordStorage';
import { syncNoticeStore, type SyncNotice } from '@/store/syncNotices';
import { showToast } from '@/store/toast';
import { deleteEvent } from '@/sync/events';

/** Tells the host what syncing did on its own, and when the phone could not store an edit. */
export function useSyncNotices(): void {
  const notice = syncNoticeStore.useRecords((records) => Object.values(records)[0]);
  const hasWriteFailed = useStorageStore((state) => state.hasWriteFailed);
  const pathname = usePathname();

  useEffect(() => {
    if (!notice || !syncNoticeStore.getRecord(notice.documentId)) return;
    syncNoticeStore.deleteRecord(notice.documentId);
    if (notice.kind === 'deletionRefused') {
      void askToDeleteAgain(notice);
      return;
    }
    const copyName = notice.subject === 'event' ? 'draft' : 'list';
    showToast(`${quoteName(notice)} was deleted on another device. Your changes are in a new ${copyName}.`, {
      tone: 'info',
    });
    if (pathname.includes(notice.documentId)) router.replace(pathname.replace(notice.documentId, notice.copyId));
  }, [notice, pathname]);

  useEffect(() => {
    if (hasWriteFailed)
      showToast('Your phone is out of space, so changes aren’t being saved on it.', { tone: 'error' });
  }, [hasWriteFailed]);
}

async function askToDeleteAgain(notice: SyncNotice): Promise<void> {
  const isEvent = notice.subject === 'event';
  const isConfirmed = await confirm({
    title: `${quoteName(notice)} changed on another device`,
    message: isEvent
      ? 'It was edited or sent there, so it hasn’t been deleted. If you delete it now, any links you sent will stop working.'
      : 'It was edited there, so it hasn’t been deleted.',
    confirmLabel: 'Delete anyway',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) (isEvent ? deleteEvent : deleteList)(notice.documentId);
}

function quoteName({ name, subject }: SyncNotice): string {
  if (name.trim() !== '') return `“${name.trim()}”`;
  return subject === 'event' ? 'An event' : 'A list';
}
