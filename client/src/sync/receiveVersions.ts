import isEqual from 'fast-deep-equal';

import { isGoneError } from '@/api/errors';
import {
  createDocument,
  getContent,
  hasLocalEdits,
  rebaseDocument,
  type ServerVersion,
  type SyncDocument,
} from '@/lib/sync/document';

import type { DocumentEndpoint } from './documentEndpoint';

/** Merges server versions, given by document ID, into the store. */
export function receiveVersions<Content, Metadata>(
  { store, deletion, handleMerged }: DocumentEndpoint<Content, Metadata>,
  versions: Record<string, ServerVersion<Content, Metadata>>,
): void {
  const updates: Record<string, SyncDocument<Content, Metadata>> = {};
  const restoredIds: string[] = [];
  for (const [id, remote] of Object.entries(versions)) {
    const document = store.getRecord(id);
    if (!document) {
      updates[id] = createDocument(id, remote);
    } else if (remote.revision !== document.base.revision) {
      // A version that is this device's own unanswered upload is no reason to take back its deletion.
      const isDeleted = document.isDeleted && isEqual(remote.content, document.pendingUpload);
      if (document.isDeleted && !isDeleted) restoredIds.push(id);
      updates[id] = { ...rebaseDocument(document, remote, store.rules), isDeleted };
      if (hasLocalEdits(document)) {
        handleMerged?.(id, { base: document.base.content, local: getContent(document), remote: remote.content });
      }
    } else if (!isEqual(remote.metadata, document.base.metadata)) {
      updates[id] = { ...document, base: { ...document.base, metadata: remote.metadata } };
    }
  }
  store.setRecords(updates);
  restoredIds.forEach((id) => deletion?.handleRestored(id));
}

/** Runs the download of one document, and removes the document when the server answers that it was deleted. */
export async function runDownload<Content, Metadata>(
  { handleGone }: DocumentEndpoint<Content, Metadata>,
  id: string,
  download: () => Promise<void>,
): Promise<void> {
  try {
    await download();
  } catch (error) {
    if (!isGoneError(error)) throw error;
    handleGone(id);
  }
}

/** Treats every document that the server once stored and no longer lists as deleted. */
export function removeUnlistedDocuments<Content, Metadata>(
  { store, handleGone }: DocumentEndpoint<Content, Metadata>,
  listedIds: string[],
): void {
  const listedIdSet = new Set(listedIds);
  for (const { id, base } of store.listRecords()) {
    if (base.revision > 0 && !listedIdSet.has(id)) handleGone(id);
  }
}
