import { callApi } from '@/api/client';
import type { GuestList } from '@/api/types';
import { getContent, hasLocalEdits } from '@/lib/sync/document';
import { mergeListVersions, type ListContent } from '@/lib/sync/rules';
import { toListVersion } from '@/lib/sync/serverVersions';
import { createList, getList, listStore } from '@/store/lists';
import { addMergeReports } from '@/store/mergeReports';
import { deleteOrphanedRecords } from '@/store/orphanedRecords';
import { addSyncNotice } from '@/store/syncNotices';

import type { DocumentEndpoint } from './documentEndpoint';
import { receiveVersions, removeUnlistedDocuments, runDownload } from './receiveVersions';
import { uploadDocument } from './uploadDocument';

const listEndpoint: DocumentEndpoint<ListContent, null> = {
  store: listStore,
  async uploadContent(id, content, base) {
    const body = { ...content, id, baseRevision: base.revision };
    return toListVersion(await callApi((api) => api.PUT('/lists', { body })));
  },
  parseCurrent: (current) => toListVersion(current as GuestList),
  handleMerged: (id, input) => addMergeReports(id, mergeListVersions(input).duplicateMerges),
  handleGone: removeList,
  deletion: {
    uploadDeletion: (id, baseRevision) =>
      callApi((api) => api.DELETE('/lists/{listId}', { params: { path: { listId: id }, query: { baseRevision } } })),
    handleRestored: (id) =>
      addSyncNotice({ kind: 'deletionRefused', subject: 'list', documentId: id, name: getList(id)?.name ?? '' }),
  },
};

export function uploadList(listId: string): Promise<void> {
  return uploadDocument(listEndpoint, listId);
}

/** Downloads the lists whose revision differs from the device's. */
export async function downloadLists(): Promise<void> {
  const { lists } = await callApi((api) => api.GET('/lists/revisions'));
  removeUnlistedDocuments(
    listEndpoint,
    lists.map(({ id }) => id),
  );
  for (const { id, revision } of lists) {
    if (revision !== listStore.getRecord(id)?.base.revision) await downloadList(id);
  }
}

export function downloadList(listId: string): Promise<void> {
  return runDownload(listEndpoint, listId, async () => {
    const list = await callApi((api) => api.GET('/lists/{listId}', { params: { path: { listId } } }));
    receiveVersions(listEndpoint, { [listId]: toListVersion(list) });
  });
}

/** Removes a list that the server no longer has. Unsynced edits to it become a new list. */
function removeList(listId: string): void {
  const document = listStore.getRecord(listId);
  if (document && !document.isDeleted && hasLocalEdits(document)) {
    const content = getContent(document);
    addSyncNotice({
      kind: 'keptAsCopy',
      subject: 'list',
      documentId: listId,
      copyId: createList(content),
      name: content.name,
    });
  }
  listStore.deleteRecord(listId);
  deleteOrphanedRecords();
}
