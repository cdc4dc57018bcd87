import { createRecordStore } from './recordStore';

/** An outcome of syncing that the host must be told about. Stored under the document's ID until it has been shown. */
export type SyncNotice = { subject: 'event' | 'list'; name: string } & (
  { kind: 'deletionRefused'; documentId: string } | { kind: 'keptAsCopy'; documentId: string; copyId: string }
);

export const syncNoticeStore = createRecordStore<SyncNotice>('syncNotices');

export function addSyncNotice(notice: SyncNotice): void {
  syncNoticeStore.setRecord(notice.documentId, notice);
}
